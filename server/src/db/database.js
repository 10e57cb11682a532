import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { CommandError } from '../cli/runCommand.js';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Returns a Drizzle instance on a pg pool or client, which stays available as `$client`. */
export function createDrizzle(client) {
  return drizzle({ client, casing: 'snake_case' });
}

/** Returns a Drizzle instance on a new connection pool. Close it with `db.$client.end()`. */
export function openDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits `error` on its client, and also on the pool if it was idle. Either
  // event would end the process without a listener. The pool replaces the connection.
  pool.on('connect', client => {
    client.on('error', error => logger.warn({ error }, 'Database connection lost'));
  });
  pool.on('error', () => {});
  return createDrizzle(pool);
}

/** Calls `callback` with a Drizzle instance on one new connection, then closes it. */
export async function runWithConnection(databaseUrl, callback) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection also rejects the running or next query, which reports it to the caller.
  client.on('error', () => {});
  try {
    await client.connect().catch(error => {
      const reason = error.message || error.code;
      throw new CommandError(`Cannot connect to DATABASE_URL: ${reason}`, { cause: error });
    });
    return await callback(createDrizzle(client));
  } finally {
    await client.end();
  }
}

/** Like `runWithConnection`, while that connection holds the advisory lock named `lockName`. */
export function runWithAdvisoryLock(databaseUrl, lockName, callback) {
  return runWithConnection(databaseUrl, async db => {
    await db.execute(sql`select pg_advisory_lock(hashtextextended(${lockName}, 0))`);
    return callback(db);
  });
}
