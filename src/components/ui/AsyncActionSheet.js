// A sheet with Cancel and a button that runs `action`, from useAsyncAction. It cannot be closed
// while the action is pending, because that would hide a failure.
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';

export const AsyncActionSheet = ({
  title,
  action,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
  children,
}) => {
  const { t } = useTranslation('ui');
  return (
    <BottomSheet
      title={title}
      errorMessage={action.errorMessage}
      onClose={() => !action.isPending && onClose()}
      actions={[
        {
          label: cancelLabel ?? t('cancel'),
          variant: 'secondary',
          disabled: action.isPending,
          onPress: onClose,
        },
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          isLoading: action.isPending,
          onPress: action.run,
        },
      ]}
    >
      {children}
    </BottomSheet>
  );
};
