import { expect, test } from 'vitest';
import { AFFILIATE_TYPES } from '../../../contract/enums.js';
import {
  createEnumParser,
  parseAmountCents,
  parseIdentifier,
  parseSsnLast4,
} from '../../../src/features/imports/cells/values.js';

test.each([
  ['46', 4600],
  ['46.5', 4650],
  ['46,00', 4600],
  ['$1,234.50', 123450],
  ['1 234,50 $', 123450],
  ['1.234,50', 123450],
  ['$ -', 0],
  ['4.650E+01', 4650],
])('reads the amount %s as %i cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

test.each([
  '-46.00',
  '−46.00',
  '-$46.00',
  '$-46.00',
  '46.00-',
  '(46.00)',
  '($46.00)',
  '$ (46.00)',
  '(46,00) $',
  '-46,00 $',
])('reads the amount %s as negative', text => {
  expect(parseAmountCents(text)).toBe(-4600);
});

test.each(['1.234', '(-46.00)', '--46', '(46.00', '46 CR', '€46', '-', 'paid'])(
  'rejects the amount %s',
  text => {
    expect(() => parseAmountCents(text)).toThrow('Enter an amount in dollars and cents');
  },
);

test('rejects an amount whose scientific notation hides the cents', () => {
  expect(() => parseAmountCents('1.23E+03')).toThrow('scientific notation');
});

test('rejects an amount above $100,000', () => {
  expect(() => parseAmountCents('100000.01')).toThrow('$100,000');
});

test.each([
  ['0042', '0042'],
  ["'0042", '0042'],
  ['214.0', '214'],
  ['2.140001E+06', '2140001'],
  ['2,140,001', '2140001'],
  ['2,140,001.00', '2140001'],
  ['2 140 001', '2140001'],
  ['A-12E45', 'A-12E45'],
  ['1E5', '1E5'],
  ['214.10', '214.10'],
])('reads the identifier %s as %s', (text, expectedIdentifier) => {
  expect(parseIdentifier(text)).toBe(expectedIdentifier);
});

test.each(['2.14E+06', '2,14E+06', '2E+06', '2.14e+6'])('rejects the identifier %s', text => {
  expect(() => parseIdentifier(text)).toThrow('scientific notation');
});

test.each(['0042', '42', '42.0', 'XXX-XX-0042', '*****0042'])(
  'reads ssn_last4 %s as 0042',
  text => {
    expect(parseSsnLast4(text)).toBe('0042');
  },
);

test('rejects a full SSN whose leading zeros were dropped', () => {
  expect(() => parseSsnLast4('1230042')).toThrow('Enter only the last 4 digits of the SSN.');
});

test.each(['district_council', 'District Council', 'DISTRICT-COUNCIL'])(
  'reads the type %s as district_council',
  text => {
    expect(createEnumParser(AFFILIATE_TYPES)(text)).toBe('district_council');
  },
);

test('lists the valid values for an unknown one', () => {
  expect(() => createEnumParser(AFFILIATE_TYPES)('lodge')).toThrow(
    'Use one of: local, district_council.',
  );
});
