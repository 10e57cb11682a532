// Formats amounts and dates for a language, so that the app, mail and PDFs agree.

const LOCALE_BY_LANGUAGE = { en: 'en-US', es: 'es-US', fr: 'fr-CA' };
const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00A0';

const formattersByCacheKey = new Map();

/** Keeps "17 h 03" on one line, and writes a month's first day as "1er", which Intl does not. */
function applyFrenchTypography(text) {
  return text.replace(' h ', `${NO_BREAK_SPACE}h${NO_BREAK_SPACE}`).replace(/^1 /, '1er ');
}

/** Returns a function that formats a Date. Intl objects are slow to build, so it builds lazily. */
function createDateFormatter(locale, options) {
  let dateTimeFormat;
  return date => {
    dateTimeFormat ??= new Intl.DateTimeFormat(locale, options);
    const text = dateTimeFormat.format(date);
    return locale === LOCALE_BY_LANGUAGE.fr ? applyFrenchTypography(text) : text;
  };
}

function createFormatters(language, timeZone) {
  const locale = LOCALE_BY_LANGUAGE[language];
  const integerFormat = new Intl.NumberFormat(locale);

  const createCalendarFormatter = options => {
    const formatDate = createDateFormatter(locale, { ...options, timeZone: 'UTC' });
    return calendarDate => formatDate(new Date(`${calendarDate}T12:00:00Z`));
  };
  const createTimestampFormatter = options => {
    const formatDate = createDateFormatter(locale, timeZone ? { ...options, timeZone } : options);
    return timestamp => formatDate(new Date(timestamp));
  };
  const formatInteger = value =>
    (value < 0 ? MINUS_SIGN : '') + integerFormat.format(Math.abs(value));

  const formatMoney = cents => {
    const sign = cents < 0 ? MINUS_SIGN : '';
    const digits = String(Math.abs(cents)).padStart(3, '0');
    const dollarText = integerFormat.format(Number(digits.slice(0, -2)));
    const centText = digits.slice(-2);
    return language === 'fr'
      ? `${sign}${dollarText},${centText}${NO_BREAK_SPACE}$`
      : `${sign}$${dollarText}.${centText}`;
  };

  const timeOptions = { hour: 'numeric', minute: '2-digit' };
  const longDateOptions = { year: 'numeric', month: 'long', day: 'numeric' };
  return {
    locale,
    /** 1234 → 1,234 */
    formatInteger,
    /** 3 → +3, 0 → 0, -8 → −8 */
    formatDifference: value => (value > 0 ? '+' : '') + formatInteger(value),
    /** -2000 → −$20.00 */
    formatMoney,
    /** 2027-01-05 → January 5, 2027 */
    formatDate: createCalendarFormatter(longDateOptions),
    /** 2027-01-05 → Jan 5, 2027 */
    formatShortDate: createCalendarFormatter({ ...longDateOptions, month: 'short' }),
    /** 2027-01-20 → January 20 */
    formatMonthDay: createCalendarFormatter({ month: 'long', day: 'numeric' }),
    /** 2026-12-01 → December 2026 */
    formatMonth: createCalendarFormatter({ year: 'numeric', month: 'long' }),
    /** 2026-12-01 → Dec 2026 */
    formatShortMonth: createCalendarFormatter({ year: 'numeric', month: 'short' }),
    /** 2026-12-01 → December */
    formatMonthName: createCalendarFormatter({ month: 'long' }),
    /** 2026-12-01 → Dec */
    formatShortMonthName: createCalendarFormatter({ month: 'short' }),
    /** Timestamp → 9:41 AM */
    formatTime: createTimestampFormatter(timeOptions),
    /** Timestamp → Jan 6, 9:41 AM */
    formatShortTimestamp: createTimestampFormatter({
      month: 'short',
      day: 'numeric',
      ...timeOptions,
    }),
    /** Timestamp → January 6, 2027 at 9:41 AM */
    formatTimestamp: createTimestampFormatter({ ...longDateOptions, ...timeOptions }),
  };
}

/** Returns the formatters of `language`. Timestamps use `timeZone`, by default the device's. */
export function getFormatters(language, timeZone) {
  const cacheKey = `${language}/${timeZone}`;
  if (!formattersByCacheKey.has(cacheKey)) {
    formattersByCacheKey.set(cacheKey, createFormatters(language, timeZone));
  }
  return formattersByCacheKey.get(cacheKey);
}

/** Spanish and French month names are lowercase, except at the start of a line. */
export function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
