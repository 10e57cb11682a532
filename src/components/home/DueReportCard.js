// The affiliate's oldest unfiled PCT report, with the button that starts or continues it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { countDaysBetween, getMonthStart, getPreviousMonth } from '../../../server/contract/dates';
import { getDueDate, isReportOwed } from '../../../server/contract/filing';
import { isFiled } from '../../../server/contract/submissions';
import { usePermission, useProfile } from '../../context/SessionContext';
import { useAffiliateReports } from '../../hooks/useAffiliateReports';
import { useDirectory } from '../../hooks/useDirectory';
import { useDrafts } from '../../hooks/useDrafts';
import { useFormatters } from '../../hooks/useFormatters';
import { useRateSchedule } from '../../hooks/useRateSchedule';
import { useSubmissionNavigation } from '../../hooks/useSubmissionNavigation';
import { ROUTES } from '../../navigation/routes';
import { findSignedReport, listUnfiledMonths } from '../../services/reportHistory';
import { getCurrentDate } from '../../utils/calendarDate';
import { getReportTitle } from '../../utils/submissionText';
import { RetryAlert } from '../query/RetryAlert';
import { SubmissionStatusLabel } from '../submissions/SubmissionStatusLabel';
import { AppText, Button, SkeletonRows, StatusLabel } from '../ui';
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

const ReportTask = ({ affiliate, reports, dueDay }) => {
  const { t, i18n } = useTranslation('home');
  const { formatMonthDay } = useFormatters();
  const { drafts } = useDrafts();
  const currentDate = getCurrentDate();
  const [unfiledMonth, ...laterMonths] = listUnfiledMonths({
    affiliate,
    reports,
    drafts,
    currentDate,
  });

  if (unfiledMonth) {
    const dueDate = getDueDate(unfiledMonth.month, dueDay);
    return (
      <TaskCard
        title={getReportTitle(i18n, unfiledMonth.month)}
        subtitle={t(dueDate < currentDate ? 'due.wasDueOn' : 'due.dueOn', {
          date: formatMonthDay(dueDate),
        })}
        status={<DeadlineLabel dueDate={dueDate} />}
      >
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
  const { affiliateId } = useProfile();
  const queries = [useDirectory(), useAffiliateReports(affiliateId), useRateSchedule()];
  const unloadedQueries = queries.filter(query => query.data === undefined);
  const failedQuery = unloadedQueries.find(query => query.error);

  if (failedQuery) {
    return (
      <RetryAlert
        title={t('due.loadFailed')}
        error={failedQuery.error}
        onRetry={() => unloadedQueries.forEach(query => query.refetch())}
      />
    );
  }
  if (unloadedQueries.length > 0) {
    return <SkeletonRows rowCount={2} />;
  }
  const [directory, reportPage, rateSchedule] = queries.map(query => query.data);
  const affiliate = directory.items.find(item => item.id === affiliateId);
  return affiliate ? (
    <ReportTask affiliate={affiliate} reports={reportPage.items} dueDay={rateSchedule.dueDay} />
  ) : null;
};
