import { beforeEach, describe, expect, test } from 'vitest';
import { logIn, NEW_PASSWORD, requestLinkToken, setPassword } from '../support/accountRequests.js';
import { anonymousClient } from '../support/apiClient.js';
import { advanceClock } from '../support/clock.js';
import { createUser } from '../support/factories.js';

const EMAIL = 'ann@union.example';
const EXPIRED_HEADING = '<h1>This link no longer works</h1>';

let token;

beforeEach(async () => {
  await createUser({ email: EMAIL, fullName: '<b>Ann</b>' });
  token = await requestLinkToken(EMAIL);
});

function openPage(linkToken, headers) {
  return anonymousClient.get(`/set-password?token=${linkToken}`, headers);
}

function submitForm(password, confirmation = password) {
  const body = new URLSearchParams({ token, password, confirmation }).toString();
  return anonymousClient.post('/set-password', body);
}

describe('GET /set-password', () => {
  test('shows a form that posts the token in its body', async () => {
    const response = await openPage(token);

    expect(response.status).toBe(200);
    expect(response.text).toContain('<form method="post" action="set-password">');
    expect(response.text).toContain(`name="token" value="${token}"`);
  });

  test('keeps the name <b>Ann</b> as text', async () => {
    const response = await openPage(token);

    expect(response.text).toContain('&lt;b&gt;Ann&lt;/b&gt;, choose a password');
    expect(response.text).not.toContain('<b>');
  });

  test('does not consume the token, which a mail scanner would open first', async () => {
    await openPage(token);

    expect((await setPassword(token)).status).toBe(204);
  });

  test('keeps the token out of Referer headers and caches', async () => {
    const { headers } = await openPage(token);

    expect(headers).toMatchObject({
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    });
  });

  test('does not upgrade the form’s request to HTTPS', async () => {
    const { headers } = await openPage(token);

    expect(headers['content-security-policy']).toContain("form-action 'self'");
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  test('prefers the user’s language to the browser’s', async () => {
    const user = await createUser({ language: 'fr' });

    const response = await openPage(await requestLinkToken(user.email), {
      'Accept-Language': 'es',
    });

    expect(response.text).toContain('<h1>Bienvenue dans Tradehall</h1>');
  });

  test.each([
    ['es-MX,es;q=0.9,en;q=0.5', 'es'],
    ['fr-CA', 'fr'],
    ['de', 'en'],
  ])('answers an unknown token with Accept-Language=%s in %s', async (header, expectedLanguage) => {
    const response = await openPage('unknown', { 'Accept-Language': header });

    expect(response.text).toContain(`<html lang="${expectedLanguage}">`);
  });

  test('shows the expired page, without the account, after 7 days', async () => {
    advanceClock({ days: 7 });

    const response = await openPage(token);

    expect(response.text).toContain(EXPIRED_HEADING);
    expect(response.text).not.toContain(EMAIL);
  });

  test.each(['', '?token=', '?token=unknown', '?token=a&token=b', '?token=%00'])(
    'shows the expired page for the query "%s"',
    async query => {
      const response = await anonymousClient.get(`/set-password${query}`);

      expect(response).toMatchObject({
        status: 400,
        text: expect.stringContaining(EXPIRED_HEADING),
      });
    },
  );
});

describe('POST /set-password', () => {
  test('saves a password with accents and reserved characters', async () => {
    const password = 'contraseña & 100% + más';

    const response = await submitForm(password);

    expect(response.text).toContain('<h1>Your password is saved</h1>');
    expect((await logIn(EMAIL, password)).status).toBe(200);
  });

  test.each([
    ['Use 15 to 128 characters.', 'too short', 'too short'],
    ['The passwords don’t match.', NEW_PASSWORD, 'another password'],
  ])('shows the form again with the error "%s"', async (expectedError, password, confirmation) => {
    const response = await submitForm(password, confirmation);

    expect(response.status).toBe(400);
    expect(response.text).toContain(expectedError);
    expect(response.text).toContain(`name="token" value="${token}"`);
    expect(response.text).not.toContain(password);
  });

  test('keeps the link usable after a field error', async () => {
    await submitForm(NEW_PASSWORD, 'another password');

    expect((await submitForm(NEW_PASSWORD)).status).toBe(200);
  });

  test('shows the expired page for a second submission', async () => {
    await submitForm(NEW_PASSWORD);

    expect((await submitForm(NEW_PASSWORD)).text).toContain(EXPIRED_HEADING);
  });
});
