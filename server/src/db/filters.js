import { eq, sql } from 'drizzle-orm';

/** Returns `column = value`, or no condition if `value` is null or undefined. */
export function eqIfPresent(column, value) {
  return value === undefined || value === null ? undefined : eq(column, value);
}

/** Like `inArray`, with one parameter for all `values`, which is cheaper to build and to plan. */
export function inValues(column, values) {
  return sql`${column} = any(${sql.param(values)})`;
}
