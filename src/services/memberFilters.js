// The filters of the member search. A null filter is off.
import { getPreviousMonth } from '../../server/contract/dates';

/** Each is the name of the query parameter that receives `duesMonth`. */
export const DUES_CONDITIONS = ['paidThrough', 'paidBefore'];

/** `duesMonth` starts at the last complete month, because this month's dues are not late yet. */
export function buildInitialFilters(currentDate) {
  return {
    status: null,
    affiliateId: null,
    duesCondition: null,
    duesMonth: getPreviousMonth(currentDate),
  };
}

/** Returns the query parameters of a search. axios omits the null ones. */
export function buildSearchParams(searchText, { status, affiliateId, duesCondition, duesMonth }) {
  const params = { q: searchText.trim() || null, status, affiliateId };
  return duesCondition ? { ...params, [duesCondition]: duesMonth } : params;
}
