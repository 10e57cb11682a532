import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../../contract/errors.js';
import { users } from '../../db/schema/index.js';
import { runInTransaction } from '../../db/transactions.js';
import { getProfile } from '../users/profiles.service.js';
import { verifyPassword } from './passwordHashing.js';
import { consumeRateLimit, refundRateLimit, resetRateLimit } from './rateLimits.service.js';
import { createSession } from './sessions.service.js';

function buildClientKey(email, clientAddress) {
  return `${email} ${clientAddress}`;
}

/**
 * The credentials can change while the password is verified, and that change ends every session.
 * Reading them again under a row lock keeps the new session from outliving it.
 */
function createSessionIfUnchanged(context, { email, passwordHash }) {
  return runInTransaction(context, async transaction => {
    const [user] = await transaction.db
      .select()
      .from(users)
      .where(and(eq(users.email, email), eq(users.passwordHash, passwordHash)))
      .for('share');
    if (!user) {
      throw new ApiError('invalid_credentials');
    }
    if (!user.active) {
      throw new ApiError('inactive');
    }
    return createSession(transaction, user.id);
  });
}

export async function logInUser(context, { email, password }, clientAddress) {
  const clientKey = buildClientKey(email, clientAddress);
  // An attempt counts as a failure until it succeeds, so parallel guesses cannot exceed a limit.
  await consumeRateLimit(context, 'loginByEmailAndAddress', clientKey);
  await consumeRateLimit(context, 'loginByEmail', email);
  const [user] = await context.db.select().from(users).where(eq(users.email, email));
  if (!(await verifyPassword(user?.passwordHash, password))) {
    throw new ApiError('invalid_credentials');
  }
  await resetRateLimit(context, 'loginByEmailAndAddress', clientKey);
  await refundRateLimit(context, 'loginByEmail', email);

  const tokens = await createSessionIfUnchanged(context, user);
  return { ...tokens, profile: await getProfile(context, user.id) };
}

/** Lets `email` sign in from `clientAddress` at once, whatever failures were counted. */
export async function resetLoginRateLimits(context, email, clientAddress) {
  await resetRateLimit(context, 'loginByEmailAndAddress', buildClientKey(email, clientAddress));
  await resetRateLimit(context, 'loginByEmail', email);
}
