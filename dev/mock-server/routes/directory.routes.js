// The reference data that the app caches: affiliates and rates.
import { createHash } from 'node:crypto';
import { compareByTitleRank } from '../../../server/contract/affiliates.js';
import { filterRecords, getCurrentDate, getRecord, PCT_DUE_DAY } from '../queries.js';

function attachOfficers(store, affiliate) {
  const currentDate = getCurrentDate();
  const officers = filterRecords(store.officerPositions, { affiliateId: affiliate.id })
    .filter(
      ({ startDate, endDate }) => startDate <= currentDate && (!endDate || endDate > currentDate),
    )
    .sort(compareByTitleRank);
  return { ...affiliate, officers };
}

export const directoryRoutes = [
  {
    method: 'get',
    path: '/affiliates',
    permission: 'affiliates.read',
    handler({ store, headers }, res) {
      const items = store.affiliates.map(affiliate => attachOfficers(store, affiliate));
      const etag = `W/"${createHash('sha256').update(JSON.stringify(items)).digest('hex')}"`;
      // Express skips its own ETag check under Cache-Control: no-cache, which fetch adds.
      res.status(headers['if-none-match'] === etag ? 304 : 200);
      res.set('ETag', etag).json({ items });
    },
  },
  {
    method: 'get',
    path: '/affiliates/:id',
    permission: 'affiliates.read',
    handler({ store, params }, res) {
      res.json(attachOfficers(store, getRecord(store.affiliates, params.id)));
    },
  },
  {
    method: 'get',
    path: '/pct-rates',
    permission: 'rates.read',
    handler: ({ store }, res) => res.json({ items: store.rates, dueDay: PCT_DUE_DAY }),
  },
];
