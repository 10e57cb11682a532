// One member on their own screen.
import { useTranslation } from 'react-i18next';
import { MemberDetail } from '../../components/members/MemberDetail';
import { ScreenContainer } from '../../components/ui';

export const MemberDetailScreen = ({ route }) => {
  const { t } = useTranslation('members');
  return (
    <ScreenContainer title={t('member')}>
      <MemberDetail memberId={route.params.memberId} />
    </ScreenContainer>
  );
};
