import Papa from 'papaparse';
import { isFiled } from '../../../contract/submissions.js';
import { getDateInTimeZone } from '../../context.js';
import { formatAffiliateLabel, getTranslator } from '../../i18n.js';

// Papa's default pattern misses a formula that contains a line break or follows a line feed.
const FORMULA_PATTERN = /^[=+\-@\s]/;

/** Returns a CSV with one row per item. Its amount column sums to `totalCents`, in dollars. */
export function formatFilingStatusCsv({ month, dueDate, items }, { language, timeZone }) {
  const t = getTranslator(language, 'filing');
  // Amounts are numbers because formula escaping would turn the string "-20.00" into text.
  const getValueByColumn = {
    affiliate: item => formatAffiliateLabel(language, item.affiliate),
    name: item => item.affiliate.name,
    month: () => month.slice(0, 7),
    status: item => t(`statuses.${item.status}`),
    memberCount: item => item.memberCount,
    amount: item => (isFiled(item) ? item.totalCents / 100 : null),
    returnedAmount: item => (item.status === 'returned' ? item.totalCents / 100 : null),
    dueDate: () => dueDate,
    submittedDate: item => item.submittedAt && getDateInTimeZone(item.submittedAt, timeZone),
    daysLate: item => item.daysLate,
    lastFiledMonth: item => item.lastFiledMonth?.slice(0, 7),
  };
  const headerRow = Object.keys(getValueByColumn).map(column => t(`columns.${column}`));
  const rows = items.map(item => Object.values(getValueByColumn).map(getValue => getValue(item)));
  // Excel reads a CSV as UTF-8 only if it starts with a byte order mark.
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse([headerRow, ...rows], { escapeFormulae: FORMULA_PATTERN })
  );
}
