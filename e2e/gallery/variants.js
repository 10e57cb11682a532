// Each Playwright project takes every flow once, and captures each scene in all of its `variants`.
const PHONE = { viewport: { width: 390, height: 844 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

const OTHER_PROJECTS = [
  {
    name: 'large-text',
    use: { locale: 'fr-CA', fontScale: 1.5, variants: { 'large-text': SMALL_PHONE } },
  },
  { name: 'small-french', use: { locale: 'fr-CA', variants: { 'small-french': SMALL_PHONE } } },
  {
    name: 'tablet',
    use: {
      variants: {
        'tablet-portrait': { viewport: { width: 768, height: 1024 } },
        'tablet-landscape': { viewport: { width: 1180, height: 820 } },
      },
    },
  },
  {
    name: 'spanish',
    use: { locale: 'es-US', variants: { spanish: { viewport: { width: 360, height: 740 } } } },
  },
];

export const PROJECTS = [
  { name: 'phone', use: { variants: { light: PHONE, dark: { ...PHONE, colorScheme: 'dark' } } } },
  ...OTHER_PROJECTS.map(project => ({ ...project, grepInvert: /@states/ })),
];
