import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getDateInMonth,
  getMonthEnd,
  getPreviousMonth,
  isCalendarDate,
  subtractOneYear,
} from '../../contract/dates.js';
import { getFormatters } from '../../contract/formatters.js';
import { assertProperty } from '../support/contractAssertions.js';

const dateArbitrary = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2150-01-01'), noInvalidDate: true })
  .map(date => date.toISOString().slice(0, 10));

test.each([
  '2026-02-29',
  '2100-02-29',
  '2026-04-31',
  '2026-13-01',
  '2026-00-10',
  '2026-1-5',
  '1899-12-31',
  '2200-01-01',
  '2026-01-05T00:00:00Z',
])('isCalendarDate rejects %s', text => {
  expect(isCalendarDate(text)).toBe(false);
});

describe.each(['Pacific/Honolulu', 'Pacific/Guam', 'America/New_York'])('with TZ=%s', timeZone => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone);
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  afterAll(() => vi.unstubAllEnvs());

  test('isCalendarDate accepts every existing date', () => {
    assertProperty(dateArbitrary, date => {
      expect(isCalendarDate(date)).toBe(true);
    });
  });

  test('countDaysBetween is the inverse of addDays', () => {
    assertProperty(dateArbitrary, fc.integer({ min: -5000, max: 5000 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    });
  });

  test('addMonths does not skip February from January 31', () => {
    expect(addMonths('2026-01-31', 1)).toBe('2026-02-01');
  });

  test('getPreviousMonth crosses a year end', () => {
    expect(getPreviousMonth('2027-01-01')).toBe('2026-12-01');
  });

  test.each([
    ['2026-02-10', '2026-02-28'],
    ['2028-02-10', '2028-02-29'],
    ['2026-12-31', '2026-12-31'],
  ])('getMonthEnd of %s is %s', (date, expectedDate) => {
    expect(getMonthEnd(date)).toBe(expectedDate);
  });

  test('getDateInMonth clamps day 31 to February 29', () => {
    expect(getDateInMonth('2028-02-01', 31)).toBe('2028-02-29');
  });

  test.each([
    ['2028-02-29', '2027-02-28'],
    ['2028-03-01', '2027-03-01'],
    ['2029-02-28', '2028-02-28'],
  ])('subtractOneYear of %s is %s', (date, expectedDate) => {
    expect(subtractOneYear(date)).toBe(expectedDate);
  });

  test('formatDate does not shift a calendar date', () => {
    expect(getFormatters('en', timeZone).formatDate('2027-01-01')).toBe('January 1, 2027');
  });
});
