import { PCT_CATEGORIES } from '../../server/contract/enums';
import { findFirstMonthWithoutRates, listRatesByPeriod } from './rateSchedule';

describe('listRatesByPeriod', () => {
  const rates = [
    { id: 'retiree', category: 'retiree', effectiveFrom: '2020-01-01' },
    { id: 'full 2028', category: 'full', effectiveFrom: '2028-01-01' },
    { id: 'full 2024', category: 'full', effectiveFrom: '2024-01-01' },
    { id: 'full 2027', category: 'full', effectiveFrom: '2027-01-01' },
    { id: 'full 2026', category: 'full', effectiveFrom: '2026-06-01' },
    { id: 'full 2025', category: 'full', effectiveFrom: '2025-01-01' },
  ];

  test('orders current rates by category, and the others nearest first', () => {
    const listedRates = listRatesByPeriod(rates, '2026-06-10');

    expect(listedRates.map(({ id, period, lastMonth }) => [id, period, lastMonth])).toEqual([
      ['full 2026', 'current', '2026-12-01'],
      ['retiree', 'current', null],
      ['full 2027', 'upcoming', '2027-12-01'],
      ['full 2028', 'upcoming', null],
      ['full 2025', 'past', '2026-05-01'],
      ['full 2024', 'past', '2024-12-01'],
    ]);
  });

  test.each([
    ['2026-05-31', 'full 2025'],
    ['2026-06-01', 'full 2026'],
  ])('on %s the current rate is %s', (currentDate, id) => {
    expect(listRatesByPeriod(rates, currentDate)[0]).toMatchObject({ id, period: 'current' });
  });
});

describe('findFirstMonthWithoutRates', () => {
  const fourRates = PCT_CATEGORIES.map(category => ({ category, effectiveFrom: '2025-01-01' }));

  test.each([
    ['the earliest owed month', [], ['2025-07-01', null, '2024-03-01'], '2024-03-01'],
    ['the previous month if nobody owes reports', [], [null], '2026-05-01'],
    ['an owed month before the first rates', fourRates, ['2024-12-01'], '2024-12-01'],
    ['an owed month with three rates', fourRates.slice(1), ['2025-01-01'], '2025-01-01'],
    ['null if the rates start in the first owed month', fourRates, ['2025-01-01'], null],
  ])('returns %s', (description, rates, firstPctMonths, expectedMonth) => {
    const affiliates = firstPctMonths.map(firstPctMonth => ({ firstPctMonth }));

    const month = findFirstMonthWithoutRates({ rates, affiliates, currentDate: '2026-06-10' });

    expect(month).toBe(expectedMonth);
  });
});
