// Reads, writes and restores the fixtures in test/fixtures/storedData.
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { runWithConnection } from '../../src/db/database.js';
import { createTemporaryDirectory } from './temporaryDirectories.js';

const FIXTURE_DIRECTORY = new URL('../fixtures/storedData/', import.meta.url);
const MIGRATION_DIRECTORY = new URL('../../migrations/', import.meta.url);

export async function readFixtures() {
  const fileNames = (await readdir(FIXTURE_DIRECTORY)).filter(name => name.endsWith('.json'));
  return Promise.all(
    fileNames.map(async name =>
      JSON.parse(await readFile(new URL(name, FIXTURE_DIRECTORY), 'utf8')),
    ),
  );
}

/** Names the fixture after the latest migration, and refuses to overwrite one. */
export function writeFixture(fixture) {
  const migrationTag = journal.entries.at(-1).tag;
  const text = JSON.stringify({ migrationTag, ...fixture }, null, 2);
  return writeFile(new URL(`${migrationTag}.json`, FIXTURE_DIRECTORY), text, { flag: 'wx' });
}

/** Resolves to the rows of each table as JSON, without generated columns. */
export function dumpTables(databaseUrl, tableNames) {
  return runWithConnection(databaseUrl, async db => {
    await db.execute(sql`set time zone 'UTC'`);
    const rowsByTable = {};
    for (const tableName of tableNames) {
      const { rows } = await db.execute(sql`
        select to_jsonb(stored) - array(
          select attname::text from pg_attribute
          where attrelid = stored.tableoid and attgenerated <> ''
        ) as columns
        from ${sql.identifier(tableName)} as stored`);
      rowsByTable[tableName] = rows.map(row => row.columns);
    }
    return rowsByTable;
  });
}

async function migrateToTag(db, migrationTag) {
  const directory = await createTemporaryDirectory();
  await cp(MIGRATION_DIRECTORY, directory, { recursive: true });
  const lastIndex = journal.entries.findIndex(entry => entry.tag === migrationTag);
  const entries = journal.entries.slice(0, lastIndex + 1);
  await writeFile(
    path.join(directory, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries }),
  );
  await migrate(db, { migrationsFolder: directory });
}

/** Gives an empty database the schema and the rows that it had when the fixture was recorded. */
export function restoreFixture(databaseUrl, { migrationTag, rowsByTable }) {
  return runWithConnection(databaseUrl, async db => {
    await migrateToTag(db, migrationTag);
    for (const [tableName, rows] of Object.entries(rowsByTable)) {
      const table = sql.identifier(tableName);
      const columns = sql.join(
        Object.keys(rows[0]).map(name => sql.identifier(name)),
        sql`, `,
      );
      await db.execute(sql`
        insert into ${table} (${columns}) overriding system value
        select ${columns} from jsonb_populate_recordset(null::${table}, ${JSON.stringify(rows)})`);
    }
    await db.execute(
      sql`select setval(pg_get_serial_sequence('audit_events', 'id'), max(id)) from audit_events`,
    );
  });
}
