import { CommandError } from '../../cli/runCommand.js';
import { formatQuantity } from './counts.js';

export const MAX_LISTED_ERROR_COUNT = 100;

/**
 * @typedef {object} RowErrors The result of one validation step.
 * @property {{ rowNumber: number, columnName?: string, reason: string }[]} errors The first ones.
 * @property {number} errorCount The total.
 */

function formatRowError({ rowNumber, columnName, reason }) {
  return `Row ${rowNumber}${columnName ? `, column ${columnName}` : ''}: ${reason}`;
}

/**
 * Throws a CommandError that lists the first errors of all steps in row order, if there are any.
 * @param {RowErrors[]} stepResults
 */
export function assertNoRowErrors(stepResults) {
  const errorCount = stepResults.reduce((sum, result) => sum + result.errorCount, 0);
  if (errorCount === 0) {
    return;
  }
  const lines = stepResults
    .flatMap(result => result.errors)
    .sort((a, b) => a.rowNumber - b.rowNumber)
    .slice(0, MAX_LISTED_ERROR_COUNT)
    .map(formatRowError);
  const total = formatQuantity(errorCount, 'error');
  const truncationNote = errorCount > lines.length ? ` (the first ${lines.length} are listed)` : '';
  throw new CommandError([...lines, `${total}${truncationNote}. Nothing was written.`].join('\n'));
}
