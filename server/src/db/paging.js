import { PAGE_SIZE } from '../../contract/limits.js';

/** Runs an ordered Drizzle `query` for one page. One extra row tells whether more exist. */
export async function fetchPage(query, page) {
  const rows = await query.limit(PAGE_SIZE + 1).offset((page - 1) * PAGE_SIZE);
  return { items: rows.slice(0, PAGE_SIZE), page, hasMore: rows.length > PAGE_SIZE };
}
