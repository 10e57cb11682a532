// The scrolling part of an affiliate's detail: the overview, the officers and a council's locals.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canAccessAffiliate } from '../../../server/contract/permissions';
import { useProfile } from '../../context/SessionContext';
import { useRefresh } from '../../hooks/useRefresh';
import { findAffiliate, listCouncilLocals } from '../../services/directorySearch';
import { GroupedList } from '../ui';
import { AffiliateOverview } from './AffiliateOverview';
import { AffiliateRow } from './AffiliateRow';
import { OfficerRow } from './OfficerRow';
import { OfficerSheet } from './OfficerSheet';

function isOfficer(item) {
  return 'personName' in item;
}

export const AffiliateDetailList = ({ affiliate, directoryQuery, onSelectAffiliate }) => {
  const { t } = useTranslation('directory');
  const canUpdate = canAccessAffiliate(useProfile(), affiliate.id);
  const refreshDirectory = useRefresh(directoryQuery);
  const [sheetProps, setSheetProps] = useState(null);
  const affiliates = directoryQuery.data.items;

  const renderItem = item =>
    isOfficer(item) ? (
      <OfficerRow officer={item} canUpdate={canUpdate} onOpenSheet={setSheetProps} />
    ) : (
      <AffiliateRow affiliate={item} onSelect={onSelectAffiliate} />
    );

  return (
    <>
      <GroupedList
        header={
          <AffiliateOverview
            affiliate={affiliate}
            parentCouncil={findAffiliate(affiliates, affiliate.parentCouncilId)}
            updatedAt={directoryQuery.dataUpdatedAt}
            onSelectAffiliate={onSelectAffiliate}
          />
        }
        items={[...affiliate.officers, ...listCouncilLocals(affiliates, affiliate.id)]}
        getGroupTitle={item => t(isOfficer(item) ? 'officers.title' : 'councilLocals')}
        renderItem={renderItem}
        onRefresh={refreshDirectory}
      />
      {sheetProps && (
        <OfficerSheet {...sheetProps} canUpdate={canUpdate} onClose={() => setSheetProps(null)} />
      )}
    </>
  );
};
