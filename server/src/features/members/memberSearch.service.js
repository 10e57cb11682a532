import { and, eq, gte, like, lt, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { PAGE_SIZE } from '../../../contract/limits.js';
import { resolveAffiliateScope } from '../../../contract/permissions.js';
import { eqIfPresent } from '../../db/filters.js';
import { fetchPage } from '../../db/paging.js';
import { members } from '../../db/schema/index.js';
import { listMemberSummaries } from './members.service.js';
import { parseNameQuery } from './nameQuery.js';

const SSN_LAST4_PATTERN = /^\d{4}$/;

// Written as SQL because Drizzle does not apply its `casing` option to the ORDER BY of a UNION.
const SORT_ORDER = sql`last_name_key, first_name_key, id`;

/** A key has no LIKE wildcards. Text without a letter or digit matches no row. */
function matchPrefix(keyColumn, text) {
  return like(keyColumn, sql`nullif(build_search_key(${text}), '') || '%'`);
}

function buildNameConditions({ firstName, lastName }) {
  if (!lastName) {
    return [matchPrefix(members.firstNameKey, firstName)];
  }
  const firstNameCondition = firstName ? matchPrefix(members.firstNameKey, firstName) : undefined;
  return [members.lastNameKey, members.finalWordKey].map(keyColumn =>
    and(matchPrefix(keyColumn, lastName), firstNameCondition),
  );
}

/** Returns one condition for each way in which `q` can match a member. */
function buildTextConditions(q) {
  return [
    ...parseNameQuery(q).flatMap(buildNameConditions),
    matchPrefix(members.memberNumberKey, q),
    ...(SSN_LAST4_PATTERN.test(q) ? [eq(members.ssnLast4, q)] : []),
  ];
}

export function buildFilterCondition(actor, { affiliateId, status, paidThrough, paidBefore }) {
  return and(
    eqIfPresent(members.affiliateId, resolveAffiliateScope(actor, affiliateId)),
    eqIfPresent(members.status, status),
    paidThrough && gte(members.paidThrough, paidThrough),
    paidBefore && lt(members.paidThrough, paidBefore),
  );
}

function selectSortKeys(db, condition) {
  const { lastNameKey, firstNameKey, id } = members;
  return db
    .select({ lastNameKey, firstNameKey, id })
    .from(members)
    .where(condition)
    .orderBy(SORT_ORDER);
}

// Joined by OR, the conditions would make PostgreSQL scan the name index from A to reach
// "Williams". In a UNION, each uses its own index and stops at the end of the requested page.
function selectMatchingSortKeys(db, filterCondition, { q, page }) {
  const branches = buildTextConditions(q).map(textCondition =>
    selectSortKeys(db, and(filterCondition, textCondition)).limit(page * PAGE_SIZE + 1),
  );
  return union(...branches).orderBy(SORT_ORDER);
}

/** Returns one page of the members in the actor's scope, ordered by last name, first name and id. */
export async function searchMembers(context, { q, page, ...filters }) {
  const { db, actor } = context;
  const filterCondition = buildFilterCondition(actor, filters);
  const keyQuery = q
    ? selectMatchingSortKeys(db, filterCondition, { q, page })
    : selectSortKeys(db, filterCondition);
  const keyPage = await fetchPage(keyQuery, page);
  const memberIds = keyPage.items.map(key => key.id);
  return { ...keyPage, items: await listMemberSummaries(context, memberIds) };
}
