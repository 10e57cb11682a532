import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { sessions, users } from '../../src/db/schema/index.js';
import { runInTransaction } from '../../src/db/transactions.js';
import { logIn, PASSWORD, refreshSession } from '../support/accountRequests.js';
import { anonymousClient, createApiClient, createClientWithToken } from '../support/apiClient.js';
import { advanceClock } from '../support/clock.js';
import { createUser } from '../support/factories.js';
import { waitForBlockedQueries } from '../support/locks.js';
import { testServer } from '../support/testServer.js';

describe('POST /auth/login', () => {
  test('ignores case and surrounding spaces in the address', async () => {
    const user = await createUser({ email: 'ann@union.example', password: PASSWORD });

    const response = await logIn(' Ann@Union.example ', PASSWORD);

    expect(response.body.profile.id).toBe(user.id);
  });

  test('accepts another Unicode encoding of an accented password', async () => {
    const user = await createUser({ password: 'échafaudage élevé'.normalize('NFC') });

    const response = await logIn(user.email, 'échafaudage élevé'.normalize('NFD'));

    expect(response.status).toBe(200);
  });

  test.each([
    ['an active user', { password: PASSWORD }],
    ['an inactive user', { password: PASSWORD, active: false }],
    ['an invited user', {}],
    ['an unknown address', { email: 'other@union.example' }],
  ])('returns invalid_credentials for a wrong password of %s', async (_, overrides) => {
    await createUser({ email: 'ann@union.example', ...overrides });

    const response = await logIn('ann@union.example', 'wrong password');

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  });

  test('stores neither token in plain text', async () => {
    const user = await createUser({ password: PASSWORD });

    const { body } = await logIn(user.email, PASSWORD);

    const [session] = await testServer.db.select().from(sessions);
    const sessionText = Object.values(session).join();
    expect(sessionText).not.toContain(body.accessToken);
    expect(sessionText).not.toContain(body.refreshToken);
  });

  test('starts no session with a password that is replaced during the request', async () => {
    const user = await createUser({ password: PASSWORD });
    let loginPromise;

    await runInTransaction(testServer, async ({ db }) => {
      await db.update(users).set({ passwordHash: 'replaced' }).where(eq(users.id, user.id));
      loginPromise = logIn(user.email, PASSWORD);
      await waitForBlockedQueries(1);
    });

    expect((await loginPromise).status).toBe(401);
  });
});

describe('a session', () => {
  test.each([
    [14, 200],
    [15, 401],
  ])('has an access token that after %i minutes gets %i', async (minutes, expectedStatus) => {
    const client = await createApiClient();

    advanceClock({ minutes });

    expect((await client.get('/profile')).status).toBe(expectedStatus);
  });

  test('can be refreshed again after a lost refresh response', async () => {
    const client = await createApiClient();
    advanceClock({ minutes: 20 });
    await refreshSession(client);

    const { body } = await refreshSession(client);

    expect((await createClientWithToken(body.accessToken).get('/profile')).status).toBe(200);
  });

  test('ends 12 hours after sign-in, however recently it was refreshed', async () => {
    const client = await createApiClient();
    advanceClock({ hours: 11, minutes: 59 });
    const refreshResponse = await refreshSession(client);
    const refreshedClient = createClientWithToken(refreshResponse.body.accessToken);

    advanceClock({ minutes: 1 });

    expect(refreshResponse.status).toBe(200);
    expect((await refreshedClient.get('/profile')).status).toBe(401);
    expect((await refreshSession(client)).status).toBe(401);
  });

  test('ends at logout', async () => {
    const client = await createApiClient();

    await anonymousClient.post('/auth/logout', { refreshToken: client.tokens.refreshToken });

    expect((await client.get('/profile')).status).toBe(401);
    expect((await refreshSession(client)).status).toBe(401);
  });
});
