import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { assertDatabaseMigrated, migrateDatabase } from '../../src/db/migrations.js';
import { createEmptyDatabase } from '../support/temporaryServers.js';

const COMMAND_PATH = fileURLToPath(new URL('../../src/cli/migrate.js', import.meta.url));

test('5 concurrent migrators all succeed on an empty database', async () => {
  const databaseUrl = await createEmptyDatabase();

  await Promise.all(Array.from({ length: 5 }, () => migrateDatabase(databaseUrl)));

  await expect(assertDatabaseMigrated(databaseUrl)).resolves.toBeUndefined();
});

test('db:migrate needs no setting other than DATABASE_URL', async () => {
  const databaseUrl = await createEmptyDatabase();

  await promisify(execFile)(process.execPath, [COMMAND_PATH], {
    env: { ...process.env, DATABASE_URL: databaseUrl, PUBLIC_URL: '', SMTP_URL: '', MAIL_FROM: '' },
  });

  await expect(assertDatabaseMigrated(databaseUrl)).resolves.toBeUndefined();
});
