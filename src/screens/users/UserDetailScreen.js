// One user on their own screen.
import { useTranslation } from 'react-i18next';
import { ScreenContainer } from '../../components/ui';
import { UserDetail } from '../../components/users/UserDetail';

export const UserDetailScreen = ({ route }) => {
  const { t } = useTranslation('users');
  return (
    <ScreenContainer title={t('title')}>
      <UserDetail userId={route.params.userId} />
    </ScreenContainer>
  );
};
