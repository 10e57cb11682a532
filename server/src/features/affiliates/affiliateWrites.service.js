import { and, eq } from 'drizzle-orm';
import { getDefaultFirstPctMonth } from '../../../contract/affiliates.js';
import { ApiError, createFieldError } from '../../../contract/errors.js';
import { affiliates } from '../../db/schema/index.js';
import { acquireTransactionLock, runInTransaction } from '../../db/transactions.js';
import { recordAuditEvent } from '../audit/audit.service.js';
import { getAffiliate } from './affiliates.service.js';

/** The rules on number, type and parent span several rows, so their writers run one at a time. */
export function lockAffiliates({ db }) {
  return acquireTransactionLock(db, 'affiliates');
}

async function assertNumberAvailable({ db }, { id, type, number }) {
  const [existingAffiliate] = await db
    .select({ id: affiliates.id })
    .from(affiliates)
    .where(and(eq(affiliates.type, type), eq(affiliates.number, number)));
  if (existingAffiliate && existingAffiliate.id !== id) {
    throw new ApiError('duplicate_affiliate', { existingId: existingAffiliate.id });
  }
}

async function assertParentIsCouncil({ db }, { id, parentCouncilId }) {
  if (!parentCouncilId) {
    return;
  }
  const [parent] = await db.select().from(affiliates).where(eq(affiliates.id, parentCouncilId));
  if (parent?.type !== 'district_council' || parent.id === id) {
    throw createFieldError('parentCouncilId', 'parent_council_invalid');
  }
}

async function assertHasNoLocals({ db }, affiliateId) {
  if ((await db.$count(affiliates, eq(affiliates.parentCouncilId, affiliateId))) > 0) {
    throw createFieldError('type', 'council_has_locals');
  }
}

function recordAffiliateEvent(context, action, { id, updatedAt, ...details }) {
  return recordAuditEvent(context, { entityType: 'affiliate', entityId: id, action, details });
}

export async function markAffiliateUpdated({ db }, affiliateId) {
  await db.update(affiliates).set({ updatedAt: new Date() }).where(eq(affiliates.id, affiliateId));
}

export function createAffiliate(context, input) {
  return runInTransaction(context, async transaction => {
    await lockAffiliates(transaction);
    await assertParentIsCouncil(transaction, input);
    await assertNumberAvailable(transaction, input);
    const { firstPctMonth = getDefaultFirstPctMonth(input.type, transaction.currentDate) } = input;
    const [row] = await transaction.db
      .insert(affiliates)
      .values({ ...input, firstPctMonth })
      .returning();
    await recordAffiliateEvent(transaction, 'created', row);
    return { ...row, officers: [] };
  });
}

export function updateAffiliate(context, id, input) {
  return runInTransaction(context, async transaction => {
    await lockAffiliates(transaction);
    const { officers } = await getAffiliate(transaction, id);
    if (input.type === 'local') {
      await assertHasNoLocals(transaction, id);
    }
    await assertParentIsCouncil(transaction, { ...input, id });
    await assertNumberAvailable(transaction, { ...input, id });
    const [row] = await transaction.db
      .update(affiliates)
      .set({ ...input, updatedAt: new Date() })
      .where(eq(affiliates.id, id))
      .returning();
    await recordAffiliateEvent(transaction, 'updated', row);
    return { ...row, officers };
  });
}
