import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { users } from '../../src/db/schema/index.js';
import { listAuditEvents } from '../../src/features/audit/audit.service.js';
import {
  logIn,
  NEW_PASSWORD,
  PASSWORD,
  refreshSession,
  requestLinkToken,
  setPassword,
} from '../support/accountRequests.js';
import { anonymousClient, createApiClient } from '../support/apiClient.js';
import { advanceClock } from '../support/clock.js';
import { createUser } from '../support/factories.js';
import { runWithTableLock } from '../support/locks.js';
import { deliverQueuedMail } from '../support/mailDelivery.js';
import { countParallelStatuses } from '../support/parallelRequests.js';
import { testServer } from '../support/testServer.js';

const EMAIL = 'ann@union.example';

let client;

beforeEach(async () => {
  client = await createApiClient({ email: EMAIL, fullName: 'Ann Lee', password: PASSWORD });
});

describe('POST /auth/forgot', () => {
  test('mails a link under PUBLIC_URL in the user’s language', async () => {
    await client.put('/profile', { language: 'es' });

    await anonymousClient.post('/auth/forgot', { email: EMAIL });

    const [message] = await deliverQueuedMail();
    expect(message.subject).toBe('Restablezca su contraseña de Tradehall');
    expect(message.text).toMatch(/^https:\/\/tradehall\.example\/set-password\?token=[\w-]{43}$/m);
  });

  test.each(['unknown@union.example', 'inactive@union.example'])(
    'returns 204 and mails nothing for %s',
    async email => {
      await createUser({ email: 'inactive@union.example', active: false });

      const response = await anonymousClient.post('/auth/forgot', { email });

      expect(response.status).toBe(204);
      expect(await deliverQueuedMail()).toEqual([]);
    },
  );

  test('responds without reading users, so its timing reveals no account', async () => {
    await runWithTableLock(users, async () => {
      expect((await anonymousClient.post('/auth/forgot', { email: EMAIL })).status).toBe(204);
    });
  });

  test('leaves the password and the sessions valid', async () => {
    await requestLinkToken(EMAIL);

    expect((await client.get('/profile')).status).toBe(200);
    expect((await logIn(EMAIL, PASSWORD)).status).toBe(200);
  });

  test('stores the token in neither the two jobs nor the link row', async () => {
    const token = await requestLinkToken(EMAIL);

    const { rows } = await testServer.db.execute(
      sql`select job::text from pgboss.job union all select link::text from password_tokens link`,
    );

    expect(rows).toHaveLength(3);
    expect(JSON.stringify(rows)).not.toContain(token);
  });
});

describe('POST /auth/set-password', () => {
  test('replaces the password', async () => {
    await setPassword(await requestLinkToken(EMAIL), NEW_PASSWORD);

    expect((await logIn(EMAIL, PASSWORD)).status).toBe(401);
    expect((await logIn(EMAIL, NEW_PASSWORD)).status).toBe(200);
  });

  test('ends the sessions of that user only', async () => {
    const otherClient = await createApiClient();

    await setPassword(await requestLinkToken(EMAIL));

    expect((await refreshSession(client)).status).toBe(401);
    expect((await refreshSession(otherClient)).status).toBe(200);
  });

  test('records the user as the actor of the audit event', async () => {
    await setPassword(await requestLinkToken(EMAIL));

    expect(await listAuditEvents(testServer, client.user.id)).toMatchObject([
      { action: 'password_set', actorName: 'Ann Lee' },
    ]);
  });

  test('accepts a token once among 5 parallel requests', async () => {
    const token = await requestLinkToken(EMAIL);

    expect(await countParallelStatuses(5, () => setPassword(token))).toEqual({ 204: 1, 400: 4 });
  });

  test('rejects a token after a newer link was mailed', async () => {
    const oldToken = await requestLinkToken(EMAIL);
    await requestLinkToken(EMAIL);

    expect((await setPassword(oldToken)).body.code).toBe('invalid_token');
  });

  test.each([
    [59, 204],
    [60, 400],
  ])('responds to a reset link after %i minutes with %i', async (minutes, expectedStatus) => {
    const token = await requestLinkToken(EMAIL);

    advanceClock({ minutes });

    expect((await setPassword(token)).status).toBe(expectedStatus);
  });

  test.each([
    [7 * 24 - 1, 204],
    [7 * 24, 400],
  ])('responds to an invite link after %i hours with %i', async (hours, expectedStatus) => {
    const invitedUser = await createUser();
    const token = await requestLinkToken(invitedUser.email);

    advanceClock({ hours });

    expect((await setPassword(token)).status).toBe(expectedStatus);
  });

  test.each([15, 128])('accepts a password of %i characters', async length => {
    const response = await setPassword(await requestLinkToken(EMAIL), 'a'.repeat(length));

    expect(response.status).toBe(204);
  });

  test.each([14, 129])('rejects a password of %i characters and keeps the link', async length => {
    const token = await requestLinkToken(EMAIL);

    const response = await setPassword(token, 'a'.repeat(length));

    expect(response.body.fieldErrors).toEqual({ password: 'password_length' });
    expect((await setPassword(token)).status).toBe(204);
  });
});

describe('POST /auth/change-password', () => {
  function changePassword(currentPassword) {
    return client.post('/auth/change-password', { currentPassword, newPassword: NEW_PASSWORD });
  }

  test('replaces the password', async () => {
    await changePassword(PASSWORD);

    expect((await logIn(EMAIL, PASSWORD)).status).toBe(401);
    expect((await logIn(EMAIL, NEW_PASSWORD)).status).toBe(200);
  });

  test('ends the other sessions and keeps the current one', async () => {
    const { body: tokens } = await logIn(EMAIL, PASSWORD);

    await changePassword(PASSWORD);

    expect((await refreshSession({ tokens })).status).toBe(401);
    expect((await client.get('/profile')).status).toBe(200);
  });

  test('invalidates an open reset link', async () => {
    const token = await requestLinkToken(EMAIL);

    await changePassword(PASSWORD);

    expect((await setPassword(token)).body.code).toBe('invalid_token');
  });

  test('reports a wrong current password on its field', async () => {
    const response = await changePassword('wrong password');

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toEqual({ currentPassword: 'password_incorrect' });
  });

  test('accepts the current password once among 3 parallel requests', async () => {
    expect(await countParallelStatuses(3, () => changePassword(PASSWORD))).toEqual({
      204: 1,
      400: 2,
    });
  });
});
