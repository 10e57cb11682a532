import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { CommandError } from '../../../cli/runCommand.js';
import { assertSizeLimit, MAX_UNPACKED_XLSX_MEGABYTES } from './sizeLimits.js';

const EXCEL_PRECISION = 15;
const ERROR_CELL_PATTERN = /(<(?:\w+:)?c [^<>]*\bt=)"e"/g;
// A cell with a formula and no value. An empty value of type `str` is a result: the empty string.
const UNCALCULATED_CELL_PATTERN =
  /<((?:\w+:)?)c (?![^<>]*\bt="str")[^<>]*?\b(r="\w+")[^<>]*><\1f\b[^<>]*>(?:[^<>]*<\/\1f>)?(?:<\1v ?\/>|<\1v><\/\1v>)?<\/\1c>/g;

/** Sums the sizes in the archive's directory, without inflating any entry. */
async function getUnpackedByteCount(buffer) {
  let byteCount = 0;
  unzipSync(buffer, {
    filter(entry) {
      byteCount += entry.originalSize;
      return false;
    },
  });
  return byteCount;
}

/**
 * read-excel-file reads a formula that has an error or no saved result as an empty cell, which
 * would clear a stored value. As text such as #N/A, the cell gets a row error, as in a CSV file.
 */
function convertFailedFormulasToText(sheetXml) {
  return sheetXml
    .replace(UNCALCULATED_CELL_PATTERN, '<$1c $2 t="str"><$1v>#N/A</$1v></$1c>')
    .replace(ERROR_CELL_PATTERN, '$1"str"');
}

async function readSheets(buffer) {
  const entries = unzipSync(buffer);
  for (const name of Object.keys(entries).filter(key => key.startsWith('xl/worksheets/'))) {
    const xml = Buffer.from(entries[name]).toString();
    entries[name] = Buffer.from(convertFailedFormulasToText(xml));
  }
  return readExcelFile(Buffer.from(zipSync(entries, { level: 0 })));
}

/** Returns `number` as Excel shows it: without binary rounding error, or with an exponent. */
function formatNumber(number) {
  const text = number.toPrecision(EXCEL_PRECISION);
  return text.includes('e') ? text : String(Number(text));
}

function formatCell(value) {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? '#NUM!';
  }
  return typeof value === 'number' ? formatNumber(value) : String(value ?? '');
}

function throwUnreadableError(error) {
  throw new CommandError(
    'FILE is damaged, or is an archive other than an XLSX workbook. Save it as CSV or XLSX.',
    { cause: error },
  );
}

/** Returns one table per sheet, with each cell as the text that a CSV file would hold. */
export async function readXlsxTables(buffer) {
  const unpackedByteCount = await getUnpackedByteCount(buffer).catch(throwUnreadableError);
  assertSizeLimit('unpacked XLSX file', unpackedByteCount, MAX_UNPACKED_XLSX_MEGABYTES);
  const sheets = await readSheets(buffer).catch(throwUnreadableError);
  return sheets.map(({ sheet, data: rows }) => ({
    sheetName: sheet,
    getLeadingRows: rowCount => rows.slice(0, rowCount).map(row => row.map(formatCell)),
    forEachRow(callback) {
      rows.forEach((row, index) => callback({ cells: row.map(formatCell), rowNumber: index + 1 }));
    },
  }));
}
