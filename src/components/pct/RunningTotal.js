// The total in the PCT form's footer. Only it and the edited field render on a keystroke.
import { StyleSheet, View } from 'react-native';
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
    <View accessible style={styles.container}>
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

const styles = StyleSheet.create({
  // Wider than a typical total, so that the button beside it is not resized on each keystroke.
  container: { minWidth: 150 },
});
