// Parses dates and months as people and spreadsheets write them.
import { lightFormat } from 'date-fns/lightFormat';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { parse } from 'date-fns/parse';
import { getMonthEnd, getMonthStart, isCalendarDate } from '../../../../contract/dates.js';
import { CellError } from './cells.js';

// Formats apply to the output of `normalizeDateText`.
const NUMERIC_FORMATS_BY_ORDER = { mdy: ['M d yyyy', 'M d yy'], dmy: ['d M yyyy', 'd M yy'] };
const DATE_FORMATS = [
  'yyyy M d',
  'd MMMM yy',
  'd MMMM yyyy',
  'MMMM d yyyy',
  'MMMM d yy',
  'yyyy MMMM d',
];
const MONTH_FORMATS = ['yyyy M', 'M yyyy', 'MMMM yyyy', 'MMMM yy', 'yyyy MMMM'];
const LOCALES = [enUS, fr, es];

const TIME_PATTERN = /[T ]\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([AP]M|Z|[+-]\d\d(:?\d\d)?)?$/i;
const FILLER_WORD_PATTERN = /^[a-z]+day\b|(?<=\d)(st|nd|rd|th|er)\b|\bde\b/gi;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const COMPACT_NAMED_DATE_PATTERN = /^(\d\d?)([a-z]{3})(\d+)$/i;
// date-fns accepts an initial as a month name, but J is one of three months.
const SINGLE_LETTER_PATTERN = /(^| )[a-z]( |$)/i;
const NUMERIC_DATE_PATTERN = /^(\d{1,2}) (\d{1,2}) (\d{2}|\d{4})$/;

// date-fns reads a two-digit year as at most this many years after the reference year.
const MAX_YEARS_AFTER_REFERENCE = 49;

export const DATE_ORDERS = Object.keys(NUMERIC_FORMATS_BY_ORDER);

/** Reduces `text` to its day, month and year, separated by single spaces. */
function normalizeDateText(text) {
  return text
    .replace(TIME_PATTERN, '')
    .replace(FILLER_WORD_PATTERN, '')
    .replace(COMPACT_DATE_PATTERN, '$1 $2 $3')
    .replace(COMPACT_NAMED_DATE_PATTERN, '$1 $2 $3')
    .replace(/[-–/.,\s]+/g, ' ')
    .trim();
}

/** Returns the only order in which `text` can be a date, as `mdy` for 9/30/2026, or else null. */
export function getImpliedDateOrder(text) {
  const [, first, second] = NUMERIC_DATE_PATTERN.exec(normalizeDateText(text))?.map(Number) ?? [];
  if (first <= 12 && second > 12) {
    return 'mdy';
  }
  return first > 12 && second <= 12 ? 'dmy' : null;
}

function matchFormats(dateText, formats, referenceYear) {
  for (const locale of LOCALES) {
    for (const format of formats) {
      const localDate = parse(dateText, format, new Date(referenceYear, 0), { locale });
      const date = Number.isNaN(localDate.getTime()) ? '' : lightFormat(localDate, 'yyyy-MM-dd');
      if (isCalendarDate(date)) {
        return date;
      }
    }
  }
  return null;
}

function matchDate(dateText, referenceYear, getDateOrder) {
  const numericMatch = NUMERIC_DATE_PATTERN.exec(dateText);
  if (!numericMatch) {
    return matchFormats(dateText, DATE_FORMATS, referenceYear);
  }
  const [, first, second] = numericMatch.map(Number);
  if (first === second || Math.min(first, second) === 0 || Math.min(first, second) > 12) {
    // Both orders give the same result.
    return matchFormats(dateText, NUMERIC_FORMATS_BY_ORDER.mdy, referenceYear);
  }
  const dateOrder = getDateOrder();
  const date = matchFormats(dateText, NUMERIC_FORMATS_BY_ORDER[dateOrder], referenceYear);
  if (!date) {
    throw new CellError(`This date does not exist with --date-order ${dateOrder}.`);
  }
  return date;
}

/** A roster repeats a few thousand dates, so the returned parser calls `match` once for each. */
function createCachedParser(match, expectedForm) {
  const dateByText = new Map();
  return text => {
    const dateText = normalizeDateText(text);
    if (!dateByText.has(dateText)) {
      dateByText.set(dateText, SINGLE_LETTER_PATTERN.test(dateText) ? null : match(dateText));
    }
    const date = dateByText.get(dateText);
    if (date) {
      return date;
    }
    // The day that a serial number means depends on the workbook's date system: 1900 or 1904.
    throw new CellError(
      /^\d{5}([.,]\d+)?$/.test(text)
        ? 'This is a spreadsheet serial number. Format the column as dates.'
        : `Enter a valid ${expectedForm}.`,
    );
  };
}

/**
 * Returns the date parsers for one file.
 * @param {() => 'mdy' | 'dmy'} getDateOrder Called only for a date that depends on the order.
 */
export function createDateParsers(currentDate, getDateOrder) {
  const currentYear = Number(currentDate.slice(0, 4));
  const matchMonth = text => matchFormats(text, MONTH_FORMATS, currentYear);
  const matchNearestDate = text => matchDate(text, currentYear, getDateOrder);
  const dateForm = 'date, like 2026-09-30';
  return {
    parseDate: createCachedParser(matchNearestDate, dateForm),
    parsePastDate: createCachedParser(
      text => matchDate(text, currentYear - MAX_YEARS_AFTER_REFERENCE, getDateOrder),
      dateForm,
    ),
    parseDateOrMonthEnd: createCachedParser(text => {
      const month = matchMonth(text);
      return month ? getMonthEnd(month) : matchNearestDate(text);
    }, dateForm),
    parseMonth: createCachedParser(text => {
      const date = matchMonth(text) ?? matchNearestDate(text);
      return date && getMonthStart(date);
    }, 'month, like 2026-09'),
  };
}
