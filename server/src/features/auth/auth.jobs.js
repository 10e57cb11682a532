import { lte } from 'drizzle-orm';
import { passwordTokens, rateLimits, sessions } from '../../db/schema/index.js';

export async function deleteExpiredAuthRows({ db }) {
  const now = new Date();
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
  await db.delete(passwordTokens).where(lte(passwordTokens.expiresAt, now));
  await db.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}

export const authJobs = [
  { name: 'delete-expired-auth-rows', cron: '30 * * * *', handler: deleteExpiredAuthRows },
];
