import { createHash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { configure } from 'safe-stable-stringify';
import { ApiError } from '../../../contract/errors.js';
import { idempotencyKeys } from '../../db/schema/index.js';
import { acquireTransactionLock } from '../../db/transactions.js';

// The request is not validated yet, so the depth limit prevents a stack overflow.
const stringifyWithSortedKeys = configure({ maximumDepth: 10 });

/**
 * Calls `writeRecord`, which resolves to a record id, at most once for the actor's `key`.
 * Must run in a transaction: a failed write then leaves the key unused.
 */
export async function runIdempotentWrite({ db, actor }, { key, request }, writeRecord) {
  const requestHash = createHash('sha256').update(stringifyWithSortedKeys(request)).digest('hex');
  // A parallel request with the same key waits here, and then sees the first one's row.
  await acquireTransactionLock(db, `idempotency/${actor.id}/${key}`);
  const [previousWrite] = await db
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, actor.id), eq(idempotencyKeys.key, key)));

  if (previousWrite?.requestHash === requestHash) {
    return { recordId: previousWrite.recordId, isReplay: true };
  }
  if (previousWrite) {
    throw new ApiError('idempotency_conflict', { existingId: previousWrite.recordId });
  }
  const recordId = await writeRecord();
  await db.insert(idempotencyKeys).values({ userId: actor.id, key, requestHash, recordId });
  return { recordId, isReplay: false };
}
