// The single-use link that sets a password. A user has at most one, and a new one replaces it.
import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import { passwordTokens, users } from '../../db/schema/index.js';
import { generateToken, hashToken } from '../auth/tokens.js';

const LIFETIME_HOURS_BY_PURPOSE = { invite: 7 * 24, reset: 1 };

/** A user who has never set a password gets an invite, whoever asks for the link. */
export function getLinkPurpose(profile) {
  return profile.status === 'invited' ? 'invite' : 'reset';
}

/** Replaces the link of `userId` with one that has no token yet, and returns its id. */
export async function createPendingLink({ db }, userId) {
  const columns = { id: randomUUID(), tokenHash: null, expiresAt: null };
  await db
    .insert(passwordTokens)
    .values({ userId, ...columns })
    .onConflictDoUpdate({ target: passwordTokens.userId, set: columns });
  return columns.id;
}

/** Gives a link a new token and returns its URL, or null if the link was replaced or deleted. */
export async function activateLink({ db, config }, linkId, purpose) {
  const token = generateToken();
  const expiresAt = addHours(new Date(), LIFETIME_HOURS_BY_PURPOSE[purpose]);
  const { rowCount } = await db
    .update(passwordTokens)
    .set({ tokenHash: hashToken(token), expiresAt })
    .where(eq(passwordTokens.id, linkId));
  return rowCount === 0 ? null : `${config.publicUrl}/set-password?token=${token}`;
}

/** Returns `{ user, isUsable }`. `user` is undefined for an unknown token. */
export async function findLink({ db }, token) {
  const [link] = await db
    .select({ user: users, expiresAt: passwordTokens.expiresAt })
    .from(passwordTokens)
    .innerJoin(users, eq(users.id, passwordTokens.userId))
    .where(eq(passwordTokens.tokenHash, hashToken(token)));
  return { user: link?.user, isUsable: Boolean(link?.user.active && link.expiresAt > new Date()) };
}

/** Deletes the link of `token`. Returns false if another request has deleted or replaced it. */
export async function consumeLink({ db }, token) {
  const { rowCount } = await db
    .delete(passwordTokens)
    .where(eq(passwordTokens.tokenHash, hashToken(token)));
  return rowCount === 1;
}

export async function deleteUserLink({ db }, userId) {
  await db.delete(passwordTokens).where(eq(passwordTokens.userId, userId));
}
