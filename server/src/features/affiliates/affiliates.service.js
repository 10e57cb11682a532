import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';
import { compareByTitleRank } from '../../../contract/affiliates.js';
import { ApiError, createFieldError } from '../../../contract/errors.js';
import { eqIfPresent } from '../../db/filters.js';
import { affiliates, officerPositions } from '../../db/schema/index.js';

export const affiliateSummaryColumns = {
  id: affiliates.id,
  number: affiliates.number,
  name: affiliates.name,
  type: affiliates.type,
};

async function listCurrentPositions({ db, currentDate }, affiliateId) {
  const positions = await db
    .select()
    .from(officerPositions)
    .where(
      and(
        eqIfPresent(officerPositions.affiliateId, affiliateId),
        lte(officerPositions.startDate, currentDate),
        or(isNull(officerPositions.endDate), gt(officerPositions.endDate, currentDate)),
      ),
    )
    .orderBy(officerPositions.title, officerPositions.personName, officerPositions.id);
  return positions.sort(compareByTitleRank);
}

/** Returns every affiliate, or only `affiliateId`, each with its current officers. */
export async function listAffiliates(context, affiliateId) {
  // Affiliates are never deleted, so reading them second covers every position.
  const positions = await listCurrentPositions(context, affiliateId);
  const rows = await context.db
    .select()
    .from(affiliates)
    .where(eqIfPresent(affiliates.id, affiliateId))
    .orderBy(affiliates.type, affiliates.number);
  const affiliateById = new Map(rows.map(row => [row.id, { ...row, officers: [] }]));
  for (const position of positions) {
    affiliateById.get(position.affiliateId).officers.push(position);
  }
  return [...affiliateById.values()];
}

export async function getAffiliate(context, affiliateId) {
  const [affiliate] = await listAffiliates(context, affiliateId);
  if (!affiliate) {
    throw new ApiError('not_found');
  }
  return affiliate;
}

/** Throws a field error if the `affiliateId` of a request body names no affiliate. */
export async function assertAffiliateExists({ db }, affiliateId) {
  if ((await db.$count(affiliates, eq(affiliates.id, affiliateId))) === 0) {
    throw createFieldError('affiliateId', 'affiliate_required');
  }
}
