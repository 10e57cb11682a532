// Loads parsed rows into the temporary table `import_rows`, and checks the rules that span rows.
import { pipeline } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import { from as copyFrom } from 'pg-copy-streams';
import { MAX_LISTED_ERROR_COUNT } from './rowErrors.js';

export async function stageRows({ db }, columns, copyChunks) {
  const definitions = columns.map(
    ({ name, sqlType }) => sql`${sql.identifier(name)} ${sql.raw(sqlType)}`,
  );
  await db.execute(sql`
    create temporary table import_rows (row_number integer, ${sql.join(definitions, sql`, `)})
    on commit drop`);
  await pipeline(copyChunks, db.$client.query(copyFrom('copy import_rows from stdin')));
  // Autovacuum does not analyze temporary tables.
  await db.execute(sql`analyze import_rows`);
}

/** @param {import('./kinds/index.js').RowCheck} check */
async function runCheck(db, { columnName, query }) {
  const { rows } = await db.execute(sql`
    select row_number, reason, count(*) over ()::integer as error_count
    from (${query}) invalid_rows (row_number, reason)
    order by row_number
    limit ${MAX_LISTED_ERROR_COUNT}`);
  return {
    errors: rows.map(row => ({ rowNumber: row.row_number, columnName, reason: row.reason })),
    errorCount: rows[0]?.error_count ?? 0,
  };
}

/** @returns {Promise<import('./rowErrors.js').RowErrors[]>} One result per check. */
export async function checkStagedRows({ db }, checks) {
  const results = [];
  for (const check of checks) {
    results.push(await runCheck(db, check));
  }
  return results;
}
