const MAX_FIRST_NAME_WORD_COUNT = 4;
const GENERATIONAL_SUFFIX_PATTERN = /[\s,]+(jr|sr|ii|iii|iv)\.?(?=\s*(,|$))/i;

function splitWords(text) {
  return text.split(/[\s,]+/).filter(word => /[\p{L}\p{N}]/u.test(word));
}

function parseLastNameFirst(text) {
  const [lastName, ...firstNameParts] = text.split(',');
  return { lastName, firstName: firstNameParts.flatMap(splitWords).join(' ') };
}

function parseFirstNameFirst(text) {
  const words = splitWords(text);
  const fullNames = words.slice(1, MAX_FIRST_NAME_WORD_COUNT + 1).map((word, index) => ({
    firstName: words.slice(0, index + 1).join(' '),
    lastName: words.slice(index + 1).join(' '),
  }));
  return [{ lastName: text }, { firstName: text }, ...fullNames];
}

function parseName(text) {
  return text.includes(',') ? [parseLastNameFirst(text)] : parseFirstNameFirst(text);
}

/**
 * Returns every interpretation of `q` as the prefixes of a name. "mary ann smith" can be a last
 * name, a first name, Mary + Ann Smith, or Mary Ann + Smith.
 * @returns {{ firstName?: string, lastName?: string }[]}
 */
export function parseNameQuery(q) {
  if (!GENERATIONAL_SUFFIX_PATTERN.test(q)) {
    return parseName(q);
  }
  // A roster stores a suffix with either name or not at all, so a full name is matched without it.
  if (splitWords(q).length > 2) {
    return parseName(q.replace(GENERATIONAL_SUFFIX_PATTERN, ''));
  }
  // After one word it may be a suffix ("smith, jr") or the start of a name ("petrov, iv").
  return [{ lastName: q }, ...parseName(q)];
}
