import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderInScreen } from '../../../test/support/renderInScreen';
import { SubmitButton } from './SubmitButton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function tapSubmitAfter(delayMs) {
  const submitAction = { run: jest.fn(), isPending: false };
  renderInScreen(<SubmitButton submissionForm={{ canSign: true, submitAction }} />);
  act(() => jest.advanceTimersByTime(delayMs));
  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
  return submitAction;
}

test('ignores the second tap of a double tap on the button that it replaces', () => {
  expect(tapSubmitAfter(200).run).not.toHaveBeenCalled();
});

test('submits on a later tap', () => {
  expect(tapSubmitAfter(400).run).toHaveBeenCalledTimes(1);
});
