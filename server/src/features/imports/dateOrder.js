// Decides from a file's own dates whether 9/1/2026 is in September or January.
import { CellError } from './cells/cells.js';
import { getImpliedDateOrder } from './cells/dates.js';
import { forEachDataRow } from './files/header.js';

const DATE_ORDER_HINT = 'Pass --date-order mdy or --date-order dmy.';

function findFirstRowNumberByOrder(header, columns) {
  const dateIndexes = columns
    .filter(column => column.sqlType === 'date')
    .map(column => header.indexByColumnName.get(column.name));
  const rowNumberByOrder = {};
  forEachDataRow(header, ({ cells, rowNumber }) => {
    for (const index of dateIndexes) {
      const dateOrder = getImpliedDateOrder(cells[index]?.trim() ?? '');
      if (dateOrder) {
        rowNumberByOrder[dateOrder] ??= rowNumber;
      }
    }
  });
  return rowNumberByOrder;
}

/** Returns a function that scans the file on its first call, and returns the order or throws. */
export function createDateOrderDetector(header, columns) {
  let rowNumberByOrder;
  return () => {
    rowNumberByOrder ??= findFirstRowNumberByOrder(header, columns);
    const { mdy, dmy } = rowNumberByOrder;
    if (mdy && dmy) {
      throw new CellError(
        `Row ${mdy} has the month first and row ${dmy} has the day first. ${DATE_ORDER_HINT}`,
      );
    }
    if (!mdy && !dmy) {
      throw new CellError(
        `No date in the file shows whether the day or the month comes first. ${DATE_ORDER_HINT}`,
      );
    }
    return mdy ? 'mdy' : 'dmy';
  };
}
