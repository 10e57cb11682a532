// Creates and drops databases on the PostgreSQL server of a connection URL.
import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { runWithConnection } from '../src/db/database.js';
import { loadDevEnvironment } from './environment.js';

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function executeOnServer(databaseUrl, statement) {
  return runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), db =>
    db.execute(statement),
  );
}

async function createDatabase(databaseUrl, templateName = 'template0') {
  const name = sql.identifier(getDatabaseName(databaseUrl));
  await executeOnServer(
    databaseUrl,
    sql`create database ${name} encoding 'UTF8' template ${sql.identifier(templateName)}`,
  );
}

export async function createDatabaseIfMissing(databaseUrl) {
  const { rowCount } = await executeOnServer(
    databaseUrl,
    sql`select from pg_database where datname = ${getDatabaseName(databaseUrl)}`,
  );
  if (rowCount === 0) {
    await createDatabase(databaseUrl);
  }
}

/** Creates an empty database, or a copy of `templateUrl`, beside DATABASE_URL. Returns its URL. */
export async function createTemporaryDatabase(templateUrl) {
  const databaseName = `tradehall_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(loadDevEnvironment().DATABASE_URL, databaseName);
  await createDatabase(databaseUrl, templateUrl && getDatabaseName(templateUrl));
  return databaseUrl;
}

/** Terminates the current role's connections to one database. */
export async function terminateConnections(databaseUrl) {
  await executeOnServer(
    databaseUrl,
    sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = ${getDatabaseName(databaseUrl)} and usename = current_user`,
  );
}

export async function dropDatabase(databaseUrl) {
  // `with (force)` fails for a role that may not signal an autovacuum worker; a plain drop can.
  await terminateConnections(databaseUrl);
  const name = sql.identifier(getDatabaseName(databaseUrl));
  await executeOnServer(databaseUrl, sql`drop database if exists ${name}`);
}
