import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { CommandError } from '../cli/runCommand.js';
import { runWithAdvisoryLock, runWithConnection } from './database.js';

const migrationConfig = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

export function migrateDatabase(databaseUrl) {
  // Concurrent migrators would apply the same migration.
  return runWithAdvisoryLock(databaseUrl, 'migrations', db => migrate(db, migrationConfig));
}

async function countAppliedMigrations(db) {
  const tableResult = await db.execute(
    sql`select from pg_tables where schemaname = 'drizzle' and tablename = '__drizzle_migrations'`,
  );
  if (tableResult.rowCount === 0) {
    return 0;
  }
  const migrationsResult = await db.execute(sql`select from drizzle.__drizzle_migrations`);
  return migrationsResult.rowCount;
}

/** Throws a CommandError if the database is unreachable or has pending migrations. */
export async function assertDatabaseMigrated(databaseUrl) {
  const appliedCount = await runWithConnection(databaseUrl, countAppliedMigrations);
  if (appliedCount < readMigrationFiles(migrationConfig).length) {
    throw new CommandError('DATABASE_URL has pending migrations: run `npm run db:migrate`');
  }
}
