import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/support/interactions';
import { renderInScreen } from '../../../test/support/renderInScreen';
import { ConfirmationSheet } from '.';

function renderSheet(onConfirm) {
  const onClose = jest.fn();
  renderInScreen(
    <ConfirmationSheet
      title="Delete it?"
      message=""
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
  return { onClose };
}

test('closes after the action succeeds', async () => {
  const { onClose } = renderSheet(async () => {});

  await pressButton('Delete');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stays open and shows a failure inline', async () => {
  const { onClose } = renderSheet(jest.fn().mockRejectedValue({ code: 'forbidden' }));

  await pressButton('Delete');

  expect(screen.getByText('Your account isn’t allowed to do this.')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('shows the server’s message for an unknown error code', async () => {
  renderSheet(jest.fn().mockRejectedValue({ code: 'new_rule', serverMessage: 'Not {{yet}} <b>' }));

  await pressButton('Delete');

  expect(screen.getByText('Not {{yet}} <b>')).toBeOnTheScreen();
});

test('runs the action once for a double tap', async () => {
  const onConfirm = jest.fn().mockResolvedValue();
  renderSheet(onConfirm);
  const button = screen.getByRole('button', { name: 'Delete' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onConfirm).toHaveBeenCalledTimes(1);
});
