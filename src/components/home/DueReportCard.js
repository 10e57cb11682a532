// The affiliate's oldest unfiled PCT report, with the button that starts or continues it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { countDaysBetween, getMonthStart, getPreviousMonth } from '../../../server/contract/dates';
import { getDueDate, isReportOwed } from '../../../server/contract/filing';
import { isFiled } from '../../../server/contract/submissions';
import { usePermission } from '../../context/SessionContext';
import { useDueReports } from '../../hooks/useDueReports';
import { useFormatters } from '../../hooks/useFormatters';
import { useSubmissionNavigation } from '../../hooks/useSubmissionNavigation';
import { ROUTES } from '../../navigation/routes';
import { findSignedReport } from '../../services/reportHistory';
import { getCurrentDate } from '../../utils/calendarDate';
import { joinTexts } from '../../utils/joinTexts';
import { getReportTitle } from '../../utils/submissionText';
import { describeDueDate } from '../filing/filingText';
import { RetryAlert } from '../query/RetryAlert';
import { SubmissionStatusLabel } from '../submissions/SubmissionStatusLabel';
import { AppText, Button, InlineAlert, SkeletonRows, StatusLabel } from '../ui';
import { TaskCard } from './TaskCard';

const DeadlineLabel = ({ dueDate }) => {
  const { t } = useTranslation('home');
  const dayCount = countDaysBetween(getCurrentDate(), dueDate);
  if (dayCount < 0) {
    return <StatusLabel tone="error" label={t('common:daysLate', { count: -dayCount })} />;
  }
  return (
    <StatusLabel
      tone="warning"
      label={dayCount === 0 ? t('due.today') : t('due.daysLeft', { count: dayCount })}
    />
  );
};

const ReportButton = ({ month, report, draft }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const canSign = usePermission('submissions.submit');
  const { openDraft, editSubmission } = useSubmissionNavigation();
  if (draft) {
    return <Button label={t('due.continue')} onPress={() => openDraft(draft)} />;
  }
  if (report) {
    return (
      <Button
        label={t(canSign ? 'due.reviewAndSign' : 'due.openDraft')}
        variant={canSign ? 'primary' : 'secondary'}
        onPress={() => editSubmission(report)}
      />
    );
  }
  return (
    <Button
      label={t('due.start')}
      onPress={() => navigation.navigate(ROUTES.pctReportForm, { month })}
    />
  );
};

const ReportTask = ({ affiliate, reports, unfiledMonths, dueDay }) => {
  const { t, i18n } = useTranslation('home');
  const { formatMonthDay } = useFormatters();
  const canSign = usePermission('submissions.submit');
  const currentDate = getCurrentDate();
  const [unfiledMonth, ...laterMonths] = unfiledMonths;

  if (unfiledMonth) {
    const dueDate = getDueDate(unfiledMonth.month, dueDay);
    return (
      <TaskCard
        title={getReportTitle(i18n, unfiledMonth.month)}
        subtitle={describeDueDate(i18n, dueDate)}
        status={<DeadlineLabel dueDate={dueDate} />}
      >
        {canSign && unfiledMonth.report && (
          <InlineAlert
            tone="info"
            icon="edit-3"
            message={joinTexts(
              t('readyForSignature'),
              t('submissions:byAuthor', { name: unfiledMonth.report.authorName }),
            )}
          />
        )}
        <ReportButton {...unfiledMonth} />
        {laterMonths.length > 0 && (
          <AppText variant="secondary" align="center">
            {t('due.laterMonths', { count: laterMonths.length })}
          </AppText>
        )}
      </TaskCard>
    );
  }

  const lastReport = findSignedReport(reports, getPreviousMonth(currentDate));
  const currentMonth = getMonthStart(currentDate);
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

export const DueReportCard = () => {
  const { t } = useTranslation('home');
  const { data, error, refetch } = useDueReports();

  if (error) {
    return <RetryAlert title={t('due.loadFailed')} error={error} onRetry={refetch} />;
  }
  if (!data) {
    return <SkeletonRows rowCount={2} />;
  }
  return data.affiliate ? <ReportTask {...data} /> : null;
};
