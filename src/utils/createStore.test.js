import { createStore } from './createStore';

test('updateState merges the changes into a new object', () => {
  const initialState = { count: 1, name: 'a' };
  const store = createStore(initialState);

  store.updateState({ count: 2 });

  expect(store.getState()).toEqual({ count: 2, name: 'a' });
  expect(initialState.count).toBe(1);
});

test('a listener sees each update until it unsubscribes', () => {
  const store = createStore({ count: 1 });
  const counts = [];
  const unsubscribe = store.subscribe(() => counts.push(store.getState().count));

  store.updateState({ count: 2 });
  unsubscribe();
  store.updateState({ count: 3 });

  expect(counts).toEqual([2]);
});
