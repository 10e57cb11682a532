import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../context/ServicesContext';
import { createStore } from '../utils/createStore';
import { useDrafts } from './useDrafts';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

const draft = { localId: 'draft-1' };

function renderHookAndSaveDraft({ isFocused }) {
  const store = createStore({ drafts: [] });
  const services = { draftsService: { store } };
  useIsFocused.mockReturnValue(isFocused);
  const renderResult = renderHook(useDrafts, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  act(() => store.updateState({ drafts: [draft] }));
  return renderResult;
}

test('a focused screen renders a saved draft', () => {
  const { result } = renderHookAndSaveDraft({ isFocused: true });

  expect(result.current.drafts).toEqual([draft]);
});

test('an unfocused screen renders a saved draft only when it regains the focus', () => {
  const { result, rerender } = renderHookAndSaveDraft({ isFocused: false });
  expect(result.current.drafts).toEqual([]);

  useIsFocused.mockReturnValue(true);
  rerender();

  expect(result.current.drafts).toEqual([draft]);
});
