// Replaces the mock server's fixed filing status.
import { FILING_STATUSES } from '../../server/contract/enums';
import { getDueDate } from '../../server/contract/filing';
import { isFiled } from '../../server/contract/submissions';
import { PCT_DUE_DAY } from '../../dev/mock-server/queries';
import { mockServer } from './testApp';

function buildFilingItem({ number, ...overrides }) {
  const affiliateId = `affiliate-${number}`;
  const isMissing = overrides.status === 'missing';
  return {
    affiliateId,
    affiliate: { id: affiliateId, number: String(number), name: 'Laborers', type: 'local' },
    reportId: isMissing ? null : `report-${number}`,
    totalCents: isMissing ? null : 0,
    daysLate: 0,
    lastFiledMonth: null,
    ...overrides,
  };
}

/** Each of `rows` has a local's `number`, a `status`, and any other FilingStatusItem values. */
export function stubFilingStatus(rows) {
  const items = rows.map(buildFilingItem);
  const countItems = status => items.filter(item => item.status === status).length;
  mockServer.stubRoute('get', '/pct-filing-status', ({ query: { month } }, res) =>
    res.json({
      month,
      dueDate: getDueDate(month, PCT_DUE_DAY),
      totalCents: items.filter(isFiled).reduce((total, item) => total + item.totalCents, 0),
      countByStatus: Object.fromEntries(
        FILING_STATUSES.map(status => [status, countItems(status)]),
      ),
      items,
    }),
  );
}
