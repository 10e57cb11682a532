import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

const LOCALES_DIRECTORY = path.resolve(import.meta.dirname, '../../src/locales');

/** Returns i18next's `t` for the app's own locale files. */
export function createTranslator(language) {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const namespaces = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);
  return createInstance().init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    interpolation: { escapeValue: false },
  });
}
