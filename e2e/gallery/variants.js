// Each variant is a Playwright project.
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const OTHER_VARIANTS = [
  { name: 'dark', use: { viewport: PHONE, colorScheme: 'dark' } },
  { name: 'spanish', use: { viewport: { width: 360, height: 740 }, locale: 'es-US' } },
  { name: 'small-french', use: { viewport: SMALL_PHONE, locale: 'fr-CA' } },
  { name: 'large-text', use: { viewport: SMALL_PHONE, locale: 'fr-CA', fontScale: 1.5 } },
  { name: 'tablet-portrait', use: { viewport: { width: 768, height: 1024 } } },
  { name: 'tablet-landscape', use: { viewport: { width: 1180, height: 820 } } },
];

export const VARIANTS = [
  { name: 'light', use: { viewport: PHONE } },
  ...OTHER_VARIANTS.map(variant => ({ ...variant, grepInvert: /@states/ })),
];
