// This is the most frequent request, and `sql` templates cost less CPU time than the query builder.
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { resolveAffiliateScope } from '../../../contract/permissions.js';
import { eqIfPresent, inSubquery } from '../../db/filters.js';
import { buildPage, getPageRange } from '../../db/paging.js';
import { members } from '../../db/schema/index.js';
import { parseNameQuery } from './nameQuery.js';

const SSN_LAST4_PATTERN = /^\d{4}$/;
const SORT_KEYS = sql`last_name_key, first_name_key, id`;

/** A key has no LIKE wildcards. Text without a letter or digit matches no row. */
function matchPrefix(keyColumn, text) {
  return sql`${keyColumn} like nullif(build_search_key(${text}), '') || '%'`;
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

// Joined by OR, the conditions would make PostgreSQL scan the name index from A to reach
// "Williams". In a UNION, each uses its own index and stops after `rowCount` rows.
function selectMatchingSortKeys(filterCondition, q, rowCount) {
  const branches = buildTextConditions(q).map(
    textCondition => sql`(
      select ${SORT_KEYS} from members where ${and(filterCondition, textCondition)}
      order by ${SORT_KEYS} limit ${rowCount})`,
  );
  return sql.join(branches, sql` union `);
}

/** Returns one page of the members in the actor's scope, ordered by last name, first name and id. */
export async function searchMembers({ db, actor }, { q, page, ...filters }) {
  const { limit, offset } = getPageRange(page);
  const filterCondition = buildFilterCondition(actor, filters);
  // A search without `q` always has a filter; see isMemberSearchComplete.
  const matches = q
    ? sql`(${selectMatchingSortKeys(filterCondition, q, offset + limit)}) as matches`
    : sql`members where ${filterCondition}`;
  const pageIds = sql`select id from ${matches} order by ${SORT_KEYS} limit ${limit} offset ${offset}`;
  const { rows } = await db.execute(sql`
    select id, member_number as "memberNumber", first_name as "firstName", last_name as "lastName",
      status, paid_through as "paidThrough", affiliate_id as "affiliateId"
    from members where ${inSubquery(members.id, pageIds)} order by ${SORT_KEYS}`);
  return buildPage(rows, page);
}
