// An administrator adds an affiliate, or edits the one in `route.params.affiliateId`.
import { useTranslation } from 'react-i18next';
import { AffiliateQueryView } from '../../components/affiliates/AffiliateQueryView';
import { AffiliateForm } from '../../components/directory/AffiliateForm';
import { ScreenContainer } from '../../components/ui';
import { useDirectory } from '../../hooks/useDirectory';
import { goBackIfFocused } from '../../navigation/screenActions';

export const AffiliateFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation('directory');
  const directoryQuery = useDirectory();
  const affiliateId = route.params?.affiliateId;
  const closeScreen = () => goBackIfFocused(navigation);

  return (
    <ScreenContainer title={t(affiliateId ? 'editAffiliate' : 'form.newTitle')}>
      {affiliateId ? (
        <AffiliateQueryView query={directoryQuery} affiliateId={affiliateId}>
          {affiliate => <AffiliateForm affiliate={affiliate} onSaved={closeScreen} />}
        </AffiliateQueryView>
      ) : (
        <AffiliateForm onSaved={closeScreen} />
      )}
    </ScreenContainer>
  );
};
