import { useProfile } from '../context/SessionContext';
import { findAffiliate } from '../services/directorySearch';
import { listUnfiledMonths } from '../services/reportHistory';
import { getCurrentDate } from '../utils/calendarDate';
import { combineQueries } from './combineQueries';
import { useAffiliateReports } from './useAffiliateReports';
import { useDirectory } from './useDirectory';
import { useDrafts } from './useDrafts';
import { useRateSchedule } from './useRateSchedule';

/** A query of the user's affiliate, its reports, and the months that it has yet to file. */
export function useDueReports() {
  const { affiliateId } = useProfile();
  const { drafts } = useDrafts();
  return combineQueries(
    [useDirectory(), useAffiliateReports(affiliateId), useRateSchedule()],
    (directory, { items: reports }, { dueDay }) => {
      const affiliate = findAffiliate(directory.items, affiliateId);
      const unfiledMonths = affiliate
        ? listUnfiledMonths({ affiliate, reports, drafts, currentDate: getCurrentDate() })
        : [];
      return { affiliate, reports, unfiledMonths, dueDay };
    },
  );
}
