// Reads whose responses do not depend on the stored members and submissions.
import { filingStatusQuerySchema, getDueDate } from '../../../server/contract/filing.js';
import { filterRecords, getAffiliateSummary, PCT_DUE_DAY } from '../queries.js';

const ROSTER_COUNTS = [
  { category: 'full', memberCount: 548 },
  { category: 'reduced', memberCount: 41 },
  { category: 'apprentice', memberCount: 75 },
  { category: 'retiree', memberCount: 45 },
];

const MISSING_FILING = {
  status: 'missing',
  reportId: null,
  totalCents: null,
  memberCount: null,
  submittedAt: null,
  daysLate: 0,
  lastFiledMonth: null,
};

const FILING_STATUS_CSV = 'Affiliate,Status\r\nLocal 88,Missing\r\nLocal 214,Missing\r\n';

const BLANK_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

export const fixtureRoutes = [
  {
    method: 'get',
    path: '/health',
    permission: 'public',
    handler: (req, res) => res.sendStatus(204),
  },
  {
    method: 'get',
    path: '/pct-roster-counts',
    permission: 'members.read',
    handler: (req, res) => res.json({ items: ROSTER_COUNTS }),
  },
  {
    method: 'get',
    path: '/pct-filing-status',
    permission: 'filingStatus.read',
    inputSchema: filingStatusQuerySchema,
    handler({ store, input: { month } }, res) {
      const items = filterRecords(store.affiliates, { type: 'local' })
        .sort((a, b) => a.number.localeCompare(b.number, 'en', { numeric: true }))
        .map(({ id }) => ({
          ...MISSING_FILING,
          affiliateId: id,
          affiliate: getAffiliateSummary(store, id),
        }));
      res.json({
        month,
        dueDate: getDueDate(month, PCT_DUE_DAY),
        totalCents: 0,
        countByStatus: { missing: items.length, returned: 0, submitted: 0, accepted: 0 },
        items,
      });
    },
  },
  {
    method: 'get',
    path: '/pct-filing-status.csv',
    permission: 'filingStatus.read',
    inputSchema: filingStatusQuerySchema,
    handler: (req, res) => res.attachment('filing-status.csv').send(FILING_STATUS_CSV),
  },
  ...['/pct-reports/:id/pdf', '/officer-updates/:id/pdf'].map(path => ({
    method: 'get',
    path,
    permission: 'submissions.read',
    handler: (req, res) => res.attachment('signed-record.pdf').send(Buffer.from(BLANK_PDF)),
  })),
];
