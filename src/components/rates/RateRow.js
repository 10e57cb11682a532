// One rate from listRatesByPeriod: its category, months and amount, and a button that deletes it.
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { AppText, IconButton, ListItem } from '../ui';

export const RateRow = ({ rate, onDelete }) => {
  const { t } = useTranslation('rates');
  const { formatMoney, formatMonth, formatShortMonth } = useFormatters();
  const { category, rateCents, effectiveFrom, lastMonth } = rate;
  const categoryLabel = t(`common:categories.${category}`);
  const month = formatShortMonth(effectiveFrom);

  const describeMonths = () => {
    if (!lastMonth) {
      return t('months.from', { month });
    }
    return lastMonth === effectiveFrom
      ? t('months.only', { month })
      : t('months.range', { month, lastMonth: formatShortMonth(lastMonth) });
  };

  return (
    <ListItem
      testID={`${rate.period}-rate`}
      title={categoryLabel}
      subtitle={describeMonths()}
      trailing={
        <AppText variant="bodySemiBold" isTabular>
          {formatMoney(rateCents)}
        </AppText>
      }
      accessory={
        <View style={styles.deleteButton}>
          <IconButton
            icon="trash-2"
            size={18}
            color="onSurfaceMuted"
            label={t('delete.label', {
              category: categoryLabel,
              month: formatMonth(effectiveFrom),
            })}
            onPress={onDelete}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  // The negative margins keep the button's touch target from enlarging the row.
  deleteButton: { marginVertical: -spacing.xs, marginHorizontal: -spacing.md },
});
