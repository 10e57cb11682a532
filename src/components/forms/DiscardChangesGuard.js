// Asks before the user goes back from an edited form that has no draft.
import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { ConfirmationSheet } from '../ui';

export const DiscardChangesGuard = ({ form }) => {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [backAction, setBackAction] = useState(null);
  // A form leaves its screen from inside its submit handler.
  useBackInterceptor(isDirty && !isSubmitting, setBackAction);

  return (
    backAction && (
      <ConfirmationSheet
        isDestructive
        title={t('discardChanges.title')}
        message={t('discardChanges.message')}
        confirmLabel={t('discardChanges.confirm')}
        cancelLabel={t('discardChanges.cancel')}
        onConfirm={() => navigation.dispatch(backAction)}
        onClose={() => setBackAction(null)}
      />
    )
  );
};
