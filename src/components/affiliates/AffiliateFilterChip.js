// An administrator's filter by affiliate. A null `value` means every affiliate.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAffiliateSummary } from '../../hooks/useDirectory';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { FilterChip } from '../ui';
import { AffiliateSheet } from './AffiliateSheet';

export const AffiliateFilterChip = ({ value, onChange }) => {
  const { t } = useTranslation();
  const affiliate = useAffiliateSummary(value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={affiliate ? getAffiliateLabel(t, affiliate) : t('allAffiliates')}
        isActive={value !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AffiliateSheet
          clearLabel={t('allAffiliates')}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
