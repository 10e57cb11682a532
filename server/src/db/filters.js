import { eq, sql } from 'drizzle-orm';

/** Returns `column = value`, or no condition if `value` is null or undefined. */
export function eqIfPresent(column, value) {
  return value === undefined || value === null ? undefined : eq(column, value);
}

/** Like `inArray`, with one parameter for all `values`, which is cheaper to build and to plan. */
export function inValues(column, values) {
  return sql`${column} = any(${sql.param(values)})`;
}

/**
 * Like `inArray` with a subquery, except that PostgreSQL cannot turn it into a join: it runs
 * `subquery` first and looks up each result by `column`. Use it for the ids of one page.
 */
export function inSubquery(column, subquery) {
  return sql`${column} = any(array(${subquery}))`;
}
