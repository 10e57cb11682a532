// Phrases that the filing status screen shares with Home.
import { getFormatters } from '../../../server/contract/formatters';
import { isFiled } from '../../../server/contract/submissions';
import { getCurrentDate } from '../../utils/calendarDate';

/** Returns "Due January 20" or "Was due December 20". */
export function describeDueDate({ t, language }, dueDate) {
  return t(dueDate < getCurrentDate() ? 'home:due.wasDueOn' : 'home:due.dueOn', {
    date: getFormatters(language).formatMonthDay(dueDate),
  });
}

/** Returns, for example, "371 of 402 affiliates filed". */
export function describeFilingProgress(t, { items }) {
  return t('filing:progress', { filedCount: items.filter(isFiled).length, count: items.length });
}
