// The device's date rules. This file runs once in each time zone that jest.config.js lists.
import { getPreviousMonth } from '../../server/contract/dates';
import { getFormatters } from '../../server/contract/formatters';
import { i18n } from '../../src/config/i18n';
import { buildAffiliateFormValues } from '../../src/services/affiliateForm';
import { buildInitialFilters } from '../../src/services/memberFilters';
import { validateSubmission } from '../../src/services/submissionValidation';
import { getCurrentDate, parseCalendarDate, toCalendarDate } from '../../src/utils/calendarDate';
import { formatDaysAgo, formatRecentTime } from '../../src/utils/relativeTime';
import { getReportTitle } from '../../src/utils/submissionText';
import {
  buildReportValues,
  buildUpdateValues,
  FORM_RULES_BY_KIND,
} from '../support/draftFactories';

const { timeZone, utcOffset } = global;

const createInstant = (date, time) => new Date(`${date}T${time}${utcOffset}`);
const setLocalTime = (date, time) => jest.useFakeTimers({ now: createInstant(date, time) });

function findFieldErrors(kind, values) {
  const context = { status: 'draft', currentDate: getCurrentDate() };
  return validateSubmission(FORM_RULES_BY_KIND[kind], values, context).fieldErrors;
}

const validateMonth = month => findFieldErrors('pct_report', buildReportValues({ month }));
const validateEffectiveDate = effectiveDate =>
  findFieldErrors('officer_update', buildUpdateValues({ effectiveDate }));

beforeAll(() => i18n.changeLanguage('en'));

test(`Date and Intl use ${timeZone}`, () => {
  expect(new Date(2026, 0, 1)).toEqual(createInstant('2026-01-01', '00:00:00'));
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
});

describe.each`
  date            | text                   | previousMonth   | nextMonth       | oldestDate      | tooOldDate
  ${'2026-05-31'} | ${'May 31, 2026'}      | ${'2026-04-01'} | ${'2026-06-01'} | ${'2025-05-31'} | ${'2025-05-30'}
  ${'2026-06-01'} | ${'June 1, 2026'}      | ${'2026-05-01'} | ${'2026-07-01'} | ${'2025-06-01'} | ${'2025-05-31'}
  ${'2026-12-31'} | ${'December 31, 2026'} | ${'2026-11-01'} | ${'2027-01-01'} | ${'2025-12-31'} | ${'2025-12-30'}
  ${'2027-01-01'} | ${'January 1, 2027'}   | ${'2026-12-01'} | ${'2027-02-01'} | ${'2026-01-01'} | ${'2025-12-31'}
  ${'2028-02-29'} | ${'February 29, 2028'} | ${'2028-01-01'} | ${'2028-03-01'} | ${'2027-02-28'} | ${'2027-02-27'}
  ${'2029-03-01'} | ${'March 1, 2029'}     | ${'2029-02-01'} | ${'2029-04-01'} | ${'2028-03-01'} | ${'2028-02-29'}
`('on $date', ({ date, text, previousMonth, nextMonth, oldestDate, tooOldDate }) => {
  test('the date picker opens at local midnight', () => {
    expect(parseCalendarDate(date)).toEqual(createInstant(date, '00:00:00'));
  });

  test(`the date is shown as ${text}`, () => {
    expect(getFormatters('en').formatDate(date)).toBe(text);
  });

  // At one of these times, the UTC date is another day.
  describe.each(['00:00:00', '23:59:59'])('at %s', time => {
    beforeEach(() => {
      setLocalTime(date, time);
    });

    test('the current date and a picked date are the local day', () => {
      expect(getCurrentDate()).toBe(date);
      expect(toCalendarDate(createInstant(date, time))).toBe(date);
    });

    test('a UTC timestamp is shown on the local day', () => {
      expect(getFormatters('en').formatTimestamp(new Date().toISOString())).toContain(text);
    });

    test(`the default month is ${previousMonth}`, () => {
      const currentDate = getCurrentDate();

      expect(getPreviousMonth(currentDate)).toBe(previousMonth);
      expect(buildAffiliateFormValues(undefined, currentDate).firstPctMonth).toBe(previousMonth);
      expect(buildInitialFilters(currentDate).duesMonth).toBe(previousMonth);
    });

    test(`a report is valid for this month and not for ${nextMonth}`, () => {
      expect(validateMonth(`${date.slice(0, 7)}-01`)).toBeUndefined();
      expect(validateMonth(nextMonth)).toEqual({ month: 'month_in_future' });
    });

    test(`the oldest valid effective date is ${oldestDate}`, () => {
      expect(validateEffectiveDate(oldestDate)).toBeUndefined();
      expect(validateEffectiveDate(tooOldDate)).toEqual({
        effectiveDate: 'effective_date_too_old',
      });
    });
  });
});

test.each([
  ['en', 'January 2027'],
  ['es', 'enero de 2027'],
  ['fr', 'janvier 2027'],
])('the month 2027-01-01 is shown in %s as %s', (language, expectedText) => {
  expect(getFormatters(language).formatMonth('2027-01-01')).toBe(expectedText);
});

test('a timestamp counts as today until local midnight', () => {
  const timestamp = createInstant('2028-02-29', '00:00:00').toISOString();

  setLocalTime('2028-02-29', '23:59:59');
  expect(formatDaysAgo(i18n, timestamp)).toBe('Today');
  expect(formatRecentTime(i18n, timestamp)).toMatch(/^12:00\sAM$/);

  setLocalTime('2028-03-01', '00:00:00');
  expect(formatDaysAgo(i18n, timestamp)).toBe('Yesterday');
  expect(formatRecentTime(i18n, timestamp)).toMatch(/^Feb 29, 12:00\sAM$/);
});

test('the title of a January report gains its year at the next local New Year', () => {
  setLocalTime('2026-12-31', '23:59:59');
  expect(getReportTitle(i18n, '2026-01-01')).not.toContain('2026');

  setLocalTime('2027-01-01', '00:00:00');
  expect(getReportTitle(i18n, '2026-01-01')).toContain('January 2026');
});
