// Reads the rate schedule: when each rate applies, and whether it covers what affiliates owe.
import { getPreviousMonth } from '../../server/contract/dates';
import { PCT_CATEGORIES } from '../../server/contract/enums';
import { hasRatesForMonth } from '../../server/contract/pctRates';

const compareMonths = (a, b) => a.effectiveFrom.localeCompare(b.effectiveFrom);
const compareCategories = (a, b) =>
  PCT_CATEGORIES.indexOf(a.category) - PCT_CATEGORIES.indexOf(b.category);

const COMPARATOR_BY_PERIOD = {
  current: compareCategories,
  upcoming: (a, b) => compareMonths(a, b) || compareCategories(a, b),
  past: (a, b) => compareMonths(b, a) || compareCategories(a, b),
};

function getPeriod(rate, nextRate, currentDate) {
  if (rate.effectiveFrom > currentDate) {
    return 'upcoming';
  }
  return nextRate && nextRate.effectiveFrom <= currentDate ? 'past' : 'current';
}

/**
 * Returns the current, then the upcoming, then the past rates. Each has its `period`, and its
 * `lastMonth` if a later rate replaces it.
 */
export function listRatesByPeriod(rates, currentDate) {
  const sortedRates = [...rates].sort(compareMonths);
  const datedRates = sortedRates.map((rate, index) => {
    const nextRate = sortedRates.slice(index + 1).find(other => other.category === rate.category);
    return {
      ...rate,
      period: getPeriod(rate, nextRate, currentDate),
      lastMonth: nextRate ? getPreviousMonth(nextRate.effectiveFrom) : null,
    };
  });
  return Object.entries(COMPARATOR_BY_PERIOD).flatMap(([period, compareRates]) =>
    datedRates.filter(rate => rate.period === period).sort(compareRates),
  );
}

/**
 * Returns the first month that an affiliate owes if it lacks a rate, and otherwise null. While no
 * affiliate owes reports, that month is the previous one, which a new local would owe.
 */
export function findFirstMonthWithoutRates({ rates, affiliates, currentDate }) {
  const [firstOwedMonth = getPreviousMonth(currentDate)] = affiliates
    .map(affiliate => affiliate.firstPctMonth)
    .filter(Boolean)
    .sort();
  return hasRatesForMonth(rates, firstOwedMonth) ? null : firstOwedMonth;
}
