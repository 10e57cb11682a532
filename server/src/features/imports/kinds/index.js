import { affiliatesKind } from './affiliates.js';
import { duesKind } from './dues.js';
import { membersKind } from './members.js';
import { officersKind } from './officers.js';

/**
 * @typedef {object} ImportKind
 * @property {import('drizzle-orm').Table} table
 * @property {ImportColumn[]} columns
 * @property {(fileColumnNames: Set<string>, currentDate: string) => ImportPlan} createPlan
 * @property {(context) => Promise<void>} [prepareTables] Runs before the checks.
 * @property {(context) => Promise<{ rowNumber, reason }[]>} [removeSkippedRows]
 * @property {(context) => Promise<void>} [recordChanges] Runs after the write.
 *
 * @typedef {object} ImportColumn A column of the file, and of the table `import_rows`.
 * @property {string} name
 * @property {string} sqlType
 * @property {(text: string, dateParsers) => string | number} parse
 * @property {boolean} [isOptional]
 * @property {string} [defaultValue] The value of an empty optional cell, in place of null.
 * @property {boolean} [allowsNineDigits] Other columns reject 9 bare digits as a full SSN.
 *
 * @typedef {object} ImportPlan SQL fragments, in which `source` is a row of `import_rows`.
 * @property {RowCheck[]} checks
 * @property {SQL} joins Left-joins the record that has the row's key, as `stored`.
 * @property {Record<string, SQL>} values The new value of each imported column of `table`.
 *
 * @typedef {object} RowCheck
 * @property {string} columnName
 * @property {SQL} query Selects the row number and the reason of each invalid row.
 *
 * @typedef {import('drizzle-orm').SQL} SQL
 */

/** In the order in which an empty database needs them. */
export const IMPORT_KIND_BY_NAME = new Map([
  ['affiliates', affiliatesKind],
  ['officers', officersKind],
  ['members', membersKind],
  ['dues', duesKind],
]);
