// What a user does on a rendered screen.
import { Dimensions, Platform } from 'react-native';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

export function resizeWindow(size) {
  const dimensions = { scale: 2, fontScale: 1, ...size };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

/** Presses the last match once it is enabled. That match is in the open sheet if there is one. */
export async function pressButton(name, role = 'button') {
  const button = await waitFor(() => {
    const lastMatch = screen.queryAllByRole(role, { name }).at(-1);
    if (!lastMatch || lastMatch.props.accessibilityState?.disabled) {
      throw new Error(`No enabled element has role=${role}, name=${name}`);
    }
    return lastMatch;
  });
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(input, text);
  });
}

/** Picks `value` in the SelectField named `label`, as the current platform does it. */
export async function selectOption(label, value) {
  if (Platform.OS === 'ios') {
    await pressButton(new RegExp(`^${label}, `));
  }
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  await act(async () => picker.props.onValueChange(value));
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}

/** Draws one stroke through `points`, each `[x, y]` in dp, on the open signature pad. */
export function drawStroke(
  points = [
    [30, 90],
    [90, 30],
    [150, 100],
  ],
) {
  const pad = screen.getByLabelText('Signature pad');
  const [startEvent, ...moveEvents] = points.map(([x, y]) => ({
    nativeEvent: { pageX: x, pageY: y, locationX: x, locationY: y },
  }));
  fireEvent(pad, 'responderGrant', startEvent);
  moveEvents.forEach(event => fireEvent(pad, 'responderMove', event));
  fireEvent(pad, 'responderRelease');
}

export async function signForm() {
  await pressButton('Tap to sign');
  drawStroke();
  await pressButton('Done');
}
