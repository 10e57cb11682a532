// An administrator's next tasks: setting up, reviewing, and following up on the month's reports.
import { useTranslation } from 'react-i18next';
import { useAdminOverview } from '../../hooks/useAdminOverview';
import { RetryAlert } from '../query/RetryAlert';
import { SkeletonRows } from '../ui';
import { FilingProgressCard } from './FilingProgressCard';
import { ReviewQueueCard } from './ReviewQueueCard';
import { SetupCard } from './SetupCard';

export const AdminOverview = () => {
  const { t } = useTranslation('home');
  const { data, error, refetch } = useAdminOverview();

  if (error) {
    return <RetryAlert title={t('overview.loadFailed')} error={error} onRetry={refetch} />;
  }
  if (!data) {
    return <SkeletonRows rowCount={4} />;
  }
  const { setupSteps, monthWithoutRates, reviewQueue, filingStatus } = data;
  const isSetUp = setupSteps.every(step => step.isDone);
  const hasReports = filingStatus.items.length > filingStatus.countByStatus.missing;

  // During set-up, a card appears only once an affiliate has sent something.
  return (
    <>
      {!isSetUp && <SetupCard steps={setupSteps} monthWithoutRates={monthWithoutRates} />}
      {(isSetUp || reviewQueue.items.length > 0) && (
        <ReviewQueueCard countByKind={reviewQueue.countByKind} />
      )}
      {(isSetUp || hasReports) && <FilingProgressCard filingStatus={filingStatus} />}
    </>
  );
};
