import { getFormatters } from '../../../server/contract/formatters';

const KEY_BY_SIGN = { [-1]: 'fewer', 0: 'same', 1: 'more' };

/** Returns, for example, "3 fewer than November". */
export function describeCountChange({ t, language }, difference, previousMonth) {
  return t(`pct:change.${KEY_BY_SIGN[Math.sign(difference)]}`, {
    difference: Math.abs(difference),
    month: getFormatters(language).formatMonthName(previousMonth),
  });
}
