import { eq } from 'drizzle-orm';

/** Returns `column = value`, or no condition if `value` is null or undefined. */
export function eqIfPresent(column, value) {
  return value === undefined || value === null ? undefined : eq(column, value);
}
