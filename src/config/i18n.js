// The i18next instance. Every namespace is bundled, so initialization is synchronous.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES } from '../../server/contract/enums';
import { getFormatters } from '../../server/contract/formatters';
import en from '../locales/en';
import es from '../locales/es';
import fr from '../locales/fr';

const FALLBACK_LANGUAGE = 'en';

/** Returns the device's language if the app supports it, otherwise English. */
export function getDeviceLanguage() {
  const [language] = Intl.DateTimeFormat().resolvedOptions().locale.split('-');
  return LANGUAGES.includes(language) ? language : FALLBACK_LANGUAGE;
}

export const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  resources: { en, es, fr },
  lng: getDeviceLanguage(),
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as O'Brien.
  interpolation: { escapeValue: false },
});

// The built-in format would write 12.500 in Spanish, beside amounts such as $12,500.00.
i18n.services.formatter.add('number', (value, language) =>
  getFormatters(language).formatInteger(value),
);
