// The seed is dated relative to today, so tests name months relative to today too.
import { addMonths } from '../../server/contract/dates.js';
import { getFormatters } from '../../server/contract/formatters.js';
import { getDateInTimeZone } from '../../server/src/context.js';

const MAX_RUN_DURATION_MS = 3 * 60 * 60_000;

/** Returns a time zone in which the date does not change during a run that starts at `startTime`. */
export function selectTimeZone(startTime) {
  const endTime = new Date(startTime.getTime() + MAX_RUN_DURATION_MS);
  return ['America/New_York', 'Pacific/Honolulu'].find(
    timeZone => getDateInTimeZone(startTime, timeZone) === getDateInTimeZone(endTime, timeZone),
  );
}

// Playwright's workers load this module again, and inherit the main process's choice.
process.env.E2E_TIME_ZONE ??= selectTimeZone(new Date());

/** The time zone of the seed, the server and the browser. */
export const TIME_ZONE = process.env.E2E_TIME_ZONE;

export function getCurrentDate() {
  return getDateInTimeZone(new Date(), TIME_ZONE);
}

/** Returns the month `monthCount` months ago as `{ value, name }`. */
export function getPastMonth(monthCount) {
  const { formatMonthName } = getFormatters('en');
  const value = addMonths(getCurrentDate(), -monthCount);
  return { value, name: formatMonthName(value) };
}
