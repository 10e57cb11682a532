// Translations for mail, pages and exported files: one namespace per file in locales/<language>/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { LANGUAGES } from '../contract/enums.js';

export function readNamespaces(language) {
  const directory = path.join(import.meta.dirname, 'locales', language);
  return Object.fromEntries(
    readdirSync(directory).map(fileName => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]),
  );
}

const i18n = i18next.createInstance();

await i18n.init({
  resources: Object.fromEntries(LANGUAGES.map(language => [language, readNamespaces(language)])),
  fallbackLng: 'en',
  // Translations are plain text. The HTML templates escape them.
  interpolation: { escapeValue: false },
});

export function getTranslator(language, namespace) {
  return i18n.getFixedT(language, namespace);
}

/** Returns, for example, "Local 214". */
export function formatAffiliateLabel(language, { type, number }) {
  return getTranslator(language, 'common')(`affiliateLabel.${type}`, { number });
}
