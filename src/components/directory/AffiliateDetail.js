// One affiliate, read from the cached directory. It fills a screen or a detail pane.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../context/SessionContext';
import { useDirectory } from '../../hooks/useDirectory';
import { ROUTES } from '../../navigation/routes';
import { AffiliateQueryView } from '../affiliates/AffiliateQueryView';
import { Button, StickyFooter } from '../ui';
import { AffiliateDetailList } from './AffiliateDetailList';

/** Without `onSelectAffiliate`, the parent council or a council's local opens on a new screen. */
export const AffiliateDetail = ({ affiliateId, onSelectAffiliate }) => {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const canEdit = usePermission('affiliates.manage');
  const directoryQuery = useDirectory();
  const pushDetailScreen = params => navigation.push(ROUTES.affiliateDetail, params);

  return (
    <AffiliateQueryView query={directoryQuery} affiliateId={affiliateId}>
      {affiliate => (
        <>
          <AffiliateDetailList
            key={affiliateId}
            affiliate={affiliate}
            directoryQuery={directoryQuery}
            onSelectAffiliate={onSelectAffiliate ?? pushDetailScreen}
          />
          {canEdit && (
            <StickyFooter>
              <Button
                label={t('editAffiliate')}
                icon="edit-2"
                variant="secondary"
                onPress={() => navigation.navigate(ROUTES.affiliateForm, { affiliateId })}
              />
            </StickyFooter>
          )}
        </>
      )}
    </AffiliateQueryView>
  );
};
