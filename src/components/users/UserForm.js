// Edits `user`, or without one invites a new user whose form starts with `initialValues`.
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useProfile } from '../../context/SessionContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { cacheUser } from '../../hooks/useUsers';
import { goBackIfFocused } from '../../navigation/screenActions';
import { userFormSchema } from '../../services/accountForms';
import { showToast } from '../../utils/showToast';
import { DiscardChangesGuard, TextField } from '../forms';
import { AsyncActionFooter, InlineAlert, ScrollContent } from '../ui';
import { RoleFields } from './RoleFields';

function getFormValues({ fullName = '', email = '', role = 'staff', affiliateId }) {
  return { fullName, email, role, affiliateId };
}

export const UserForm = ({ user, initialValues }) => {
  const { t } = useTranslation('users');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { usersService, sessionService } = useServices();
  const isOwnAccount = useProfile().id === user?.id;

  async function saveUser(values) {
    const savedUser = await (user
      ? usersService.updateUser(user.id, values)
      : usersService.createUser(values));
    if (isOwnAccount) {
      await sessionService.updateProfile(savedUser);
      // The server ends every session of an account whose e-mail address changes.
      if (savedUser.email !== user.email) {
        await sessionService.signOut('emailChanged');
        return;
      }
    }
    cacheUser(queryClient, savedUser);
    showToast(user ? t('form.saved') : t('form.invited', { name: savedUser.fullName }));
    goBackIfFocused(navigation);
  }

  const { form, submitAction } = useSchemaForm({
    schema: userFormSchema,
    defaultValues: getFormValues(user ?? initialValues),
    fieldNameByErrorCode: { duplicate_email: 'email' },
    onSubmit: saveUser,
  });

  return (
    <FormProvider {...form}>
      <ScrollContent>
        <TextField name="fullName" type="name" label={t('form.name')} nextFieldName="email" />
        <TextField
          name="email"
          type="email"
          label={t('common:email')}
          hint={t(`form.emailHint.${isOwnAccount ? 'own' : (user?.status ?? 'new')}`)}
        />
        {isOwnAccount ? (
          <InlineAlert tone="info" icon="lock" message={t('form.roleHint.own')} />
        ) : (
          <RoleFields />
        )}
      </ScrollContent>
      <AsyncActionFooter
        label={t(user ? 'common:save' : 'form.sendInvite')}
        action={submitAction}
      />
      <DiscardChangesGuard form={form} />
    </FormProvider>
  );
};
