import { expect, test } from 'vitest';
import { capitalizeFirstLetter, getFormatters } from '../../contract/formatters.js';

// ICU versions differ in which kind of space they use.
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

test.each([
  ['formatMoney', 425_000, 'en', '$4,250.00'],
  ['formatMoney', 4_250_000, 'es', '$42,500.00'],
  ['formatMoney', 425_000, 'fr', '4 250,00 $'],
  ['formatMoney', 5, 'en', '$0.05'],
  ['formatMoney', -0, 'en', '$0.00'],
  ['formatMoney', -2000, 'en', '−$20.00'],
  ['formatMoney', -2000, 'fr', '−20,00 $'],
  ['formatInteger', 100_000, 'fr', '100 000'],
  ['formatDifference', 3, 'en', '+3'],
  ['formatDifference', 0, 'en', '0'],
  ['formatDifference', -1200, 'en', '−1,200'],
  ['formatDate', '2028-02-29', 'es', '29 de febrero de 2028'],
  ['formatDate', '2028-02-29', 'fr', '29 février 2028'],
  ['formatDate', '2027-06-01', 'fr', '1er juin 2027'],
  ['formatDate', '2027-06-11', 'fr', '11 juin 2027'],
  ['formatShortDate', '2027-01-05', 'en', 'Jan 5, 2027'],
  ['formatMonthDay', '2027-01-20', 'en', 'January 20'],
  ['formatMonth', '2026-12-01', 'en', 'December 2026'],
  ['formatShortMonth', '2026-12-01', 'en', 'Dec 2026'],
  ['formatMonthName', '2026-08-01', 'fr', 'août'],
  ['formatShortMonthName', '2026-12-01', 'en', 'Dec'],
])('%s(%j) in language %s is %s', (formatterName, value, language, expectedText) => {
  expect(normalizeSpaces(getFormatters(language)[formatterName](value))).toBe(expectedText);
});

test.each([
  ['Pacific/Honolulu', /^December 31, 2026\D+4:30\sPM$/],
  ['Pacific/Guam', /^January 1, 2027\D+12:30\sPM$/],
])('formatTimestamp uses timeZone=%s', (timeZone, expectedPattern) => {
  expect(getFormatters('en', timeZone).formatTimestamp('2027-01-01T02:30:00Z')).toMatch(
    expectedPattern,
  );
});

test('a French time cannot break across lines', () => {
  expect(getFormatters('fr', 'UTC').formatTime('2027-01-06T17:03:00Z')).toBe('17\u00A0h\u00A003');
});

test('the hour 1 of a French time is not an ordinal', () => {
  expect(getFormatters('fr', 'UTC').formatTime('2027-01-06T01:03:00Z')).toMatch(/^0?1\sh\s03$/);
});

test('capitalizeFirstLetter leaves the other words unchanged', () => {
  expect(capitalizeFirstLetter('mayo de 2026')).toBe('Mayo de 2026');
});
