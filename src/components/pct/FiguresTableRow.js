// One row of a report's table on a tablet.
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui';

export const FiguresTableRow = ({
  isHeader = false,
  label,
  countText,
  differenceText,
  differenceColor,
  rateText,
  amountText,
}) => {
  const cellProps = {
    variant: isHeader ? 'label' : 'body',
    align: 'right',
    isTabular: true,
    style: styles.cell,
  };
  return (
    <View accessible style={[styles.row, !isHeader && styles.bodyRow]}>
      <AppText variant={isHeader ? 'label' : 'bodyMedium'} style={styles.cell}>
        {label}
      </AppText>
      <AppText {...cellProps}>{countText}</AppText>
      {differenceText && (
        <AppText {...cellProps} color={differenceColor}>
          {differenceText}
        </AppText>
      )}
      <AppText {...cellProps}>{rateText}</AppText>
      <AppText {...cellProps} style={styles.amountCell}>
        {amountText}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  bodyRow: { minHeight: sizes.control },
  cell: { flex: 1 },
  amountCell: { flex: 1.3 },
});
