// One affiliate on its own screen.
import { useTranslation } from 'react-i18next';
import { AffiliateDetail } from '../../components/directory/AffiliateDetail';
import { ScreenContainer } from '../../components/ui';

export const AffiliateDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  return (
    <ScreenContainer title={t('affiliate')}>
      <AffiliateDetail affiliateId={route.params.affiliateId} />
    </ScreenContainer>
  );
};
