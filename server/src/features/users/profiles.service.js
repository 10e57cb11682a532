import { eq, sql } from 'drizzle-orm';
import { affiliates, users } from '../../db/schema/index.js';
import { affiliateSummaryColumns } from '../affiliates/affiliates.service.js';

const profileColumns = {
  id: users.id,
  authUid: users.authUid,
  email: users.email,
  fullName: users.fullName,
  role: users.role,
  affiliateId: users.affiliateId,
  affiliate: affiliateSummaryColumns,
  active: users.active,
  status: sql`case
    when not ${users.active} then 'inactive'
    when ${users.passwordHash} is null then 'invited'
    else 'active' end`,
  language: users.language,
  createdAt: users.createdAt,
};

export function selectProfiles(db) {
  return db
    .select(profileColumns)
    .from(users)
    .leftJoin(affiliates, eq(affiliates.id, users.affiliateId));
}

export async function getProfile({ db }, userId) {
  const [profile] = await selectProfiles(db).where(eq(users.id, userId));
  return profile;
}

export async function updateOwnProfile(context, { language }) {
  await context.db.update(users).set({ language }).where(eq(users.id, context.actor.id));
  return getProfile(context, context.actor.id);
}
