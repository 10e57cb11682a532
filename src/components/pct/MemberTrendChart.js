// A bar chart of members reported per month, from a zero baseline. `trend` is from buildMemberTrend.
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import Svg, { Rect } from 'react-native-svg';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { AppText, Card } from '../ui';
import { describeCountChange } from './describeCountChange';

const CHART_HEIGHT = 64;
// Marks the position of a month that has no report or no members.
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.78;

export const MemberTrendChart = ({ trend }) => {
  const { t, i18n } = useTranslation('pct');
  const { colors } = useTheme();
  const { formatInteger, formatMonth, formatMonthName } = useFormatters();
  const [previousPoint, latestPoint] = trend.slice(-2);
  const maxCount = Math.max(1, ...trend.map(point => point.memberCount));
  const slotPercent = 100 / trend.length;

  const textAlternative = trend
    .map(
      ({ month, memberCount: count }) =>
        `${formatMonth(month)}: ${count === null ? t('trend.notFiled') : t('memberCount', { count })}`,
    )
    .join('; ');

  const getBarColor = point => {
    if (point.memberCount === null) {
      return colors.outlineVariant;
    }
    return point === latestPoint ? colors.primary : colors.primaryMuted;
  };

  const renderBar = (point, index) => {
    const height = Math.max(MIN_BAR_HEIGHT, (point.memberCount / maxCount) * CHART_HEIGHT);
    return (
      <Rect
        key={point.month}
        x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * slotPercent}%`}
        y={CHART_HEIGHT - height}
        width={`${BAR_WIDTH_RATIO * slotPercent}%`}
        height={height}
        rx={4}
        fill={getBarColor(point)}
      />
    );
  };

  return (
    <Card isPadded>
      <View accessible>
        <AppText variant="secondary">
          {t('trend.title', { month: formatMonthName(latestPoint.month) })}
        </AppText>
        <View style={styles.headline}>
          <AppText variant="display">{formatInteger(latestPoint.memberCount)}</AppText>
          {previousPoint.memberCount !== null && (
            <AppText variant="secondary">
              {describeCountChange(
                i18n,
                latestPoint.memberCount - previousPoint.memberCount,
                previousPoint.month,
              )}
            </AppText>
          )}
        </View>
      </View>
      <View accessible role="img" aria-label={textAlternative}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {trend.map(renderBar)}
        </Svg>
        <View style={styles.axis}>
          {trend.map(({ month }) => (
            <AppText key={month} variant="caption" align="center" style={styles.axisLabel}>
              {formatMonthName(month)[0].toUpperCase()}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  axis: { flexDirection: 'row', marginTop: spacing.xs },
  axisLabel: { flex: 1 },
});
