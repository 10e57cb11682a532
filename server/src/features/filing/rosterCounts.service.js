import { and, count, eq, inArray } from 'drizzle-orm';
import { PCT_CATEGORIES } from '../../../contract/enums.js';
import { resolveAffiliateId } from '../../../contract/permissions.js';
import { members } from '../../db/schema/index.js';
import { assertAffiliateExists } from '../affiliates/affiliates.service.js';

const COUNTED_MEMBER_STATUSES = ['active', 'retired'];

/** Returns one count for each PCT category, zeros included. */
export async function listRosterCounts(context, requestedAffiliateId) {
  const affiliateId = resolveAffiliateId(context.actor, requestedAffiliateId);
  await assertAffiliateExists(context, affiliateId);
  const rows = await context.db
    .select({ category: members.pctCategory, memberCount: count() })
    .from(members)
    .where(
      and(eq(members.affiliateId, affiliateId), inArray(members.status, COUNTED_MEMBER_STATUSES)),
    )
    .groupBy(members.pctCategory);
  return PCT_CATEGORIES.map(
    category => rows.find(row => row.category === category) ?? { category, memberCount: 0 },
  );
}
