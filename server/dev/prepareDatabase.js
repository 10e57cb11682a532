import { createContext } from '../src/context.js';
import { runWithConnection } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { affiliates, pctRates, users } from '../src/db/schema/index.js';
import { createDatabaseIfMissing } from './databases.js';
import { seedDatabase } from './seed/seedDatabase.js';

// Every other record refers to a row in one of these tables.
const ROOT_TABLES = [affiliates, users, pctRates];

async function isDatabaseEmpty(db) {
  for (const table of ROOT_TABLES) {
    if ((await db.$count(table)) > 0) {
      return false;
    }
  }
  return true;
}

/** Creates the database if it is missing, migrates it, and seeds it if it is empty. */
export async function prepareDatabase({ config, logger }) {
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);
  await runWithConnection(config.databaseUrl, async db => {
    if (await isDatabaseEmpty(db)) {
      logger.info('Seeding the empty database');
      await seedDatabase(createContext({ db, config, logger }));
    }
  });
}
