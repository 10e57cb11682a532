// The whole part is plain digits, or groups of three with one consistent separator. At most two
// decimals are allowed, so "1,234" is always 1234 dollars and "1,23" is always 1.23 dollars.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1234.5 and 1234,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,234.50
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 234,50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/, // 1.234,50; "1.234" alone is ambiguous
];

/**
 * Converts an unsigned dollar amount, as people type it, to integer cents.
 * Returns null if `text` is not an unambiguous amount, or is too large to represent exactly.
 */
export function parseDollarsToCents(text) {
  const amountText = text.replace(/^\s*(US)?\$|\$(\s?US)?\s*$/, '').trim();
  const match = AMOUNT_PATTERNS.map(pattern => pattern.exec(amountText)).find(Boolean);
  if (!match || !/\d/.test(amountText)) {
    return null;
  }
  const [, dollarDigits, centDigits = ''] = match;
  const cents = Number(dollarDigits.replace(/\D/g, '') + centDigits.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}
