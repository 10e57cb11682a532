import { eq } from 'drizzle-orm';
import { ApiError } from '../../../contract/errors.js';
import { pctRates } from '../../db/schema/index.js';
import { runInTransaction } from '../../db/transactions.js';
import { recordAuditEvent } from '../audit/audit.service.js';

function recordRateEvent(context, action, { id, ...details }) {
  return recordAuditEvent(context, { entityType: 'pct_rate', entityId: id, action, details });
}

export function listPctRates({ db }) {
  return db.select().from(pctRates).orderBy(pctRates.effectiveFrom, pctRates.category);
}

export function createPctRate(context, input) {
  return runInTransaction(context, async transaction => {
    const [rate] = await transaction.db
      .insert(pctRates)
      .values(input)
      .onConflictDoNothing()
      .returning();
    if (!rate) {
      throw new ApiError('duplicate_rate');
    }
    await recordRateEvent(transaction, 'created', rate);
    return rate;
  });
}

export function deletePctRate(context, id) {
  return runInTransaction(context, async transaction => {
    const [rate] = await transaction.db.delete(pctRates).where(eq(pctRates.id, id)).returning();
    if (!rate) {
      throw new ApiError('not_found');
    }
    await recordRateEvent(transaction, 'deleted', rate);
  });
}
