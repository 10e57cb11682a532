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
