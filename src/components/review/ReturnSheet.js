// Asks for the comment that goes back with a returned submission.
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../forms';
import { AsyncActionSheet } from '../ui';

/** The parent owns `form`, so a comment survives closing the sheet by accident. */
export const ReturnSheet = ({ form, submitAction, onClose }) => {
  const { t } = useTranslation('review');
  return (
    <AsyncActionSheet
      title={t('return')}
      action={submitAction}
      confirmLabel={t('confirmReturn')}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <TextField name="comment" type="prose" label={t('commentLabel')} hint={t('commentHint')} />
      </FormProvider>
    </AsyncActionSheet>
  );
};
