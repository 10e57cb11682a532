// Converts between YYYY-MM-DD strings and Date objects in the device's time zone.
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export function toCalendarDate(date) {
  return formatISO(date, { representation: 'date' });
}

/** Returns local midnight of `calendarDate`. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function getCurrentDate() {
  return toCalendarDate(new Date());
}
