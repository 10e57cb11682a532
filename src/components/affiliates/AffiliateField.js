// A form field whose value is an affiliate's id. See AffiliateSheet for `type` and `clearLabel`.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAffiliateSummary } from '../../hooks/useDirectory';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { joinTexts } from '../../utils/joinTexts';
import { FieldContainer, PickerControl, useFormField } from '../forms';
import { AffiliateSheet } from './AffiliateSheet';

export const AffiliateField = ({
  name = 'affiliateId',
  label,
  type,
  clearLabel,
  isReadOnly = false,
  onValueChange,
}) => {
  const { t } = useTranslation();
  const field = useFormField(name);
  const affiliate = useAffiliateSummary(field.value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fieldLabel = label ?? t('affiliate');

  const selectAffiliate = affiliateId => {
    if (affiliateId !== field.value) {
      field.onSelect(affiliateId);
      onValueChange?.(affiliateId);
    }
  };

  return (
    <FieldContainer field={field} label={fieldLabel}>
      <PickerControl
        field={field}
        label={fieldLabel}
        valueText={affiliate && joinTexts(getAffiliateLabel(t, affiliate), affiliate.name)}
        placeholder={clearLabel}
        isReadOnly={isReadOnly}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AffiliateSheet
          title={fieldLabel}
          type={type}
          clearLabel={clearLabel}
          value={field.value}
          onChange={selectAffiliate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldContainer>
  );
};
