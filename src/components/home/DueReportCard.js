// The affiliate's oldest unfiled PCT report or, if there is none, its last filed one.
import { useTranslation } from 'react-i18next';
import { useDueReports } from '../../hooks/useDueReports';
import { RetryAlert } from '../query/RetryAlert';
import { SkeletonRows } from '../ui';
import { FiledReportCard } from './FiledReportCard';
import { UnfiledReportCard } from './UnfiledReportCard';

export const DueReportCard = () => {
  const { t } = useTranslation('home');
  const { data, error, refetch } = useDueReports();

  if (error) {
    return <RetryAlert title={t('due.loadFailed')} error={error} onRetry={refetch} />;
  }
  if (!data) {
    return <SkeletonRows rowCount={2} />;
  }
  const { affiliate, reports, unfiledMonths, dueDay } = data;
  if (unfiledMonths.length > 0) {
    return <UnfiledReportCard unfiledMonths={unfiledMonths} dueDay={dueDay} />;
  }
  return affiliate ? (
    <FiledReportCard affiliate={affiliate} reports={reports} dueDay={dueDay} />
  ) : null;
};
