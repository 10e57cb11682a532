// Arithmetic on calendar dates (YYYY-MM-DD) and months (YYYY-MM-01). Dates compare as strings.
// Only UTC methods are used, so no result depends on the time zone.

const MILLISECONDS_PER_DAY = 86_400_000;

function toUtcDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1, day));
}

function toCalendarDate(utcDate) {
  const month = String(utcDate.getUTCMonth() + 1).padStart(2, '0');
  const day = String(utcDate.getUTCDate()).padStart(2, '0');
  return `${utcDate.getUTCFullYear()}-${month}-${day}`;
}

/** Returns true if `text` is an existing date from 1900 to 2199, written as YYYY-MM-DD. */
export function isCalendarDate(text) {
  return /^(19|20|21)\d\d-\d\d-\d\d$/.test(text) && toCalendarDate(toUtcDate(text)) === text;
}

export function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date) {
  return addDays(addMonths(date, 1), -1);
}

/** Returns the first day of the month that is `monthCount` months after the month of `date`. */
export function addMonths(date, monthCount) {
  const utcDate = toUtcDate(getMonthStart(date));
  utcDate.setUTCMonth(utcDate.getUTCMonth() + monthCount);
  return toCalendarDate(utcDate);
}

export function getPreviousMonth(date) {
  return addMonths(date, -1);
}

export function addDays(date, dayCount) {
  return toCalendarDate(new Date(toUtcDate(date).getTime() + dayCount * MILLISECONDS_PER_DAY));
}

/** The result is negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (toUtcDate(endDate) - toUtcDate(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns day `dayOfMonth` of `month`, or the last day of `month` if it is shorter. */
export function getDateInMonth(month, dayOfMonth) {
  const date = addDays(month, dayOfMonth - 1);
  const monthEnd = getMonthEnd(month);
  return date < monthEnd ? date : monthEnd;
}

/** February 29 maps to February 28. */
export function subtractOneYear(date) {
  return getDateInMonth(addMonths(date, -12), toUtcDate(date).getUTCDate());
}
