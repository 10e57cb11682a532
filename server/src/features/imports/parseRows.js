// Validates each data row and encodes it for PostgreSQL's COPY. Encoded rows take a fraction of
// the memory of row objects.
import { CellError, parseCell } from './cells/cells.js';
import { formatQuantity } from './counts.js';
import { forEachDataRow } from './files/header.js';
import { MAX_LISTED_ERROR_COUNT } from './rowErrors.js';

const CHUNK_ROW_COUNT = 1000;
const PROGRESS_ROW_COUNT = 50_000;

/** In COPY's text format, a backslash makes the next character literal. */
function encodeCopyValue(value) {
  return value === null ? '\\N' : String(value).replace(/[\\\t\n]/g, '\\$&');
}

function getStructureError({ cells, syntaxError }, header) {
  if (!syntaxError && cells.length > header.cells.length) {
    return (
      `The row has ${cells.length} values and the header has ${header.cells.length}. ` +
      'Put quotes around a value that contains the delimiter.'
    );
  }
  return syntaxError;
}

/**
 * Returns `rowCount`, the RowErrors, and `copyChunks`, whose lines hold a row number and one value
 * per column. An invalid cell becomes null, so that the row's other values can still be checked.
 */
export function parseRows({ header, columns, dateParsers, reportProgress }) {
  const cellIndexes = columns.map(column => header.indexByColumnName.get(column.name));
  const result = { rowCount: 0, copyChunks: [], errors: [], errorCount: 0 };
  let chunkText = '';

  function addError(error) {
    result.errorCount += 1;
    if (result.errors.length < MAX_LISTED_ERROR_COUNT) {
      result.errors.push(error);
    }
  }

  function parseValues({ cells, rowNumber }) {
    return columns.map((column, index) => {
      try {
        return parseCell(cells[cellIndexes[index]] ?? '', column, dateParsers);
      } catch (error) {
        if (!(error instanceof CellError)) {
          throw error;
        }
        addError({ rowNumber, columnName: column.name, reason: error.message });
        return null;
      }
    });
  }

  function flushChunk() {
    result.copyChunks.push(Buffer.from(chunkText));
    chunkText = '';
  }

  forEachDataRow(header, row => {
    const structureError = getStructureError(row, header);
    if (structureError) {
      addError({ rowNumber: row.rowNumber, reason: structureError });
    } else {
      chunkText += `${row.rowNumber}\t${parseValues(row).map(encodeCopyValue).join('\t')}\n`;
    }
    result.rowCount += 1;
    if (result.rowCount % CHUNK_ROW_COUNT === 0) {
      flushChunk();
    }
    if (result.rowCount % PROGRESS_ROW_COUNT === 0) {
      reportProgress(`Read ${formatQuantity(result.rowCount, 'row')}`);
    }
  });
  flushChunk();
  return result;
}
