import { useSyncExternalStore } from 'react';

/** Subscribes to a store from createStore. `selectValue` must not create a new object. */
export function useStore(store, selectValue = state => state) {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
