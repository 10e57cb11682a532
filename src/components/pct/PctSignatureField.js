// The signature of a PCT report. The pad shows the month and the total that are being signed.
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { findPctTotals } from '../../services/pctReportForm';
import { joinTexts } from '../../utils/joinTexts';
import { formatReportTotal } from '../../utils/submissionText';
import { SignatureField } from '../signature/SignatureField';

export const PctSignatureField = ({ rules }) => {
  const { t, i18n } = useTranslation('pct');
  const { formatMonth } = useFormatters();

  const getSummary = values => {
    const totals = findPctTotals(rules.buildContent(values));
    return joinTexts(
      t('submissions:reportTitle', { month: formatMonth(values.month) }),
      totals && formatReportTotal(i18n, totals.totalCents),
    );
  };

  return <SignatureField rules={rules} statement={t('statement')} getSummary={getSummary} />;
};
