import { i18n } from '../config/i18n';
import { buildMailtoUrl, buildTelUrl, formatPhoneNumber } from './contactValues';

test.each([
  ['3125550146', '(312) 555-0146'],
  ['312.555.0146', '(312) 555-0146'],
  ['+1 312 555 0146', '(312) 555-0146'],
  ['1-312-555-0146 x12', '(312) 555-0146 ext. 12'],
  ['514 555-0146 poste 7', '(514) 555-0146 ext. 7'],
  ['555-0146', '555-0146'],
  ['+45 3312 3456', '+45 3312 3456'],
])('formats the phone number %s as %s', (phone, expectedText) => {
  expect(formatPhoneNumber(i18n.getFixedT('en'), phone)).toBe(expectedText);
});

test('names an extension in the language of the user', () => {
  expect(formatPhoneNumber(i18n.getFixedT('fr'), '5145550146 ext. 7')).toBe(
    '(514) 555-0146, poste 7',
  );
});

test.each([
  ['(312) 555-0146', 'tel:3125550146'],
  ['(312) 555-0146 Ext. 12', 'tel:3125550146,12'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['*67#312;555?0146', 'tel:673125550146'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(buildTelUrl(phone)).toBe(expectedUrl);
});

test.each([
  ['dana@local214.example', 'mailto:dana@local214.example'],
  ['dana+dues@local214.example', 'mailto:dana%2Bdues@local214.example'],
  ['a?bcc=b&body=c%0a#d@mail.example', 'mailto:a%3Fbcc%3Db%26body%3Dc%250a%23d@mail.example'],
])('addresses mail to %s as %s', (email, expectedUrl) => {
  expect(buildMailtoUrl(email)).toBe(expectedUrl);
});
