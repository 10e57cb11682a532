import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../contract/enums.js';
import { getFormatters } from '../../contract/formatters.js';
import { parseDollarsToCents } from '../../contract/money.js';
import { assertProperty } from '../support/contractAssertions.js';

describe('parseDollarsToCents', () => {
  test.each([
    ['0', 0],
    ['20', 2000],
    ['20.', 2000],
    ['20.5', 2050],
    ['.07', 7],
    ['19.99', 1999],
    ['1,23', 123],
    ['1,234', 123_400],
    ['1,234.50', 123_450],
    ['1 234,50', 123_450],
    ['1.234,50', 123_450],
    [' $20.50 ', 2050],
    ['20,50 $ US', 2050],
  ])('reads %j as %i cents', (text, expectedCents) => {
    expect(parseDollarsToCents(text)).toBe(expectedCents);
  });

  test.each(['', '.', '$', '-20', '1.234', '0,123', '12,34,56', '1,234,56', '1e3', '0x10', '2 0'])(
    'returns null for %j',
    text => {
      expect(parseDollarsToCents(text)).toBeNull();
    },
  );

  test('returns null for 2^53 + 1 cents, which a number cannot represent', () => {
    expect(parseDollarsToCents('90071992547409.93')).toBeNull();
  });

  test.each(LANGUAGES)('reads back every amount that is formatted in language %s', language => {
    assertProperty(fc.maxSafeNat(), cents => {
      expect(parseDollarsToCents(getFormatters(language).formatMoney(cents))).toBe(cents);
    });
  });
});
