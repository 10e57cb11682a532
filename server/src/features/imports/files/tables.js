// Opens an import file, checks its format and size, and returns the tables that it may hold.
import { open } from 'node:fs/promises';
import { CommandError } from '../../../cli/runCommand.js';
import { readCsvTables } from './csvTables.js';
import { assertSizeLimit, MAX_CSV_MEGABYTES, MAX_XLSX_MEGABYTES } from './sizeLimits.js';
import { readXlsxTables } from './xlsxTables.js';

/**
 * @typedef {object} Table
 * @property {string} [sheetName]
 * @property {(rowCount: number) => string[][]} getLeadingRows
 * @property {(callback: (row: TableRow) => void) => void} forEachRow
 *
 * @typedef {object} TableRow
 * @property {string[]} cells
 * @property {number} rowNumber The number that a spreadsheet shows, from 1.
 * @property {string} [syntaxError]
 */

const SIGNATURE_LENGTH = 4;
const ZIP_SIGNATURE = '504b0304';
const UNSUPPORTED_FORMATS = [
  { signature: 'd0cf11e0', description: 'a legacy .xls or password-protected workbook' },
  { signature: '25504446', description: 'a PDF document' },
  { signature: '1f8b', description: 'a gzip archive' },
];

async function readSignature(file) {
  const { buffer } = await file.read({ buffer: Buffer.alloc(SIGNATURE_LENGTH), position: 0 });
  return buffer.toString('hex');
}

async function readOpenFile(file) {
  const stats = await file.stat();
  if (!stats.isFile()) {
    throw new CommandError('FILE is not a regular file.');
  }
  if (stats.size === 0) {
    throw new CommandError('FILE is empty.');
  }
  // Exports are often misnamed, such as tab-separated text in a file named .xls.
  const signature = await readSignature(file);
  const format = UNSUPPORTED_FORMATS.find(entry => signature.startsWith(entry.signature));
  if (format) {
    throw new CommandError(`FILE is ${format.description}. Save it as CSV or unprotected XLSX.`);
  }
  if (signature === ZIP_SIGNATURE) {
    assertSizeLimit('XLSX file', stats.size, MAX_XLSX_MEGABYTES);
    return readXlsxTables(await file.readFile());
  }
  assertSizeLimit('CSV file', stats.size, MAX_CSV_MEGABYTES);
  return readCsvTables(await file.readFile());
}

/** @returns {Promise<Table[]>} One table per sheet of an XLSX file, or per CSV delimiter. */
export async function readTables(filePath) {
  const file = await open(filePath).catch(error => {
    throw new CommandError(`Cannot read FILE: ${error.message}`, { cause: error });
  });
  try {
    return await readOpenFile(file);
  } finally {
    await file.close();
  }
}
