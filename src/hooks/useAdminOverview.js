import { getPreviousMonth } from '../../server/contract/dates';
import { getCurrentDate } from '../utils/calendarDate';
import { combineQueries } from './combineQueries';
import { useFilingStatus } from './useFilingStatus';
import { useRateCoverage } from './useRateSchedule';
import { useReviewQueue } from './useSubmissions';
import { useUserList } from './useUsers';

function listSetupSteps({ affiliates, monthWithoutRates }, userPage) {
  // More than one page of accounts means that inviting is under way.
  const hasOfficers =
    userPage.hasMore || userPage.items.some(user => user.active && user.role === 'officer');
  return [
    { name: 'affiliates', isDone: affiliates.length > 0 },
    { name: 'rates', isDone: !monthWithoutRates },
    { name: 'officers', isDone: hasOfficers },
  ];
}

/** A query of everything that an administrator's Home shows. */
export function useAdminOverview() {
  const month = getPreviousMonth(getCurrentDate());
  return combineQueries(
    [useRateCoverage(), useUserList({}), useReviewQueue(), useFilingStatus(month)],
    (rateCoverage, userPage, reviewQueue, filingStatus) => ({
      setupSteps: listSetupSteps(rateCoverage, userPage),
      monthWithoutRates: rateCoverage.monthWithoutRates,
      reviewQueue,
      filingStatus,
    }),
  );
}
