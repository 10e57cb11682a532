// Normalizes text for searches on the device.

// Letters that Unicode does not decompose into a base letter and an accent.
const ASCII_BY_LETTER = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};
// Everything but ASCII letters, digits, spaces and the blocks of non-Latin scripts.
const IGNORED_CHARACTER_PATTERN = /[^a-z\d \u0370-\u1FFF\u3040-\uD7FF]/g;

// Hermes calls into the platform for each normalize(), so it runs once per distinct character.
const replacementByCharacter = new Map(Object.entries(ASCII_BY_LETTER));

function getReplacement(character) {
  if (!replacementByCharacter.has(character)) {
    const replacement = character.normalize('NFKD').replace(IGNORED_CHARACTER_PATTERN, '');
    replacementByCharacter.set(character, replacement);
  }
  return replacementByCharacter.get(character);
}

/** Returns `text` in lowercase, without accents or punctuation. Spaces and line feeds remain. */
export function normalizeSearchText(text) {
  return text.toLowerCase().replace(/[^a-z\d \n]/g, getReplacement);
}

export function splitSearchTerms(text) {
  return text
    .split(/[\s,-]+/)
    .map(normalizeSearchText)
    .filter(Boolean);
}
