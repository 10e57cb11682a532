import { describe, expect, test } from 'vitest';
import { addDays, addMonths } from '../../contract/dates.js';
import { getDueDate } from '../../contract/filing.js';
import { listCurrentReminders } from '../../src/features/filing/reminderSchedule.js';

describe('listCurrentReminders', () => {
  test.each([
    { dueDay: 20, currentDate: '2026-06-15', type: 'due_soon', month: '2026-05-01' },
    { dueDay: 20, currentDate: '2026-06-20', type: 'due_soon', month: '2026-05-01' },
    { dueDay: 20, currentDate: '2026-06-21', type: 'overdue', month: '2026-05-01' },
    { dueDay: 20, currentDate: '2026-06-27', type: 'overdue', month: '2026-05-01' },
    { dueDay: 3, currentDate: '2026-05-29', type: 'due_soon', month: '2026-05-01' },
    { dueDay: 31, currentDate: '2026-07-01', type: 'overdue', month: '2026-05-01' },
    { dueDay: 31, currentDate: '2027-01-01', type: 'overdue', month: '2026-11-01' },
  ])(
    'returns only $type for $month on $currentDate with dueDay=$dueDay',
    ({ dueDay, currentDate, type, month }) => {
      expect(listCurrentReminders(currentDate, dueDay)).toMatchObject([{ type, month }]);
    },
  );

  test.each(['2026-06-14', '2026-06-28'])('returns none on %s with dueDay=20', currentDate => {
    expect(listCurrentReminders(currentDate, 20)).toEqual([]);
  });

  test.each([
    { type: 'due_soon', dayOffset: -5 },
    { type: 'overdue', dayOffset: 1 },
  ])(
    'starts $type on day $dayOffset from the due date, for every dueDay and month',
    ({ type, dayOffset }) => {
      const months = Array.from({ length: 24 }, (_, index) => addMonths('2027-01-01', index));
      for (const month of months) {
        for (let dueDay = 1; dueDay <= 31; dueDay += 1) {
          const reminder = { type, month, dueDate: getDueDate(month, dueDay) };
          const startDate = addDays(reminder.dueDate, dayOffset);

          expect(listCurrentReminders(addDays(startDate, -1), dueDay)).not.toContainEqual(reminder);
          expect(listCurrentReminders(startDate, dueDay)).toEqual([reminder]);
        }
      }
    },
  );
});
