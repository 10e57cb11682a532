// This is the most frequent request. Drizzle spends CPU time on each column, operator and nested
// fragment of a query, so this one is written as a few flat `sql` templates.
import { sql } from 'drizzle-orm';
import { resolveAffiliateScope } from '../../../contract/permissions.js';
import { buildPage, getPageRange } from '../../db/paging.js';
import { parseNameQuery } from './nameQuery.js';

const SSN_LAST4_PATTERN = /^\d{4}$/;

function joinConditions(conditions) {
  return conditions.filter(Boolean).reduce((left, right) => sql`${left} and ${right}`);
}

/** A key has no LIKE wildcards. Text without a letter or digit matches no row. */
function matchPrefix(keyColumn, text) {
  return sql`${keyColumn} like nullif(build_search_key(${text}), '') || '%'`;
}

function buildNameConditions({ firstName, lastName }) {
  if (!lastName) {
    return [matchPrefix(sql`first_name_key`, firstName)];
  }
  const firstNameCondition = firstName && matchPrefix(sql`first_name_key`, firstName);
  return [sql`last_name_key`, sql`final_word_key`].map(keyColumn =>
    joinConditions([matchPrefix(keyColumn, lastName), firstNameCondition]),
  );
}

/** Returns one condition for each way in which `q` can match a member. */
function buildTextConditions(q) {
  return [
    ...parseNameQuery(q).flatMap(buildNameConditions),
    matchPrefix(sql`member_number_key`, q),
    ...(SSN_LAST4_PATTERN.test(q) ? [sql`ssn_last4 = ${q}`] : []),
  ];
}

export function buildFilterCondition(actor, { affiliateId, status, paidThrough, paidBefore }) {
  const scopeId = resolveAffiliateScope(actor, affiliateId);
  return joinConditions([
    scopeId ? sql`affiliate_id = ${scopeId}` : sql`true`,
    status && sql`status = ${status}`,
    paidThrough && sql`paid_through >= ${paidThrough}`,
    paidBefore && sql`paid_through < ${paidBefore}`,
  ]);
}

// Joined by OR, the conditions would make PostgreSQL scan the name index from A to reach
// "Williams". In a UNION, each uses its own index and stops after `rowCount` rows.
function selectMatchingSortKeys(filterCondition, q, rowCount) {
  const branches = buildTextConditions(q).map(
    textCondition => sql`(
      select last_name_key, first_name_key, id from members
      where ${filterCondition} and ${textCondition}
      order by last_name_key, first_name_key, id limit ${rowCount})`,
  );
  return sql.join(branches, sql` union `);
}

/** Returns one page of the members in the actor's scope, ordered by last name, first name and id. */
export async function searchMembers({ db, actor }, { q, page, ...filters }) {
  const { limit, offset } = getPageRange(page);
  const filterCondition = buildFilterCondition(actor, filters);
  const matches = q
    ? sql`(${selectMatchingSortKeys(filterCondition, q, offset + limit)}) as matches`
    : sql`members where ${filterCondition}`;
  // Indexes yield the page's ids, so only the page's own rows are read from the table.
  const { rows } = await db.execute(sql`
    select id, member_number as "memberNumber", first_name as "firstName", last_name as "lastName",
      status, paid_through as "paidThrough", affiliate_id as "affiliateId"
    from members
    where id = any(array(
      select id from ${matches}
      order by last_name_key, first_name_key, id limit ${limit} offset ${offset}))
    order by last_name_key, first_name_key, id`);
  return buildPage(rows, page);
}
