import { LANGUAGES } from '../../server/contract/enums';
import { findLocaleProblems } from '../../server/test/support/localeParity';
import en from './en';
import es from './es';
import fr from './fr';

const RESOURCES_BY_LANGUAGE = { en, es, fr };

function listTexts(resources) {
  return Object.values(resources).flatMap(value =>
    typeof value === 'string' ? value : listTexts(value),
  );
}

describe.each(LANGUAGES)('%s', language => {
  const resources = RESOURCES_BY_LANGUAGE[language];
  const serverCommon = require(`../../server/src/locales/${language}/common.json`);
  const serverRecords = require(`../../server/src/locales/${language}/records.json`);

  test('has every key, plural form and placeholder of the English text', () => {
    expect(findLocaleProblems(en, resources, language)).toEqual([]);
  });

  test('formats every count as a number', () => {
    expect(listTexts(resources).filter(text => text.includes('{{count}}'))).toEqual([]);
  });

  test.each([
    ['officerTitles', serverRecords.officerTitles],
    ['categories', serverRecords.pct_report.categories],
    ['affiliateLabel', serverCommon.affiliateLabel],
  ])('has the same %s as the server’s mail and files', (key, serverTexts) => {
    expect(resources.common[key]).toEqual(serverTexts);
  });
});

test('French text has no line break opportunity inside a number or before a sign', () => {
  const breakableSpacePattern = /\d \d| [:$»]|« /;

  expect(listTexts(fr).filter(text => breakableSpacePattern.test(text))).toEqual([]);
});
