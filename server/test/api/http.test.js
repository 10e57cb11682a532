import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { ERROR_CATALOG } from '../../contract/errors.js';
import { routes } from '../../src/routes.js';
import { anonymousClient } from '../support/apiClient.js';
import { buildOfficerUpdate, SIGNATURE_SVG } from '../support/requestBodies.js';
import { clients, setUpSubmissionTest } from '../support/submissions.js';
import { testServer } from '../support/testServer.js';

beforeEach(setUpSubmissionTest);

function postText(text, contentType = 'application/json') {
  return clients.officer.post('/officer-updates', text, { 'Content-Type': contentType });
}

test('every route that is not public returns 401 without a token', async () => {
  for (const { method, path } of routes.filter(route => route.permission !== 'public')) {
    const response = await anonymousClient.sendRequest(method, path.replace(':id', randomUUID()));

    expect(response.status, `${method} ${path}`).toBe(401);
  }
});

test('forbids caching of a response', async () => {
  const response = await clients.officer.get('/pct-reports');

  expect(response.headers['cache-control']).toBe('no-store');
});

describe('invalid input', () => {
  test.each([
    [256 * 1024, 201],
    [256 * 1024 + 1, 413],
  ])('a body of %i bytes gets status %i', async (byteCount, expectedStatus) => {
    const response = await postText(JSON.stringify(buildOfficerUpdate()).padEnd(byteCount));

    expect(response.status).toBe(expectedStatus);
  });

  test.each([
    ['empty', ''],
    ['truncated', '{"status":'],
    ['null', 'null'],
    ['an array', '[]'],
    ['nested 100,000 levels deep', '['.repeat(100_000) + ']'.repeat(100_000)],
  ])('a JSON body that is %s gets validation_failed', async (description, text) => {
    expect((await postText(text)).body.code).toBe('validation_failed');
  });

  test.each(['text/plain', 'application/json; charset=latin1'])(
    'Content-Type %s gets status 400',
    async contentType => {
      expect((await postText(JSON.stringify(buildOfficerUpdate()), contentType)).status).toBe(400);
    },
  );

  test.each(['7', '%00', '%E0%A4%A'])('the id %s gets status 400', async id => {
    expect((await clients.officer.get(`/pct-reports/${id}`)).status).toBe(400);
  });

  test('every invalid field is reported in one response', async () => {
    const response = await clients.officer.post(
      '/officer-updates',
      buildOfficerUpdate({
        personName: 'Chris\0Dubois',
        effectiveDate: '2026-02-31',
        reason: 'r'.repeat(2001),
        signatureSvg: '<svg></svg>',
      }),
    );

    expect(response.body.fieldErrors).toEqual({
      personName: 'unsupported_characters',
      effectiveDate: 'date_invalid',
      reason: 'note_length',
      signatureSvg: 'signature_invalid',
    });
  });
});

describe('a database error', () => {
  let response;

  beforeEach(async () => {
    await testServer.db.execute(
      sql`alter table officer_updates add constraint reject_all check (false)`,
    );
    response = await clients.officer.post(
      '/officer-updates?q=Quinn',
      buildOfficerUpdate({ personName: 'Chris Dubois' }),
    );
  });

  afterEach(() =>
    testServer.db.execute(sql`alter table officer_updates drop constraint reject_all`),
  );

  test('returns 500 without its details', () => {
    expect(response.status).toBe(500);
    expect(response.body).toEqual({
      code: 'internal_error',
      message: ERROR_CATALOG.internal_error.message,
    });
  });

  test('is logged with its constraint and the user’s id', () => {
    const logText = testServer.logLines.join('');

    expect(logText).toContain('reject_all');
    expect(logText).toContain(clients.officer.user.id);
  });

  test('is logged without the query string, the token or any bound value', () => {
    const logText = testServer.logLines.join('');

    for (const secret of ['Quinn', clients.officer.tokens.accessToken, 'Dubois', SIGNATURE_SVG]) {
      expect(logText).not.toContain(secret);
    }
  });
});
