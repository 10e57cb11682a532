import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../contract/enums.js';
import { getTranslator, readNamespaces } from '../../src/i18n.js';
import { findLocaleProblems } from '../support/localeParity.js';

test.each(LANGUAGES)('locale %s has every key and placeholder', language => {
  expect(findLocaleProblems(readNamespaces('en'), readNamespaces(language), language)).toEqual([]);
});

test.each(['$t(footer)', '{{value}}', '{{label}}', "$& $' $$"])(
  'interpolates %s as text',
  label => {
    const t = getTranslator('en', 'mail');

    expect(t('detailLine', { label, value: 'May' })).toBe(`${label}: May`);
  },
);

describe('findLocaleProblems', () => {
  test.each([
    ['Missing key=mail.greeting', {}],
    ['Missing key=mail.greeting', { greeting: ' ' }],
    ['Unexpected key=mail.closing', { greeting: 'Hola {{name}}', closing: 'Adiós' }],
    ['Missing placeholder=name in key=mail.greeting', { greeting: 'Hola' }],
    ['Unexpected placeholder=role in key=mail.greeting', { greeting: 'Hola {{name}} {{role}}' }],
  ])('reports "%s" for %j', (expectedProblem, mail) => {
    const sourceMessages = { mail: { greeting: 'Hello {{name}}' } };

    expect(findLocaleProblems(sourceMessages, { mail }, 'es')).toEqual([expectedProblem]);
  });

  test('requires the plural categories of the translation’s language', () => {
    const sourceMessages = { days_one: 'one day', days_other: '{{count}} days' };
    const messages = { days_one: '{{count}} jour', days_other: '{{count}} jours' };

    expect(findLocaleProblems(sourceMessages, messages, 'fr')).toEqual(['Missing key=days_many']);
  });
});
