import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { ApiError } from '../../../contract/errors.js';
import { createPreparedQuery } from '../../db/preparedQueries.js';
import { sessions, users } from '../../db/schema/index.js';
import { getProfile } from '../users/profiles.service.js';
import { generateToken, hashToken } from './tokens.js';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const SESSION_LIFETIME_HOURS = 12;

function buildAccessTokenColumns(accessToken) {
  return {
    accessTokenHash: hashToken(accessToken),
    accessTokenExpiresAt: addMinutes(new Date(), ACCESS_TOKEN_LIFETIME_MINUTES),
  };
}

export async function createSession({ db }, userId) {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await db.insert(sessions).values({
    userId,
    refreshTokenHash: hashToken(refreshToken),
    expiresAt: addHours(new Date(), SESSION_LIFETIME_HOURS),
    ...buildAccessTokenColumns(accessToken),
  });
  return { accessToken, refreshToken };
}

/** Issues a new access token. The refresh token stays valid, so a lost response is harmless. */
export async function refreshSession(context, refreshToken) {
  const { db } = context;
  const [session] = await db
    .select({
      id: sessions.id,
      userId: users.id,
      isUserActive: users.active,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.refreshTokenHash, hashToken(refreshToken)));
  if (session && !session.isUserActive) {
    throw new ApiError('inactive');
  }
  if (!session || session.expiresAt <= new Date()) {
    throw new ApiError('unauthenticated');
  }
  const accessToken = generateToken();
  await db
    .update(sessions)
    .set(buildAccessTokenColumns(accessToken))
    .where(eq(sessions.id, session.id));
  return { accessToken, refreshToken, profile: await getProfile(context, session.userId) };
}

export async function deleteSession({ db }, refreshToken) {
  await db.delete(sessions).where(eq(sessions.refreshTokenHash, hashToken(refreshToken)));
}

/** Ends every session of `userId`, except `keptSessionId` if it is given. */
export async function deleteUserSessions({ db }, userId, keptSessionId) {
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), keptSessionId && ne(sessions.id, keptSessionId)));
}

const findActors = createPreparedQuery('find_actors', db => {
  const { id, email, fullName, role, affiliateId, language } = users;
  return db
    .select({ id, email, fullName, role, affiliateId, language, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.accessTokenHash, sql.placeholder('accessTokenHash')),
        gt(sessions.accessTokenExpiresAt, sql.placeholder('now')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        eq(users.active, true),
      ),
    );
});

/** Returns the active user who holds `accessToken`, or throws `unauthenticated`. */
export async function authenticateAccessToken({ db }, accessToken) {
  const [actor] = await findActors(db, {
    accessTokenHash: hashToken(accessToken),
    now: new Date(),
  });
  if (!actor) {
    throw new ApiError('unauthenticated');
  }
  return actor;
}
