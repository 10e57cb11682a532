import { expect, test } from 'vitest';
import { parseConfig } from '../../src/config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://database.example/tradehall',
  PUBLIC_URL: 'https://tradehall.example',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Tradehall <tradehall@union.example>',
};

test('defaults the optional settings', () => {
  expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    timeZone: 'America/New_York',
    pctDueDay: 20,
    trustedProxyCount: 0,
  });
});

test('removes a trailing slash from PUBLIC_URL', () => {
  const config = parseConfig({ ...REQUIRED_SETTINGS, PUBLIC_URL: 'https://union.example/portal/' });

  expect(config.publicUrl).toBe('https://union.example/portal');
});

test('names every missing setting in one error', () => {
  expect(() => parseConfig({})).toThrow(
    'DATABASE_URL is required; PUBLIC_URL is required; SMTP_URL is required; MAIL_FROM is required',
  );
});

test.each([
  ['PUBLIC_URL', 'tradehall.example'],
  ['SMTP_URL', 'https://mail.example'],
  ['MAIL_FROM', 'Tradehall'],
  ['HOST', ''],
  ['PORT', '65536'],
  ['TIME_ZONE', 'Eastern'],
  ['PCT_DUE_DAY', '0'],
  ['PCT_DUE_DAY', '32'],
  ['TRUST_PROXY', 'true'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`${name} must`);
});

test('omits an invalid value from the error, because it may hold a password', () => {
  const environment = {
    ...REQUIRED_SETTINGS,
    DATABASE_URL: 'mysql://user:secret@database.example',
  };

  expect(() => parseConfig(environment)).toThrow(
    /^Invalid configuration: DATABASE_URL must be a URL whose protocol is postgres or postgresql$/,
  );
});
