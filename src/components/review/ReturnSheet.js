// Asks for the comment that goes back with a returned submission.
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../forms';
import { BottomSheet } from '../ui';

/** The parent owns `form`, so a comment survives closing the sheet by accident. */
export const ReturnSheet = ({ form, submitAction, onClose }) => {
  const { t } = useTranslation('review');
  return (
    <BottomSheet
      title={t('return')}
      errorMessage={submitAction.errorMessage}
      // A failure is shown in the sheet, so it stays open until the request ends.
      onClose={() => !submitAction.isPending && onClose()}
      actions={[
        {
          label: t('ui:cancel'),
          variant: 'secondary',
          disabled: submitAction.isPending,
          onPress: onClose,
        },
        { label: t('confirmReturn'), isLoading: submitAction.isPending, onPress: submitAction.run },
      ]}
    >
      <FormProvider {...form}>
        <TextField name="comment" type="prose" label={t('commentLabel')} hint={t('commentHint')} />
      </FormProvider>
    </BottomSheet>
  );
};
