// A member in the search results. `affiliate` is given when the search spans several affiliates.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { getMemberName } from '../../utils/memberText';
import { AppText, Avatar, ListItem } from '../ui';
import { MemberStatusLabel } from './MemberStatusLabel';

export const MemberRow = memo(({ member, affiliate, isSelected, onSelect }) => {
  const { t } = useTranslation('members');
  const { formatShortMonth } = useFormatters();
  const name = getMemberName(member);
  const numberText = t('memberNumber', { memberNumber: member.memberNumber });
  return (
    <ListItem
      leading={<Avatar name={name} />}
      title={name}
      subtitle={affiliate ? `${numberText}\n${getAffiliateLabel(t, affiliate)}` : numberText}
      trailing={
        <>
          <MemberStatusLabel status={member.status} />
          <AppText
            variant="caption"
            align="right"
            color={isSelected ? 'onSurfaceVariant' : undefined}
          >
            {t('paidThroughMonth', { month: formatShortMonth(member.paidThrough) })}
          </AppText>
        </>
      }
      isSelected={isSelected}
      onPress={() => onSelect({ memberId: member.id })}
    />
  );
});
