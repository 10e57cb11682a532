// Lays out buttons side by side, and stacks them when their labels do not fit.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

export const ButtonRow = ({ isRightAligned = false, children }) => (
  <View style={styles.row}>
    {Children.toArray(children).map(child => (
      <View key={child.key} style={[styles.cell, isRightAligned ? styles.fixed : styles.stretched]}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  cell: { maxWidth: '100%' },
  fixed: { minWidth: 160 },
  stretched: { flexGrow: 1, minWidth: 104 },
});
