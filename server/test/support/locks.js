// Suspends requests at a known query, so that a test of concurrency needs no timer.
import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import { runInTransaction } from '../../src/db/transactions.js';
import { testServer } from './testServer.js';

/** Calls `callback` with a transaction that blocks every other query on `table` until it commits. */
export function runWithTableLock(table, callback) {
  return runInTransaction(testServer, async ({ db }) => {
    await db.execute(sql`lock table ${table}`);
    await callback(db);
  });
}

async function countBlockedQueries() {
  const { rowCount } = await testServer.db.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

export function waitForBlockedQueries(queryCount) {
  return vi.waitUntil(async () => (await countBlockedQueries()) >= queryCount, { timeout: 30_000 });
}
