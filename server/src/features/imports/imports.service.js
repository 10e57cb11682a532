import { sql } from 'drizzle-orm';
import { acquireTransactionLock, runInTransaction } from '../../db/transactions.js';
import { createDateParsers } from './cells/dates.js';
import { applyChanges, computeChanges } from './changes.service.js';
import { formatQuantity } from './counts.js';
import { createDateOrderDetector } from './dateOrder.js';
import { findHeader, listIgnoredColumns } from './files/header.js';
import { readTables } from './files/tables.js';
import { parseRows } from './parseRows.js';
import { assertNoRowErrors } from './rowErrors.js';
import { checkStagedRows, stageRows } from './staging.service.js';

const MIN_VACUUM_CHANGE_COUNT = 1000;

async function parseFile({ currentDate }, { kind, filePath, dateOrder, reportProgress }) {
  const { columns } = kind;
  const header = findHeader(await readTables(filePath), columns);
  const ignoredColumns = listIgnoredColumns(header);
  if (ignoredColumns.length > 0) {
    reportProgress(`Ignored columns: ${ignoredColumns.join(', ')}`);
  }
  const detectDateOrder = createDateOrderDetector(header, columns);
  const dateParsers = createDateParsers(currentDate, () => dateOrder ?? detectDateOrder());
  return {
    fileColumnNames: new Set(header.indexByColumnName.keys()),
    ...parseRows({ header, columns, dateParsers, reportProgress }),
  };
}

async function mergeRows(context, { kind, isDryRun, reportProgress }, parsedFile) {
  const { rowCount, copyChunks, fileColumnNames } = parsedFile;
  const plan = kind.createPlan(fileColumnNames, context.currentDate);

  reportProgress('Acquiring the import lock');
  await acquireTransactionLock(context.db, 'import');
  // With the default of 4 MB, the joins and sorts of a large file spill to disk.
  await context.db.execute(sql`set local work_mem = '64MB'`);

  reportProgress(`Checking ${formatQuantity(rowCount, 'row')}`);
  await stageRows(context, kind.columns, copyChunks);
  await kind.prepareTables?.(context);
  assertNoRowErrors([parsedFile, ...(await checkStagedRows(context, plan.checks))]);
  const skippedRows = (await kind.removeSkippedRows?.(context)) ?? [];
  const { insertedCount, updatedCount } = await computeChanges(context, plan);
  const changeCount = insertedCount + updatedCount;

  if (!isDryRun && changeCount > 0) {
    reportProgress(`Writing ${formatQuantity(changeCount, 'row')}`);
    await applyChanges(context, kind.table, plan);
    await kind.recordChanges?.(context);
  }
  const unchangedCount = rowCount - changeCount - skippedRows.length;
  return { insertedCount, updatedCount, unchangedCount, skippedRows };
}

/**
 * Upserts the rows of a CSV or XLSX file in one transaction, and returns the counts and the skipped
 * rows. Throws a CommandError, having written nothing, if the file or any row is invalid.
 * @param {object} options
 * @param {import('./kinds/index.js').ImportKind} options.kind
 * @param {string} options.filePath
 * @param {boolean} [options.isDryRun]
 * @param {'mdy' | 'dmy'} [options.dateOrder]
 * @param {(message: string) => void} options.reportProgress
 */
export async function importFile(context, options) {
  const { kind, filePath, isDryRun, reportProgress } = options;
  reportProgress(`Reading ${filePath}`);
  const parsedFile = await parseFile(context, options);
  const result = await runInTransaction(context, transactionContext =>
    mergeRows(transactionContext, options, parsedFile),
  );
  // Member search relies on current statistics and on index-only scans, which need a vacuum.
  if (!isDryRun && result.insertedCount + result.updatedCount >= MIN_VACUUM_CHANGE_COUNT) {
    reportProgress('Committed. Running VACUUM ANALYZE');
    await context.db.execute(sql`vacuum (analyze) ${kind.table}`);
  }
  return result;
}
