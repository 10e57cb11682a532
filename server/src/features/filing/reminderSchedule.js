import { addMonths, countDaysBetween } from '../../../contract/dates.js';
import { getDueDate } from '../../../contract/filing.js';

// In days after the due date. A reminder is sent on the first day of its range. The later days
// cover an outage, and the range ends so that a new installation sends nothing for old months.
const REMINDER_RANGES = [
  { type: 'due_soon', firstDay: -5, lastDay: 0 },
  { type: 'overdue', firstDay: 1, lastDay: 7 },
];

// An early due day puts a reminder in the report's own month, and a late one two months after it.
const REPORT_MONTH_OFFSETS = [-2, -1, 0];

/** Returns each `{ type, month, dueDate }` that a missing report gets on `currentDate`. */
export function listCurrentReminders(currentDate, dueDay) {
  return REPORT_MONTH_OFFSETS.flatMap(offset => {
    const month = addMonths(currentDate, offset);
    const dueDate = getDueDate(month, dueDay);
    const day = countDaysBetween(dueDate, currentDate);
    const range = REMINDER_RANGES.find(
      ({ firstDay, lastDay }) => firstDay <= day && day <= lastDay,
    );
    return range ? [{ type: range.type, month, dueDate }] : [];
  });
}
