const HERMES_MESSAGE = 'Hermes does not implement this API on every platform.';
const TIME_ZONE_MESSAGE = 'A YYYY-MM-DD string parses as UTC; use parseCalendarDate.';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native', 'plugin:react/jsx-runtime'],
  env: { es2022: true },
  // The server has its own configuration. Its contract also runs on Hermes, so both lint it.
  ignorePatterns: ['/server/*', '!/server/contract', '/build', '*.d.ts'],
  rules: {
    curly: 'error',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['index.js', 'src/**/*.js', 'server/contract/**/*.js'],
      excludedFiles: ['*.test.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
        'no-restricted-imports': [
          'error',
          {
            paths: [{ name: 'date-fns', message: 'Import by subpath; Metro does not tree-shake.' }],
            patterns: ['**/dev/**', '**/test/**', '**/server/src/**'],
          },
        ],
        'no-restricted-properties': [
          'error',
          { object: 'crypto', property: 'randomUUID', message: HERMES_MESSAGE },
          { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
          { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
          { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
          { property: 'formatToParts', message: HERMES_MESSAGE },
          { property: 'toSorted', message: HERMES_MESSAGE },
        ],
        'no-restricted-syntax': [
          'error',
          { selector: "Property[key.name='signDisplay']", message: HERMES_MESSAGE },
          {
            selector: "NewExpression[callee.name='Date'] > Literal[value=/^\\d{4}-\\d\\d-\\d\\d$/]",
            message: TIME_ZONE_MESSAGE,
          },
        ],
      },
    },
    { files: ['*.config.js', '*.test.js', '{bench,dev,e2e,test}/**/*.js'], env: { node: true } },
    { files: ['{bench,e2e,dev/preview}/**/*.js'], env: { browser: true } },
    // Playwright reads a fixture's dependencies from its first parameter, even if it has none.
    {
      files: ['e2e/**/*.js'],
      rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
    },
    { files: ['test/**/*.js'], env: { jest: true } },
  ],
};
