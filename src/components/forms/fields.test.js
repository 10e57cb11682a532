import { AccessibilityInfo, Modal, Platform, ScrollView, TextInput, View } from 'react-native';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FormProvider } from 'react-hook-form';
import { userInputSchema } from '../../../server/contract/accounts';
import { pressButton, selectOption, typeText } from '../../../test/support/interactions';
import { renderInScreen } from '../../../test/support/renderInScreen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button, ScrollContent } from '../ui';
import { SelectField, TextField } from '.';

const EMAIL_ERROR = 'Enter a valid e-mail address.';
const ROLE_OPTIONS = [
  { value: 'staff', label: 'Staff' },
  { value: 'officer', label: 'Officer' },
];

const UserForm = ({ onSubmit }) => {
  const { form, submitAction } = useSchemaForm({
    schema: userInputSchema,
    defaultValues: { fullName: 'Ann Lee', email: 'ann@union.example', role: 'staff', count: '' },
    onSubmit,
  });
  return (
    <FormProvider {...form}>
      <ScrollContent>
        <TextField name="fullName" type="name" label="Name" nextFieldName="email" />
        <TextField name="email" type="email" label="E-mail" />
        <TextField name="count" type="integer" label="Count" />
        <SelectField name="role" label="Role" options={ROLE_OPTIONS} />
        <Button label="Save" onPress={submitAction.run} />
      </ScrollContent>
    </FormProvider>
  );
};

let onSubmit;

beforeEach(() => {
  jest.clearAllMocks();
  onSubmit = jest.fn();
  renderInScreen(<UserForm onSubmit={onSubmit} />);
});

function fireInputEvent(label, eventName) {
  return act(async () => fireEvent(screen.getByLabelText(label), eventName));
}

function getFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];
}

function resizeViewport(height) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

describe('a field error', () => {
  test('is hidden while the user first types', async () => {
    await typeText('E-mail', 'ann@');

    expect(screen.queryByText(EMAIL_ERROR)).toBeNull();
  });

  test('appears and is announced when the field is left', async () => {
    await typeText('E-mail', 'ann@');

    await fireInputEvent('E-mail', 'blur');

    expect(screen.getByText(EMAIL_ERROR)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(EMAIL_ERROR);
  });

  test('disappears on the change that corrects it', async () => {
    await typeText('E-mail', 'ann@');
    await fireInputEvent('E-mail', 'blur');

    await typeText('E-mail', 'ann@union.example');

    expect(screen.queryByText(EMAIL_ERROR)).toBeNull();
  });

  test('blocks saving and takes the focus', async () => {
    await typeText('E-mail', 'ann@');

    await pressButton('Save');

    expect(onSubmit).not.toHaveBeenCalled();
    expect(getFocusedLabel()).toBe('E-mail');
  });

  test('from the server appears on its field', async () => {
    onSubmit.mockRejectedValue({
      code: 'validation_failed',
      fieldErrors: { email: 'email_invalid' },
    });

    await pressButton('Save');

    expect(screen.getByText(EMAIL_ERROR)).toBeOnTheScreen();
  });
});

describe('scrolling', () => {
  beforeEach(() => {
    View.prototype.measureLayout.mockImplementation((parent, callback) =>
      callback(0, 500, 358, 72),
    );
  });

  test('follows the focused field when the keyboard shrinks the viewport', async () => {
    resizeViewport(700);
    await fireInputEvent('E-mail', 'focus');

    resizeViewport(400);

    expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 500 + 72 + 32 - 400 }]]);
  });

  test('reveals the first invalid field', async () => {
    resizeViewport(400);
    await typeText('E-mail', 'ann@');

    await pressButton('Save');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 500 + 72 + 32 - 400 });
  });
});

describe('the keyboard', () => {
  test('moves to the next field on Next', async () => {
    await fireInputEvent('Name', 'submitEditing');

    await waitFor(() => expect(getFocusedLabel()).toBe('E-mail'));
  });

  test('does not correct or capitalize an e-mail address', () => {
    expect(screen.getByLabelText('E-mail').props).toMatchObject({
      keyboardType: 'email-address',
      autoCapitalize: 'none',
      autoCorrect: false,
    });
  });

  test('does not correct a name', () => {
    expect(screen.getByLabelText('Name').props).toMatchObject({
      autoCapitalize: 'words',
      autoCorrect: false,
    });
  });

  test('has a Done key on a number pad', () => {
    expect(screen.getByLabelText('Count').props).toMatchObject({
      keyboardType: 'number-pad',
      returnKeyType: 'done',
      inputAccessoryViewButtonLabel: 'Done',
    });
  });
});

describe('SelectField', () => {
  test('submits the chosen value', async () => {
    await selectOption('Role', 'officer');

    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining({ role: 'officer' }));
  });

  if (Platform.OS === 'ios') {
    test('opens the wheel in a sheet, at its own height', async () => {
      await pressButton('Role, Staff');

      expect(screen.UNSAFE_getByType(Modal).findByType(Picker).props.style).toBeUndefined();
    });
  } else {
    test('uses the dropdown', () => {
      expect(screen.UNSAFE_getByType(Picker).props.mode).toBe('dropdown');
    });
  }
});
