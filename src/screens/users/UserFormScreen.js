// Edits the user in the `userId` parameter, or adds one with the optional `role` and `affiliateId`.
import { useTranslation } from 'react-i18next';
import { ScreenContainer } from '../../components/ui';
import { ExistingUserForm } from '../../components/users/ExistingUserForm';
import { UserForm } from '../../components/users/UserForm';
import { useProfile } from '../../context/SessionContext';

export const UserFormScreen = ({ route }) => {
  const { t } = useTranslation('users');
  const profile = useProfile();
  const { userId, role, affiliateId } = route.params ?? {};
  return (
    <ScreenContainer title={t(userId ? 'form.editTitle' : 'form.newTitle')}>
      {userId ? (
        <ExistingUserForm userId={userId} />
      ) : (
        <UserForm initialValues={{ role, affiliateId: affiliateId ?? profile.affiliateId }} />
      )}
    </ScreenContainer>
  );
};
