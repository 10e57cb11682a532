// The seed is dated relative to today, so tests name months relative to today too.
import { addMonths } from '../../server/contract/dates.js';
import { getFormatters } from '../../server/contract/formatters.js';
import { getDateInTimeZone } from '../../server/src/context.js';

export const TIME_ZONE = 'America/New_York';

export function getCurrentDate() {
  return getDateInTimeZone(new Date(), TIME_ZONE);
}

/** Returns the month `monthCount` months ago as `{ value, name }`. */
export function getPastMonth(monthCount) {
  const { formatMonthName } = getFormatters('en');
  const value = addMonths(getCurrentDate(), -monthCount);
  return { value, name: formatMonthName(value) };
}
