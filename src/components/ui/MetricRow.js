// A strip of numbers. Each metric is { label, value, color }.
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { useIsStackedLayout } from './PaneContext';

export const MetricRow = ({ metrics }) => {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value, color }) => (
        <View key={label} accessible style={[styles.metric, isStacked && styles.halfMetric]}>
          <AppText variant="metric" color={color} isTabular>
            {value}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: spacing.md,
    overflow: 'hidden',
  },
  metric: {
    flexGrow: 1,
    minWidth: '25%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    // The row clips the border of the first metric on each line.
    marginLeft: -1,
    borderLeftWidth: 1,
    borderLeftColor: colors.outlineVariant,
  },
  halfMetric: { minWidth: '50%' },
}));
