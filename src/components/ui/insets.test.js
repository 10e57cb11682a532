import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PHONE_SIZE } from '../../../test/support/interactions';
import { renderInScreen, SAFE_AREA_INSETS } from '../../../test/support/renderInScreen';
import {
  AppText,
  BottomSheet,
  Button,
  EmptyView,
  FilterChipRow,
  GroupedList,
  OptionSheet,
  ScreenContainer,
  ScrollContent,
  StickyFooter,
} from '.';

const KEYBOARD_HEIGHT = 300;

/** Sums a padding or margin over every native view around the text. */
function sumSpacingAround(text, propertyName) {
  let total = 0;
  for (let element = screen.getByText(text); element; element = element.parent) {
    if (typeof element.type === 'string') {
      total += StyleSheet.flatten(element.props.style)?.[propertyName] ?? 0;
    }
  }
  return total;
}

async function showKeyboard() {
  const [view] = screen.UNSAFE_getByType(KeyboardAvoidingView).children;
  fireEvent(view, 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, ...PHONE_SIZE } },
  });
  await act(async () => {
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: PHONE_SIZE.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
    });
  });
}

describe('ScreenContainer', () => {
  beforeEach(() => {
    renderInScreen(
      <ScreenContainer title="Title">
        <StickyFooter>
          <Button label="Save" />
        </StickyFooter>
      </ScreenContainer>,
    );
  });

  test('keeps the header below the status bar', () => {
    expect(sumSpacingAround('Title', 'paddingTop')).toBe(SAFE_AREA_INSETS.top);
  });

  test('keeps the footer above the home indicator', () => {
    expect(sumSpacingAround('Save', 'paddingBottom')).toBe(SAFE_AREA_INSETS.bottom);
  });

  test('keeps the content clear of a cutout in landscape', () => {
    expect(sumSpacingAround('Save', 'paddingLeft')).toBe(SAFE_AREA_INSETS.left);
    expect(sumSpacingAround('Save', 'paddingRight')).toBe(SAFE_AREA_INSETS.right);
  });

  test('moves the footer directly above the keyboard', async () => {
    await showKeyboard();

    expect(sumSpacingAround('Save', 'paddingBottom')).toBe(KEYBOARD_HEIGHT);
  });
});

describe('BottomSheet', () => {
  let onClose;

  beforeEach(() => {
    onClose = jest.fn();
    renderInScreen(<BottomSheet title="Title" actions={[{ label: 'Save' }]} onClose={onClose} />);
  });

  test('keeps its actions above the home indicator', () => {
    expect(sumSpacingAround('Save', 'paddingBottom')).toBe(SAFE_AREA_INSETS.bottom + 16);
  });

  test('moves its actions above the keyboard', async () => {
    await showKeyboard();

    expect(sumSpacingAround('Save', 'paddingBottom')).toBe(KEYBOARD_HEIGHT + 16);
  });

  test('stays clear of a cutout in landscape', () => {
    expect(sumSpacingAround('Save', 'marginLeft')).toBe(SAFE_AREA_INSETS.left);
  });

  test('closes on the Android back button', () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['ScrollContent', <ScrollContent />],
  ['GroupedList', <GroupedList items={[{ id: '1' }]} renderItem={() => <AppText />} />],
  ['EmptyView', <EmptyView icon="file" title="Empty" />],
  ['FilterChipRow', <FilterChipRow />],
  ['BottomSheet', <BottomSheet title="Title" />],
  ['OptionSheet', <OptionSheet title="Title" options={[]} />],
])('%s delivers the first tap while the keyboard is open', (componentName, element) => {
  renderInScreen(element);

  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
});
