// A month's total, and how many affiliates are in each status.
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import { formatReportTotal } from '../../utils/submissionText';
import { AppText, Card, MetricRow } from '../ui';
import { FilingProgressBar, PROGRESS_STATUSES } from './FilingProgressBar';
import { describeFilingProgress } from './filingText';

const COLOR_BY_STATUS = { returned: 'warning', missing: 'error' };

export const FilingSummary = ({ filingStatus }) => {
  const styles = useStyles();
  const { t, i18n } = useTranslation('filing');
  const { formatInteger } = useFormatters();
  const { totalCents, countByStatus } = filingStatus;
  const metrics = PROGRESS_STATUSES.map(status => ({
    label: t(`groups.${status}`),
    value: formatInteger(countByStatus[status]),
    color: countByStatus[status] > 0 ? COLOR_BY_STATUS[status] : undefined,
  }));

  return (
    <Card testID="filing-summary">
      <View style={styles.progress}>
        <View accessible>
          <AppText variant="secondary">{describeFilingProgress(t, filingStatus)}</AppText>
          <AppText
            variant="display"
            isTabular
            adjustsFontSizeToFit
            numberOfLines={1}
            testID="filing-total"
          >
            {formatReportTotal(i18n, totalCents)}
          </AppText>
        </View>
        <FilingProgressBar filingStatus={filingStatus} />
      </View>
      <MetricRow metrics={metrics} />
    </Card>
  );
};

const useStyles = createStyleHook(colors => ({
  progress: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
}));
