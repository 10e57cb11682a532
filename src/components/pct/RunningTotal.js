// The total in the PCT form's footer. It is the only part that renders on every change.
import { View } from 'react-native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findPctTotals } from '../../services/pctReportForm';
import { joinTexts } from '../../utils/joinTexts';
import { formatReportTotal } from '../../utils/submissionText';
import { AppText, useIsStackedLayout } from '../ui';

export const RunningTotal = ({ rules }) => {
  const { t, i18n } = useTranslation('pct');
  // With large text, the count would push the footer's button onto a second line.
  const hasRoomForCount = !useIsStackedLayout();
  const totals = findPctTotals(rules.buildContent(useWatch()));
  return (
    <View accessible>
      <AppText variant="caption">
        {joinTexts(
          t('total'),
          totals && hasRoomForCount && t('memberCount', { count: totals.memberCount }),
        )}
      </AppText>
      <AppText variant="metric" testID="pct-total">
        {totals ? formatReportTotal(i18n, totals.totalCents) : '—'}
      </AppText>
    </View>
  );
};
