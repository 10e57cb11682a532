import { sql } from 'drizzle-orm';
import { PAGE_SIZE } from '../../contract/limits.js';

/** The range includes one extra row, which tells whether more exist. */
export function getPageRange(page) {
  return { limit: PAGE_SIZE + 1, offset: (page - 1) * PAGE_SIZE };
}

/** `rows` are those in `getPageRange(page)`. */
export function buildPage(rows, page) {
  return { items: rows.slice(0, PAGE_SIZE), page, hasMore: rows.length > PAGE_SIZE };
}

/** Runs an ordered Drizzle `query` for one page. */
export async function fetchPage(query, page) {
  const { limit, offset } = getPageRange(page);
  return buildPage(await query.limit(limit).offset(offset), page);
}

/**
 * Runs `query` for one page of the rows of `table` that match `condition`, sorted by `order`. A
 * subquery finds the page's ids in an index, so no other row is read or joined.
 */
export async function fetchTablePage(db, query, { table, condition, order, page }) {
  const { limit, offset } = getPageRange(page);
  const pageIds = db
    .select({ id: table.id })
    .from(table)
    .where(condition)
    .orderBy(...order)
    .limit(limit)
    .offset(offset);
  // Unlike IN, an array keeps PostgreSQL from turning the subquery into a join.
  const rows = await query.where(sql`${table.id} = any(array(${pageIds}))`).orderBy(...order);
  return buildPage(rows, page);
}
