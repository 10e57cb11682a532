// Asks before an action. `onConfirm` may return a promise; if it rejects, the sheet shows why.
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';

export const ConfirmationSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}) => {
  const { t } = useTranslation('ui');
  const confirmAction = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <BottomSheet
      title={title}
      errorMessage={confirmAction.errorMessage}
      // Closing during the action would hide its failure.
      onClose={() => !confirmAction.isPending && onClose()}
      actions={[
        {
          label: cancelLabel ?? t('cancel'),
          variant: 'secondary',
          disabled: confirmAction.isPending,
          onPress: onClose,
        },
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          isLoading: confirmAction.isPending,
          onPress: confirmAction.run,
        },
      ]}
    >
      <AppText color="onSurfaceVariant">{message}</AppText>
    </BottomSheet>
  );
};
