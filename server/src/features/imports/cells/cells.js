// Rules that apply to a cell of any column.
import { FIELD_MESSAGES } from '../../../../contract/validation.js';
import { isGarbled, normalizeText } from './text.js';

/** The reason that a cell is invalid. It never quotes the cell, which could hold an SSN. */
export class CellError extends Error {}

// Exports write ="0042" to keep leading zeros. A CSV parser keeps quotes that follow a space.
const QUOTED_VALUE_PATTERN = /^(?:=| +)"([^"]*)" *$/;
const PLACEHOLDER_PATTERN = /^(n\/?a|nan|none|null|\\N|[-–—]+)$/i;
const SPREADSHEET_ERROR_PATTERN = /^#(#+|N\/A|[A-Z/0]+[!?])$/;
const FORMATTED_SSN_PATTERN = /(?<!\d)\d{3}[-–. ]\d{2}[-–. ]\d{4}(?!\d)/;
const UNFORMATTED_SSN_PATTERN = /^\d{9}$/;

export function isPlaceholder(text) {
  return PLACEHOLDER_PATTERN.test(text);
}

function hasFullSsn(text, column) {
  return (
    FORMATTED_SSN_PATTERN.test(text) ||
    (!column.allowsNineDigits && UNFORMATTED_SSN_PATTERN.test(text))
  );
}

/** Returns the value of `cell` in `column`, or throws a CellError. */
export function parseCell(cell, column, dateParsers) {
  const text = normalizeText(QUOTED_VALUE_PATTERN.exec(cell)?.[1] ?? cell);
  // Null and Nan are also names, so a placeholder counts as empty only in an optional column.
  if (column.isOptional && (text === '' || isPlaceholder(text))) {
    return column.defaultValue ?? null;
  }
  if (text === '') {
    throw new CellError(FIELD_MESSAGES.required);
  }
  if (hasFullSsn(text, column)) {
    throw new CellError('This looks like a full SSN. Only ssn_last4 is stored: 4 digits.');
  }
  if (SPREADSHEET_ERROR_PATTERN.test(text)) {
    throw new CellError(
      'This is a spreadsheet error code or a formula with no result. Correct or recalculate it.',
    );
  }
  if (isGarbled(cell)) {
    throw new CellError(
      'A character could not be decoded. Save the whole file as CSV UTF-8 or XLSX, or retype it.',
    );
  }
  return column.parse(text, dateParsers);
}
