// The previous month's filed report, with the date on which the next one is due.
import { useTranslation } from 'react-i18next';
import { getMonthStart, getPreviousMonth } from '../../../server/contract/dates';
import { getDueDate, isReportOwed } from '../../../server/contract/filing';
import { isFiled } from '../../../server/contract/submissions';
import { useFormatters } from '../../hooks/useFormatters';
import { findSignedReport } from '../../services/reportHistory';
import { getCurrentDate } from '../../utils/calendarDate';
import { getReportTitle } from '../../utils/submissionText';
import { SubmissionStatusLabel } from '../submissions/SubmissionStatusLabel';
import { TaskCard } from './TaskCard';

export const FiledReportCard = ({ affiliate, reports, dueDay }) => {
  const { t, i18n } = useTranslation('home');
  const { formatMonthDay } = useFormatters();
  const currentMonth = getMonthStart(getCurrentDate());
  const lastReport = findSignedReport(reports, getPreviousMonth(currentMonth));

  if (!lastReport || !isFiled(lastReport) || !isReportOwed(affiliate, currentMonth)) {
    return null;
  }
  return (
    <TaskCard
      title={getReportTitle(i18n, lastReport.month)}
      subtitle={t('due.nextDueOn', { date: formatMonthDay(getDueDate(currentMonth, dueDay)) })}
      status={<SubmissionStatusLabel status={lastReport.status} />}
    />
  );
};
