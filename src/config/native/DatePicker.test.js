import { Platform } from 'react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/support/interactions';
import { renderInScreen } from '../../../test/support/renderInScreen';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

let pickerProps;

beforeEach(() => {
  jest.clearAllMocks();
  pickerProps = {
    title: 'Effective date',
    value: '2026-03-01',
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
  };
  renderInScreen(<DatePicker {...pickerProps} />);
});

function getNativeProps() {
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType('DateTimePicker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

async function pickDate(date) {
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    await pressButton('Done');
  } else {
    getNativeProps().onValueChange({}, date);
  }
}

test('opens on local midnight of the value', () => {
  expect(getNativeProps().value).toEqual(new Date(2026, 2, 1));
});

test.each([0, 23])('reports the local day of a date picked at hour %i', async hour => {
  await pickDate(new Date(2026, 11, 31, hour, 30));

  expect(pickerProps.onConfirm).toHaveBeenCalledWith('2026-12-31');
});

if (Platform.OS === 'android') {
  test('does not reopen the dialog on a render', () => {
    screen.rerender(<DatePicker {...pickerProps} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
} else {
  test('changes nothing when the sheet is closed', async () => {
    await pressButton('Close');

    expect(pickerProps.onDismiss).toHaveBeenCalledTimes(1);
    expect(pickerProps.onConfirm).not.toHaveBeenCalled();
  });
}
