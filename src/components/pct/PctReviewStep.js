// The second step of the PCT form: the summary, the signature and Submit.
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { getPreviousMonth } from '../../../server/contract/dates';
import { countMembers } from '../../../server/contract/pctTotals';
import { useAffiliateReports } from '../../hooks/useAffiliateReports';
import { useAffiliateSummary } from '../../hooks/useDirectory';
import { useFormatters } from '../../hooks/useFormatters';
import { findSignedReport } from '../../services/reportHistory';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { joinTexts } from '../../utils/joinTexts';
import { formatReportTotal } from '../../utils/submissionText';
import { SubmitButton } from '../drafts/SubmitButton';
import { AppText, Button, InlineAlert, ScrollContent, StickyFooter } from '../ui';
import { describeCountChange } from './describeCountChange';
import { PctFigures } from './PctFigures';
import { PctSignatureField } from './PctSignatureField';

export const PctReviewStep = ({ submissionForm, report, totals, onEdit }) => {
  const { t, i18n } = useTranslation('pct');
  const { formatMonth } = useFormatters();
  const affiliate = useAffiliateSummary(report.affiliateId);
  const reports = useAffiliateReports(report.affiliateId).data?.items ?? [];
  const previousReport = findSignedReport(reports, getPreviousMonth(report.month));

  const countText = t('memberCount', { count: totals.memberCount });
  const changeText =
    previousReport &&
    describeCountChange(
      i18n,
      totals.memberCount - countMembers(previousReport.lines),
      previousReport.month,
    );

  const handleInvalid = errors => {
    if (Object.keys(errors).some(fieldName => fieldName !== 'signatureSvg')) {
      onEdit();
    }
  };

  return (
    <>
      <ScrollContent>
        <View style={styles.summary}>
          <AppText variant="secondary" align="center">
            {joinTexts(affiliate && getAffiliateLabel(t, affiliate), formatMonth(report.month))}
          </AppText>
          <AppText variant="hero" role="heading" align="center">
            {formatReportTotal(i18n, totals.totalCents)}
          </AppText>
          <AppText variant="secondary" align="center">
            {changeText ? `${countText}, ${changeText}` : countText}
          </AppText>
        </View>
        <PctFigures report={report} previousLines={previousReport?.lines} />
        {submissionForm.canSign ? (
          <PctSignatureField rules={submissionForm.rules} />
        ) : (
          <InlineAlert tone="info" message={t('drafts:officerSignsHint')} />
        )}
      </ScrollContent>
      <StickyFooter hasNarrowStart>
        <Button label={t('common:edit')} variant="secondary" onPress={onEdit} />
        <SubmitButton submissionForm={submissionForm} onInvalid={handleInvalid} />
      </StickyFooter>
    </>
  );
};

const styles = StyleSheet.create({
  summary: { gap: 2 },
});
