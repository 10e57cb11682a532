// Compares translations with their English source. It imports no test runner, so the app's tests
// and the server's can both use it.

/** Returns `[dottedKey, text]` for every string in a nested object. */
function flattenMessages(messages, keyPrefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return [...text.matchAll(/\{\{-?\s*([\w.]+)/g)].map(([, name]) => name);
}

/** Returns the source text of each key that `language` needs, with its own plural categories. */
function buildExpectedTextByKey(sourceMessages, language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const sourceEntries = flattenMessages(sourceMessages);
  const pluralEntries = sourceEntries
    .filter(([key]) => key.endsWith('_other'))
    .flatMap(([key, text]) =>
      pluralCategories.map(category => [key.replace(/other$/, category), text]),
    );
  return new Map([...pluralEntries, ...sourceEntries]);
}

function findKeyProblems(key, sourceText, text) {
  if (!text?.trim()) {
    return [`Missing key=${key}`];
  }
  const expectedNames = listPlaceholders(sourceText);
  const actualNames = listPlaceholders(text);
  // One language may spell out the number of a singular ("a draft") where another prints it.
  const isOptional = name => name === 'count' && /_(zero|one)$/.test(key);
  const subtractNames = (names, otherNames) =>
    names.filter(name => !otherNames.includes(name) && !isOptional(name));
  return [
    ...subtractNames(expectedNames, actualNames).map(
      name => `Missing placeholder=${name} in key=${key}`,
    ),
    ...subtractNames(actualNames, expectedNames).map(
      name => `Unexpected placeholder=${name} in key=${key}`,
    ),
  ];
}

/**
 * Returns one description for each key or placeholder that `messages` lacks or has in excess.
 * @param {object} sourceMessages The English i18next resources, nested to any depth.
 * @param {object} messages The same resources in `language`.
 */
export function findLocaleProblems(sourceMessages, messages, language) {
  const expectedTextByKey = buildExpectedTextByKey(sourceMessages, language);
  const textByKey = new Map(flattenMessages(messages));
  return [
    ...[...expectedTextByKey].flatMap(([key, sourceText]) =>
      findKeyProblems(key, sourceText, textByKey.get(key)),
    ),
    ...[...textByKey.keys()]
      .filter(key => !expectedTextByKey.has(key))
      .map(key => `Unexpected key=${key}`),
  ];
}
