import { and, eq, gt, inArray, isNull, lte, or } from 'drizzle-orm';
import { compareByTitleRank } from '../../../contract/affiliates.js';
import { ApiError, createFieldError } from '../../../contract/errors.js';
import { affiliates, officerPositions } from '../../db/schema/index.js';

export const affiliateSummaryColumns = {
  id: affiliates.id,
  number: affiliates.number,
  name: affiliates.name,
  type: affiliates.type,
};

const affiliateOrder = [affiliates.type, affiliates.number];

async function listCurrentPositions({ db, currentDate }, affiliateIds) {
  const positions = await db
    .select()
    .from(officerPositions)
    .where(
      and(
        inArray(officerPositions.affiliateId, affiliateIds),
        lte(officerPositions.startDate, currentDate),
        or(isNull(officerPositions.endDate), gt(officerPositions.endDate, currentDate)),
      ),
    )
    .orderBy(officerPositions.title, officerPositions.personName, officerPositions.id);
  return positions.sort(compareByTitleRank);
}

export async function listAffiliateIds({ db }) {
  const rows = await db
    .select({ id: affiliates.id })
    .from(affiliates)
    .orderBy(...affiliateOrder);
  return rows.map(row => row.id);
}

/** Returns the affiliates of `affiliateIds`, each with its current officers. */
export async function listAffiliates(context, affiliateIds) {
  const positions = await listCurrentPositions(context, affiliateIds);
  const rows = await context.db
    .select()
    .from(affiliates)
    .where(inArray(affiliates.id, affiliateIds))
    .orderBy(...affiliateOrder);
  const affiliateById = new Map(rows.map(row => [row.id, { ...row, officers: [] }]));
  for (const position of positions) {
    affiliateById.get(position.affiliateId).officers.push(position);
  }
  return [...affiliateById.values()];
}

export async function getAffiliate(context, affiliateId) {
  const [affiliate] = await listAffiliates(context, [affiliateId]);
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
