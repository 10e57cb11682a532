import { getMonthEnd } from '../../server/contract/dates';
import { getFormatters } from '../../server/contract/formatters';

export function getMemberName({ firstName, lastName }) {
  return `${firstName} ${lastName}`;
}

/** Returns the month if `paidThrough` is its last day, and otherwise the whole date. */
export function formatPaidThrough({ language }, paidThrough) {
  const { formatDate, formatMonth } = getFormatters(language);
  return paidThrough === getMonthEnd(paidThrough)
    ? formatMonth(paidThrough)
    : formatDate(paidThrough);
}
