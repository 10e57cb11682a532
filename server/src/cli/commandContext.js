import { loadEnvironment, parseConfig } from '../config.js';
import { createContext } from '../context.js';
import { openDatabase } from '../db/database.js';
import { assertDatabaseMigrated } from '../db/migrations.js';
import { createLogger } from '../logger.js';

/** Calls `callback` with a context that has no actor or job queue, then closes its pool. */
export async function runWithCommandContext(callback) {
  const config = parseConfig(loadEnvironment());
  await assertDatabaseMigrated(config.databaseUrl);
  const logger = createLogger();
  const db = openDatabase(config.databaseUrl, logger);
  try {
    return await callback(createContext({ db, config, logger }));
  } finally {
    await db.$client.end();
  }
}
