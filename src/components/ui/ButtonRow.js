// Lays out buttons side by side, and stacks them when their labels do not fit.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

/** With `hasNarrowStart`, the first button leaves the spare width to the others. */
export const ButtonRow = ({ isRightAligned = false, hasNarrowStart = false, children }) => (
  <View style={styles.row}>
    {Children.toArray(children).map((child, index) => (
      <View
        key={child.key}
        style={[
          styles.cell,
          isRightAligned ? styles.fixed : styles.stretched,
          hasNarrowStart && index > 0 && styles.wide,
        ]}
      >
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
  stretched: { flexGrow: 1 },
  // The first button still grows, so that it fills its line when the buttons stack.
  wide: { flexGrow: 100 },
});
