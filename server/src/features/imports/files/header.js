// Finds the table and the row that hold the column names of an import kind.
import { CommandError } from '../../../cli/runCommand.js';
import { normalizeKeyword, normalizeText } from '../cells/text.js';

const MAX_HEADER_ROW_NUMBER = 50;

/** Masks long digit sequences, which could be an SSN, and escapes control characters. */
function quoteName(name) {
  return JSON.stringify(normalizeText(name).replace(/\d(\D{0,3}\d){6,}/g, '[digits]'));
}

function matchHeaderRow(cells, columns) {
  const keywords = cells.map(normalizeKeyword);
  const indexByColumnName = new Map();
  const missingNames = [];
  const repeatedNames = [];
  for (const { name, isOptional } of columns) {
    const keyword = normalizeKeyword(name);
    const index = keywords.indexOf(keyword);
    if (index !== -1) {
      indexByColumnName.set(name, index);
    } else if (!isOptional) {
      missingNames.push(name);
    }
    if (index !== keywords.lastIndexOf(keyword)) {
      repeatedNames.push(name);
    }
  }
  return { indexByColumnName, missingNames, repeatedNames };
}

function createMissingHeaderError(candidates, columns) {
  const [closest] = candidates.toSorted((a, b) => a.missingNames.length - b.missingNames.length);
  const requiredNames = columns.filter(column => !column.isOptional).map(column => column.name);
  if (closest && closest.missingNames.length < requiredNames.length) {
    return new CommandError(
      `Row ${closest.rowNumber}: The header lacks required columns: ` +
        `${closest.missingNames.join(', ')}.`,
    );
  }
  return new CommandError(
    `FILE is not CSV or XLSX, or has no header in its first ${MAX_HEADER_ROW_NUMBER} rows. ` +
      `Required columns: ${requiredNames.join(', ')}.`,
  );
}

/** Returns the first row that names every required column, with its `table`. */
export function findHeader(tables, columns) {
  const candidates = tables.flatMap(table =>
    table.getLeadingRows(MAX_HEADER_ROW_NUMBER).map((cells, index) => ({
      table,
      cells,
      rowNumber: index + 1,
      ...matchHeaderRow(cells, columns),
    })),
  );
  const headers = candidates.filter(candidate => candidate.missingNames.length === 0);
  if (headers.length === 0) {
    throw createMissingHeaderError(candidates, columns);
  }
  const sheetNames = [...new Set(headers.map(({ table }) => table.sheetName))];
  if (sheetNames.length > 1) {
    throw new CommandError(
      `Sheets ${sheetNames.map(quoteName).join(', ')} each have the required columns. ` +
        'Save each sheet as its own file.',
    );
  }
  const [header] = headers;
  if (header.repeatedNames.length > 0) {
    throw new CommandError(
      `Row ${header.rowNumber}: The header repeats columns: ${header.repeatedNames.join(', ')}.`,
    );
  }
  return header;
}

/** Calls `callback` with each row below `header` that has any text. */
export function forEachDataRow(header, callback) {
  header.table.forEachRow(row => {
    if (row.rowNumber > header.rowNumber && row.cells.some(cell => cell.trim())) {
      callback(row);
    }
  });
}

/** Describes each column that is not imported and has a name or any value. */
export function listIgnoredColumns(header) {
  const usedIndexes = new Set(header.indexByColumnName.values());
  const unusedIndexes = [...header.cells.keys()].filter(index => !usedIndexes.has(index));
  const namedIndexes = unusedIndexes.filter(index => header.cells[index].trim());
  const unnamedIndexes = unusedIndexes.filter(index => !header.cells[index].trim());
  const descriptions = new Set(namedIndexes.map(index => quoteName(header.cells[index])));
  if (unnamedIndexes.length > 0) {
    forEachDataRow(header, ({ cells }) => {
      unnamedIndexes
        .filter(index => cells[index]?.trim())
        .forEach(index => descriptions.add(`unnamed column ${index + 1}`));
    });
  }
  return [...descriptions];
}
