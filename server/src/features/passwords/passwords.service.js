import { eq } from 'drizzle-orm';
import { ApiError, createFieldError } from '../../../contract/errors.js';
import { users } from '../../db/schema/index.js';
import { runInTransaction } from '../../db/transactions.js';
import { resetLoginRateLimits } from '../auth/login.service.js';
import { hashPassword, verifyPassword } from '../auth/passwordHashing.js';
import { consumeRateLimit, resetRateLimit } from '../auth/rateLimits.service.js';
import { deleteUserSessions } from '../auth/sessions.service.js';
import { lockUser, recordUserEvent } from '../users/userRows.service.js';
import { consumeLink, deleteUserLink, findLink } from './passwordLinks.service.js';

/** Stores the password of `transaction.actor`, and ends every session but the actor's current one. */
async function storePassword(transaction, passwordHash, auditAction) {
  const { db, actor } = transaction;
  await db.update(users).set({ passwordHash }).where(eq(users.id, actor.id));
  await deleteUserSessions(transaction, actor.id, actor.sessionId);
  await recordUserEvent(transaction, actor.id, auditAction);
}

export async function setPassword(context, { token, password }, clientAddress) {
  const { user, isUsable } = await findLink(context, token);
  if (!isUsable) {
    throw new ApiError('invalid_token');
  }
  const passwordHash = await hashPassword(password);
  await runInTransaction({ ...context, actor: user }, async transaction => {
    await lockUser(transaction, eq(users.id, user.id));
    if (!(await consumeLink(transaction, token))) {
      throw new ApiError('invalid_token');
    }
    await storePassword(transaction, passwordHash, 'password_set');
    await resetLoginRateLimits(transaction, user.email, clientAddress);
  });
}

export async function changePassword(context, { currentPassword, newPassword }) {
  const userId = context.actor.id;
  await consumeRateLimit(context, 'passwordChangeByUser', userId);
  const [user] = await context.db.select().from(users).where(eq(users.id, userId));
  if (!(await verifyPassword(user.passwordHash, currentPassword))) {
    throw createFieldError('currentPassword', 'password_incorrect');
  }
  const passwordHash = await hashPassword(newPassword);
  await runInTransaction(context, async transaction => {
    const lockedUser = await lockUser(transaction, eq(users.id, userId));
    // Another request can replace the password while this one verifies it.
    if (lockedUser.passwordHash !== user.passwordHash) {
      throw createFieldError('currentPassword', 'password_incorrect');
    }
    await deleteUserLink(transaction, userId);
    await storePassword(transaction, passwordHash, 'password_changed');
    await resetRateLimit(transaction, 'passwordChangeByUser', userId);
  });
}
