// Parsers of nonempty, normalized cell text. Each returns the value or throws a CellError.
import * as v from 'valibot';
import { parseDollarsToCents } from '../../../../contract/money.js';
import { FIELD_MESSAGES } from '../../../../contract/validation.js';
import { CellError, isPlaceholder } from './cells.js';
import { normalizeKeyword } from './text.js';

const MAX_AMOUNT_CENTS = 10_000_000;
const EXPONENT_PATTERN = /^-?\d(?:[.,](\d{1,14}))?E\+(\d+)$/i;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([,. ])\d{3}(\1\d{3})*$/;
// (46.00), $(46.00), -$46.00, $-46.00 and 46.00-
const NEGATIVE_AMOUNT_PATTERNS = [/^\$? ?\((.+)\) ?\$?$/, /^\$? ?[-−–](.+)$/, /^(.+)[-−–]$/];

/** Rewrites 2.14E+02 as 214, or throws if `text` lacks digits for `minDecimalCount` decimals. */
function expandExponent(text, minDecimalCount) {
  const match = EXPONENT_PATTERN.exec(text);
  if (!match) {
    return text;
  }
  const [, fractionDigits = '', exponent] = match;
  const decimalCount = fractionDigits.length - Number(exponent);
  if (decimalCount < minDecimalCount) {
    throw new CellError(
      'This number lost digits in scientific notation. Format the column as text and export it again.',
    );
  }
  return Number(text.replace(',', '.')).toFixed(decimalCount);
}

export function createSchemaParser(schema) {
  return text => {
    const { success, output, issues } = v.safeParse(schema, text);
    if (!success) {
      throw new CellError(FIELD_MESSAGES[issues[0].message] ?? FIELD_MESSAGES.invalid);
    }
    return output;
  };
}

/** Like `createSchemaParser`, after joining the lines of a wrapped cell. */
export function createLineParser(schema) {
  const parseText = createSchemaParser(schema);
  return text => parseText(text.includes('\n') ? text.replace(/\s+/g, ' ') : text);
}

/** Returns a function that finds text in `values`, ignoring case, spacing and punctuation. */
export function createKeywordMatcher(values) {
  const valueByKeyword = new Map(values.map(value => [normalizeKeyword(value), value]));
  return text => valueByKeyword.get(text) ?? valueByKeyword.get(normalizeKeyword(text));
}

export function createEnumParser(values) {
  const findValue = createKeywordMatcher(values);
  return text => {
    const value = findValue(text);
    if (!value) {
      throw new CellError(`Use one of: ${values.join(', ')}.`);
    }
    return value;
  };
}

/** Removes the number formatting that a spreadsheet adds, as in 2,140,001 or 214.0 or '0042. */
export function parseIdentifier(text) {
  if (/^\d+$/.test(text)) {
    return text;
  }
  if (isPlaceholder(text)) {
    throw new CellError(FIELD_MESSAGES.required);
  }
  const identifier = expandExponent(text, 0)
    .normalize('NFKC')
    .replace(/^'/, '')
    .replace(/^([\d,. ]+)[.,]00?$/, '$1');
  return GROUPED_INTEGER_PATTERN.test(identifier) ? identifier.replace(/\D/g, '') : identifier;
}

export function createIdentifierParser(schema) {
  const parseText = createSchemaParser(schema);
  return text => parseText(parseIdentifier(text));
}

/** Accepts a masked SSN, and restores the leading zeros that a spreadsheet dropped. */
export function parseSsnLast4(text) {
  const digits = parseIdentifier(text.replace(/^[x*•#][x*•# -]*/i, ''));
  if (!/^\d{1,4}$/.test(digits)) {
    throw new CellError('Enter only the last 4 digits of the SSN.');
  }
  return digits.padStart(4, '0');
}

/** Converts a signed dollar amount to integer cents. */
export function parseAmountCents(cellText) {
  const text = expandExponent(cellText.normalize('NFKC'), 2);
  // Excel's accounting format shows zero as a dash.
  if (/^(\$ ?-|- ?\$)$/.test(text)) {
    return 0;
  }
  const negativeMatch = NEGATIVE_AMOUNT_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  const cents = parseDollarsToCents(negativeMatch?.[1] ?? text);
  if (cents === null) {
    throw new CellError(FIELD_MESSAGES.amount_invalid);
  }
  if (cents > MAX_AMOUNT_CENTS) {
    throw new CellError('An amount can’t be more than $100,000.');
  }
  return negativeMatch ? -cents : cents;
}
