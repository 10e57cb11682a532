// Each status's share of a month's affiliates. It is decorative: text beside it gives the numbers.
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { getCurrentDate } from '../../utils/calendarDate';

export const PROGRESS_STATUSES = ['accepted', 'submitted', 'returned', 'missing'];

export const FilingProgressBar = ({ filingStatus: { countByStatus, dueDate } }) => {
  const styles = useStyles();
  const isOverdue = dueDate < getCurrentDate();
  return (
    <View aria-hidden style={styles.bar}>
      {PROGRESS_STATUSES.filter(status => countByStatus[status] > 0).map(status => (
        <View
          key={status}
          style={[
            styles.segment,
            status === 'missing' && isOverdue ? styles.overdue : styles[status],
            { flexGrow: countByStatus[status] },
          ]}
        />
      ))}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  bar: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.pill },
  // One affiliate in thousands stays visible.
  segment: { minWidth: spacing.xs, height: spacing.sm },
  accepted: { backgroundColor: colors.successFill },
  submitted: { backgroundColor: colors.infoFill },
  returned: { backgroundColor: colors.warningFill },
  missing: { backgroundColor: colors.surfaceVariant },
  overdue: { backgroundColor: colors.errorFill },
}));
