const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const NORMALIZED_TEXT_PATTERN = /^[!-~]+( [!-~]+)*$/;

/** Composes accents, removes invisible characters, and collapses and trims spaces. */
export function normalizeText(text) {
  if (NORMALIZED_TEXT_PATTERN.test(text)) {
    return text;
  }
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

/** Keeps only lowercase letters and digits, so that "District Council" equals "district_council". */
export function normalizeKeyword(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}
