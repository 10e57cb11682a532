// The steps that every change to an account shares.
import { eq } from 'drizzle-orm';
import { ApiError } from '../../../contract/errors.js';
import { users } from '../../db/schema/index.js';
import { acquireTransactionLock, runInTransaction } from '../../db/transactions.js';
import { recordAuditEvent } from '../audit/audit.service.js';

/**
 * Like `runInTransaction`, one at a time. Account management is rare, and its rules (unique e-mail
 * addresses, one active admin) span rows.
 */
export function runUserManagementTransaction(context, callback) {
  return runInTransaction(context, async transaction => {
    await acquireTransactionLock(transaction.db, 'user-management');
    return callback(transaction);
  });
}

/** Returns the row that matches `condition`, if any. Lock it before the user's sessions or link. */
export async function lockUser({ db }, condition) {
  const [user] = await db.select().from(users).where(condition).for('no key update');
  return user;
}

export function recordUserEvent(transaction, userId, action, details) {
  return recordAuditEvent(transaction, { entityType: 'user', entityId: userId, action, details });
}

export async function assertEmailAvailable({ db }, email) {
  if ((await db.$count(users, eq(users.email, email))) > 0) {
    throw new ApiError('duplicate_email');
  }
}

export async function insertUser(transaction, columns) {
  await assertEmailAvailable(transaction, columns.email);
  const [user] = await transaction.db.insert(users).values(columns).returning();
  await recordUserEvent(transaction, user.id, 'created', columns);
  return user;
}
