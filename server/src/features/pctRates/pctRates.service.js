import { pctRates } from '../../db/schema/index.js';

export function listPctRates({ db }) {
  return db.select().from(pctRates).orderBy(pctRates.effectiveFrom, pctRates.category);
}
