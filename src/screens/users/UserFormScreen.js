// Adds a user, or edits the one in the `userId` parameter.
import { useTranslation } from 'react-i18next';
import { ScreenContainer } from '../../components/ui';
import { ExistingUserForm } from '../../components/users/ExistingUserForm';
import { UserForm } from '../../components/users/UserForm';
import { useProfile } from '../../context/SessionContext';

export const UserFormScreen = ({ route }) => {
  const { t } = useTranslation('users');
  const profile = useProfile();
  const { userId, affiliateId } = route.params ?? {};
  return (
    <ScreenContainer title={t(userId ? 'edit' : 'add')}>
      {userId ? (
        <ExistingUserForm userId={userId} />
      ) : (
        <UserForm affiliateId={affiliateId ?? profile.affiliateId} />
      )}
    </ScreenContainer>
  );
};
