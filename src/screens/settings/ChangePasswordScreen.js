// Replaces the signed-in user's password.
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../../server/contract/limits';
import { DiscardChangesGuard, PasswordField } from '../../components/forms';
import { AppText, AsyncActionFooter, ScreenContainer, ScrollContent } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBackIfFocused } from '../../navigation/screenActions';
import { changePasswordFormSchema } from '../../services/accountForms';
import { showToast } from '../../utils/showToast';

export const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation('settings');
  const { profileService } = useServices();
  const { form, submitAction } = useSchemaForm({
    schema: changePasswordFormSchema,
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
    async onSubmit({ currentPassword, newPassword }) {
      await profileService.changePassword({ currentPassword, newPassword });
      showToast(t('password.changed'));
      goBackIfFocused(navigation);
    },
  });

  return (
    <ScreenContainer title={t('password.screenTitle')}>
      <ScrollContent>
        <AppText color="onSurfaceVariant">{t('password.explanation')}</AppText>
        <FormProvider {...form}>
          <PasswordField
            name="currentPassword"
            type="currentPassword"
            label={t('password.current')}
            nextFieldName="newPassword"
          />
          <PasswordField
            name="newPassword"
            type="newPassword"
            label={t('password.new')}
            hint={t('password.hint', { minLength: MIN_PASSWORD_LENGTH })}
            dependentFields={['confirmation']}
            nextFieldName="confirmation"
          />
          <PasswordField
            name="confirmation"
            type="newPassword"
            label={t('password.confirmation')}
            onSubmitEditing={submitAction.run}
          />
        </FormProvider>
      </ScrollContent>
      <AsyncActionFooter label={t('password.save')} action={submitAction} />
      <DiscardChangesGuard form={form} />
    </ScreenContainer>
  );
};
