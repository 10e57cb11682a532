// An affiliate in a list. `officer` is the one whose name matched the search.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { joinTexts } from '../../utils/joinTexts';
import { getOfficerTitleLabel } from '../../utils/submissionText';
import { ListItem } from '../ui';

export const AffiliateRow = memo(({ affiliate, officer, isSelected, onSelect }) => {
  const { t } = useTranslation();
  const officerText =
    officer && joinTexts(officer.personName, getOfficerTitleLabel(t, officer.title));
  return (
    <ListItem
      title={getAffiliateLabel(t, affiliate)}
      subtitle={officer ? `${affiliate.name}\n${officerText}` : affiliate.name}
      isSelected={isSelected}
      onPress={() => onSelect({ affiliateId: affiliate.id })}
    />
  );
});
