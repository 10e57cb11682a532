// The part of a submission's detail that is particular to a PCT report.
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { formatReportTotal } from '../../utils/submissionText';
import { SubmissionHeading } from '../submissions/SubmissionHeading';
import { PctFigures } from './PctFigures';

export const PctReportContent = ({ submission }) => {
  const { t, i18n } = useTranslation('submissions');
  const { formatMonth } = useFormatters();
  return (
    <>
      <SubmissionHeading
        submission={submission}
        title={t('reportTitle', { month: formatMonth(submission.month) })}
        amountText={formatReportTotal(i18n, submission.totalCents)}
      />
      <PctFigures report={submission} previousLines={submission.previousLines} />
    </>
  );
};
