import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getFormatters } from '../../server/contract/formatters';

function countDaysAgo(timestamp) {
  return Math.max(0, differenceInCalendarDays(new Date(), new Date(timestamp)));
}

/** Returns "9:32 AM" for a time today, and otherwise "Jan 6, 9:32 AM". */
export function formatRecentTime({ language }, timestamp) {
  const { formatTime, formatShortTimestamp } = getFormatters(language);
  return countDaysAgo(timestamp) === 0 ? formatTime(timestamp) : formatShortTimestamp(timestamp);
}

/** Returns "Today", "Yesterday" or "3 days ago". */
export function formatDaysAgo({ t }, timestamp) {
  const count = countDaysAgo(timestamp);
  if (count > 1) {
    return t('common:daysAgo', { count });
  }
  return t(count === 0 ? 'common:today' : 'common:yesterday');
}
