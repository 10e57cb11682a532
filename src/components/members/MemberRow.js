// A member in the search results. `affiliate` is given when the search spans several affiliates.
// It is two lines instead of a ListItem's two columns, which do not fit on a 360 dp phone.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { getMemberName } from '../../utils/memberText';
import { AppText, Avatar, Touchable, useIsStackedLayout, useRowStyles } from '../ui';
import { MemberStatusLabel } from './MemberStatusLabel';

export const MemberRow = memo(({ member, affiliate, isSelected, onSelect }) => {
  const rowStyles = useRowStyles();
  const { t } = useTranslation('members');
  const { formatShortMonth } = useFormatters();
  const { id, memberNumber, status, paidThrough } = member;
  const isStacked = useIsStackedLayout();
  const name = getMemberName(member);
  return (
    <Touchable
      aria-selected={isSelected || undefined}
      onPress={() => onSelect({ memberId: id })}
      style={[rowStyles.row, isSelected && rowStyles.selectedRow]}
    >
      {!isStacked && <Avatar name={name} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="bodyMedium" style={[styles.name, isStacked && styles.stackedName]}>
            {name}
          </AppText>
          <MemberStatusLabel status={status} />
        </View>
        <View style={styles.line}>
          <AppText variant="secondary">{t('memberNumber', { memberNumber })}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('paidThroughMonth', { month: formatShortMonth(paidThrough) })}
          </AppText>
        </View>
        {affiliate && <AppText variant="secondary">{getAffiliateLabel(t, affiliate)}</AppText>}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  lines: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexBasis: '50%' },
  stackedName: { flexBasis: '100%' },
});
