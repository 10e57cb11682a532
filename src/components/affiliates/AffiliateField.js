// The `affiliateId` field of an administrator's form.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAffiliateSummary } from '../../hooks/useDirectory';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { joinTexts } from '../../utils/joinTexts';
import { FieldContainer, PickerControl, useFormField } from '../forms';
import { AffiliateSheet } from './AffiliateSheet';

export const AffiliateField = ({ isReadOnly = false, onValueChange }) => {
  const { t } = useTranslation();
  const field = useFormField('affiliateId');
  const affiliate = useAffiliateSummary(field.value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectAffiliate = affiliateId => {
    if (affiliateId !== field.value) {
      field.onSelect(affiliateId);
      onValueChange?.(affiliateId);
    }
  };

  return (
    <FieldContainer field={field} label={t('affiliate')}>
      <PickerControl
        field={field}
        label={t('affiliate')}
        valueText={affiliate && joinTexts(getAffiliateLabel(t, affiliate), affiliate.name)}
        isReadOnly={isReadOnly}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AffiliateSheet
          value={field.value}
          onChange={selectAffiliate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldContainer>
  );
};
