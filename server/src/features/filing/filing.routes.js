import { filingStatusQuerySchema, rosterCountsQuerySchema } from '../../../contract/filing.js';
import { getTranslator } from '../../i18n.js';
import { filingStatusSchema, rosterCountListSchema } from './filing.schemas.js';
import { getMonthFilingStatus } from './filingStatus.service.js';
import { formatFilingStatusCsv } from './filingStatusCsv.js';
import { listRosterCounts } from './rosterCounts.service.js';

export const filingRoutes = [
  {
    method: 'get',
    path: '/pct-roster-counts',
    operationId: 'listRosterCounts',
    summary: 'Counts one affiliate’s active and retired members in each PCT category',
    permission: 'members.read',
    request: { query: rosterCountsQuerySchema },
    responses: { 200: rosterCountListSchema },
    async handler(req, res) {
      res.json({ items: await listRosterCounts(req.context, req.input.query.affiliateId) });
    },
  },
  {
    method: 'get',
    path: '/pct-filing-status',
    operationId: 'getFilingStatus',
    summary: 'Returns each affiliate’s filing status for one month, with the total',
    permission: 'filingStatus.read',
    request: { query: filingStatusQuerySchema },
    responses: { 200: filingStatusSchema },
    async handler(req, res) {
      res.json(await getMonthFilingStatus(req.context, req.input.query.month));
    },
  },
  {
    method: 'get',
    path: '/pct-filing-status.csv',
    operationId: 'getFilingStatusCsv',
    summary: 'Returns one month’s filing status as CSV, in the caller’s language',
    permission: 'filingStatus.read',
    request: { query: filingStatusQuerySchema },
    responses: { 200: 'text/csv' },
    async handler(req, res) {
      const { month } = req.input.query;
      const { language } = req.context.actor;
      const { timeZone } = req.context.config;
      const filingStatus = await getMonthFilingStatus(req.context, month);
      const csv = formatFilingStatusCsv(filingStatus, { language, timeZone });
      const t = getTranslator(language, 'filing');
      res.attachment(t('fileName', { month: month.slice(0, 7) })).send(csv);
    },
  },
];
