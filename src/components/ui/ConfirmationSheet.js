// Asks before an action. `onConfirm` may return a promise; if it rejects, the sheet shows why.
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from './AppText';
import { AsyncActionSheet } from './AsyncActionSheet';

export const ConfirmationSheet = ({ message, onConfirm, onClose, ...sheetProps }) => {
  const confirmAction = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <AsyncActionSheet action={confirmAction} onClose={onClose} {...sheetProps}>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </AsyncActionSheet>
  );
};
