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
      onClose={onClose}
      actions={[
        { label: t('ui:cancel'), variant: 'secondary', onPress: onClose },
        { label: t('confirmReturn'), isLoading: submitAction.isPending, onPress: submitAction.run },
      ]}
    >
      <FormProvider {...form}>
        <TextField name="comment" type="prose" label={t('commentLabel')} hint={t('commentHint')} />
      </FormProvider>
    </BottomSheet>
  );
};
