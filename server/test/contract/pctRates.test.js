import { expect, test } from 'vitest';
import { findRate, hasRatesForMonth } from '../../contract/pctRates.js';

const RATES = [
  { category: 'full', rateCents: 3500, effectiveFrom: '2026-01-01' },
  { category: 'full', rateCents: 3600, effectiveFrom: '2026-07-01' },
  { category: 'full', rateCents: 3400, effectiveFrom: '2025-01-01' },
  { category: 'reduced', rateCents: 2000, effectiveFrom: '2025-01-01' },
  { category: 'apprentice', rateCents: 1800, effectiveFrom: '2025-01-01' },
  { category: 'retiree', rateCents: 0, effectiveFrom: '2026-03-01' },
];

test.each([
  ['2024-12-01', undefined],
  ['2025-12-01', 3400],
  ['2026-06-01', 3500],
  ['2026-07-01', 3600],
])('findRate for month %s has rateCents=%s', (month, expectedCents) => {
  expect(findRate(RATES, 'full', month)?.rateCents).toBe(expectedCents);
});

test('hasRatesForMonth is false until every category has a rate', () => {
  expect(hasRatesForMonth(RATES, '2026-02-01')).toBe(false);
  expect(hasRatesForMonth(RATES, '2026-03-01')).toBe(true);
});
