const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const NORMALIZED_TEXT_PATTERN = /^[!-~]+( [!-~]+)*$/;
const GARBLED_TEXT_PATTERNS = [
  // Bytes that are not characters in the file's encoding.
  /[\u0080-\u009F\uFFFD]/,
  // UTF-8 read as Windows-1252: JosÃ©, Oâ€™Neil.
  /[ÂÃÄÅ][\u00A0-\u00BF€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘“•˜™š›œžŸ]|â€|á[º»]/,
  // Excel's MS-DOS and Macintosh CSV read as Windows-1252: Jos‚, Pe¤a, JosŽ.
  /\p{L}[‚‡ˆ¡¢£¤]|\p{Ll}[ŠŽŸ]/u,
];

/** True if `text` shows that it was saved in one encoding and read in another. */
export function isGarbled(text) {
  return GARBLED_TEXT_PATTERNS.some(pattern => pattern.test(text));
}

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
