import { sql } from 'drizzle-orm';
import { createDrizzle } from './database.js';

/**
 * Calls `callback` with a copy of `context` whose `db` is one connection in a transaction.
 * Audit events and jobs that are written through that context commit or roll back with it.
 */
export async function runInTransaction(context, callback, transactionConfig) {
  const client = await context.db.$client.connect();
  try {
    const db = createDrizzle(client);
    return await db.transaction(() => callback({ ...context, db }), transactionConfig);
  } finally {
    client.release();
  }
}

/** Like `runInTransaction`, for several reads that must see the same committed state. */
export function runInSnapshot(context, callback) {
  return runInTransaction(context, callback, {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}

/** Waits for the advisory lock named `lockName` and holds it until the transaction ends. */
export async function acquireTransactionLock(db, lockName) {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}
