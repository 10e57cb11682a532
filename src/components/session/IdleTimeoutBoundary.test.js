import { act, screen } from '@testing-library/react-native';
import {
  openReportDraft,
  startReport,
  submitCredentials,
} from '../../../test/support/accountInteractions';
import { typeText } from '../../../test/support/interactions';
import { launchApp, relaunchApp, setAppState, setConnected } from '../../../test/support/testApp';
import { advanceClockMinutes } from '../../../test/support/testServices';

const IDLE_NOTICE = 'Signed out after 30 minutes';

function touchScreen() {
  const boundary = screen.getByTestId('idle-timeout-boundary');
  return act(async () => boundary.props.onStartShouldSetResponderCapture());
}

function suspendApp(minuteCount) {
  setAppState('background');
  advanceClockMinutes(minuteCount);
  setAppState('active');
}

test('the timer signs out after 30 minutes in the foreground', async () => {
  const setIntervalSpy = jest.spyOn(global, 'setInterval');
  await launchApp('officer');
  const [runIdleCheck] = setIntervalSpy.mock.calls.find(([, delayMs]) => delayMs === 10_000);
  setIntervalSpy.mockRestore();

  advanceClockMinutes(30);
  await act(async () => runIdleCheck());

  expect(screen.getByText(IDLE_NOTICE)).toBeOnTheScreen();
});

test('signs out after 31 minutes in the background and says that the draft is safe', async () => {
  await launchApp('officer');
  await startReport('120');

  suspendApp(31);

  expect(screen.getByText(IDLE_NOTICE)).toBeOnTheScreen();
  expect(await screen.findByText('Your draft is safe on this device.')).toBeOnTheScreen();
});

test.each([
  ['a touch', touchScreen],
  ['typing', () => typeText('Full members', '121')],
])('%s restarts the 30 minutes', async (description, interact) => {
  await launchApp('officer');
  await startReport('120');
  advanceClockMinutes(20);

  await interact();
  suspendApp(20);

  expect(screen.getByLabelText('Full members')).toBeOnTheScreen();
});

test('a touch after 31 minutes ends the session instead of extending it', async () => {
  await launchApp('officer');
  advanceClockMinutes(31);

  await touchScreen();

  expect(screen.getByText(IDLE_NOTICE)).toBeOnTheScreen();
});

test('saves the keystroke that ends the session', async () => {
  await launchApp('officer');
  await startReport('12');
  advanceClockMinutes(31);

  await typeText('Full members', '120');
  await submitCredentials('officer');
  await openReportDraft();

  expect(await screen.findByLabelText('Full members')).toHaveDisplayValue('120');
});

test('a relaunch after 31 minutes opens Sign in', async () => {
  await launchApp('officer');
  advanceClockMinutes(31);

  await relaunchApp();

  expect(screen.getByText(IDLE_NOTICE)).toBeOnTheScreen();
});

test('an offline relaunch after 29 minutes opens Home', async () => {
  await launchApp('officer');
  setConnected(false);
  advanceClockMinutes(29);

  await relaunchApp();

  expect(screen.getByText('Good morning, Dana')).toBeOnTheScreen();
});
