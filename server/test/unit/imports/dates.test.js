import { expect, test, vi } from 'vitest';
import {
  createDateParsers,
  getImpliedDateOrder,
} from '../../../src/features/imports/cells/dates.js';

const CURRENT_DATE = '2026-06-10';

const { parseDate, parsePastDate, parseDateOrMonthEnd, parseMonth } = createDateParsers(
  CURRENT_DATE,
  () => 'mdy',
);

test.each([
  '2026-09-01',
  '2026/9/1',
  '20260901',
  '9/1/2026',
  '09/01/26',
  '09-01-2026',
  '9.1.2026',
  '1-Sep-26',
  '01SEP2026',
  '1 Sep 2026',
  'September 1, 2026',
  'SEPT. 1st, 2026',
  'Tuesday, September 1, 2026',
  '1er septembre 2026',
  '1 de septiembre de 2026',
  '2026-09-01 00:00:00.000',
  '2026-09-01T00:00:00Z',
  '9/1/2026 12:00:00 AM',
])('reads the date %s as 2026-09-01', text => {
  expect(parseDate(text)).toBe('2026-09-01');
});

test.each(
  ['en-US', 'es-US', 'fr-CA'].flatMap(locale => [
    [locale, 'long'],
    [locale, 'short'],
  ]),
)('reads every %s month name in its %s form', (locale, month) => {
  const dates = Array.from({ length: 12 }, (_, index) => new Date(Date.UTC(2026, index, 15)));
  const texts = dates.map(
    date => `15 ${date.toLocaleString(locale, { month, timeZone: 'UTC' })} 2026`,
  );

  expect(texts.map(parseDate)).toEqual(dates.map(date => date.toISOString().slice(0, 10)));
});

test.each([
  '2026-02-30',
  '13/13/2026',
  '0/0/0000',
  '0000-00-00',
  '9/1',
  '1-Sep',
  'Sep 2026',
  '1 J 2026',
  '9/1/202',
  'soon',
])('rejects the date %s', text => {
  expect(() => parseDate(text)).toThrow('Enter a valid date, like 2026-09-30.');
});

test('names a spreadsheet serial number as the cause', () => {
  expect(() => parseDate('46266')).toThrow('serial number');
});

test('reads a numeric date with the day first in dmy order', () => {
  expect(createDateParsers(CURRENT_DATE, () => 'dmy').parseDate('9/1/2026')).toBe('2026-01-09');
});

test('rejects a date that contradicts the order', () => {
  expect(() => parseDate('30/9/2026')).toThrow('This date does not exist with --date-order mdy.');
});

test('needs no order for a date whose day equals its month', () => {
  const getDateOrder = vi.fn();

  expect(createDateParsers(CURRENT_DATE, getDateOrder).parseDate('7/7/2026')).toBe('2026-07-07');
  expect(getDateOrder).not.toHaveBeenCalled();
});

test.each([
  ['9/30/2026', 'mdy'],
  ['30.09.26', 'dmy'],
  ['9/1/2026', null],
  ['2026-09-30', null],
  ['31/31/2026', null],
])('the order that %s implies is %s', (text, expectedOrder) => {
  expect(getImpliedDateOrder(text)).toBe(expectedOrder);
});

test.each([
  ['3/1/26', '2026-03-01'],
  ['3/1/27', '1927-03-01'],
  ['1-Mar-68', '1968-03-01'],
])('gives the past date %s the latest year that is not in the future', (text, expectedDate) => {
  expect(parsePastDate(text)).toBe(expectedDate);
});

test.each([
  ['3/1/27', '2027-03-01'],
  ['3/1/68', '2068-03-01'],
  ['3/1/99', '1999-03-01'],
])('gives the date %s the nearest year', (text, expectedDate) => {
  expect(parseDate(text)).toBe(expectedDate);
});

test.each([
  '2026-09',
  '2026/9',
  '9/2026',
  'Sep 2026',
  'September 2026',
  'Sep-26',
  'sept. 2026',
  '2026-09-01',
  '9/15/2026',
])('reads the month %s as 2026-09-01', text => {
  expect(parseMonth(text)).toBe('2026-09-01');
});

test.each(['2026-13', '26-Sep', '09/26', 'September', '2026'])('rejects the month %s', text => {
  expect(() => parseMonth(text)).toThrow('Enter a valid month, like 2026-09.');
});

test.each([
  ['Feb 2028', '2028-02-29'],
  ['2028-02-15', '2028-02-15'],
])('reads paid through %s as %s', (text, expectedDate) => {
  expect(parseDateOrMonthEnd(text)).toBe(expectedDate);
});
