// Requests a password reset link by e-mail.
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { forgotPasswordInputSchema } from '../../../server/contract/accounts';
import { ResetRequestedView } from '../../components/auth/ResetRequestedView';
import { TextField } from '../../components/forms';
import { AppText, AsyncActionFooter, ScreenContainer, ScrollContent } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export const ForgotPasswordScreen = ({ route }) => {
  const { t } = useTranslation('auth');
  const { authService } = useServices();
  const [requestedEmail, setRequestedEmail] = useState(null);
  const { form, submitAction } = useSchemaForm({
    schema: forgotPasswordInputSchema,
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await authService.requestPasswordReset({ email });
      setRequestedEmail(email);
    },
  });

  if (requestedEmail) {
    return (
      <ScreenContainer title={t('reset.title')}>
        <ResetRequestedView email={requestedEmail} onEditEmail={() => setRequestedEmail(null)} />
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer title={t('reset.title')}>
      <ScrollContent>
        <AppText color="onSurfaceVariant">{t('reset.explanation')}</AppText>
        <FormProvider {...form}>
          <TextField
            name="email"
            type="username"
            label={t('common:email')}
            returnKeyType="send"
            onSubmitEditing={submitAction.run}
          />
        </FormProvider>
      </ScrollContent>
      <AsyncActionFooter label={t('reset.send')} action={submitAction} />
    </ScreenContainer>
  );
};
