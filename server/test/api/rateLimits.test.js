import supertest from 'supertest';
import { beforeEach, describe, expect, test } from 'vitest';
import { createApp } from '../../src/app.js';
import { users } from '../../src/db/schema/index.js';
import {
  buildUserInput,
  logIn,
  NEW_PASSWORD,
  PASSWORD,
  requestLinkToken,
  setPassword,
} from '../support/accountRequests.js';
import { anonymousClient, createApiClient } from '../support/apiClient.js';
import { advanceClock } from '../support/clock.js';
import { createUser } from '../support/factories.js';
import { countParallelStatuses } from '../support/parallelRequests.js';
import { testServer } from '../support/testServer.js';

const EMAIL = 'dana@union.example';
const WRONG_PASSWORD = 'wrong password';

let officerClient;

beforeEach(async () => {
  officerClient = await createApiClient({ role: 'officer', email: EMAIL, password: PASSWORD });
});

describe('POST /auth/login', () => {
  function failLogins(attemptCount, email = EMAIL) {
    return countParallelStatuses(attemptCount, () => logIn(email, WRONG_PASSWORD));
  }

  function logInThroughProxy(clientAddress, password) {
    const app = createApp({
      ...testServer,
      config: { ...testServer.config, trustedProxyCount: 1 },
    });
    return supertest(app)
      .post('/auth/login')
      .set('X-Forwarded-For', clientAddress)
      .send({ email: EMAIL, password });
  }

  test.each([EMAIL, 'unknown@union.example'])(
    'checks 10 of 25 parallel guesses for %s',
    async email => {
      expect(await failLogins(25, email)).toEqual({ 401: 10, 429: 15 });
    },
  );

  test('rejects the correct password after 10 failures, and says when to retry', async () => {
    await failLogins(10);
    advanceClock({ minutes: 5 });

    const response = await logIn(EMAIL, PASSWORD);

    expect(response.body.code).toBe('rate_limited');
    expect(response.headers['retry-after']).toBe('600');
  });

  test('accepts the correct password 15 minutes after the first failure', async () => {
    await failLogins(11);

    advanceClock({ minutes: 15 });

    expect((await logIn(EMAIL, PASSWORD)).status).toBe(200);
  });

  test('restarts the count after a successful sign-in', async () => {
    await failLogins(9);
    await logIn(EMAIL, PASSWORD);

    expect(await failLogins(10)).toEqual({ 401: 10 });
  });

  test('accepts a password that was just set from a mailed link', async () => {
    await failLogins(11);

    await setPassword(await requestLinkToken(EMAIL), NEW_PASSWORD);

    expect((await logIn(EMAIL, NEW_PASSWORD)).status).toBe(200);
  });

  test('does not block another user at the same client address', async () => {
    const otherUser = await createUser({ password: PASSWORD });
    await failLogins(11);

    expect((await logIn(otherUser.email, PASSWORD)).status).toBe(200);
  });

  test('does not let 110 guesses from one client address block another', async () => {
    await failLogins(110);

    expect((await logInThroughProxy('192.0.2.1', PASSWORD)).status).toBe(200);
  });

  test('checks 100 of 105 guesses from different client addresses', async () => {
    const countByStatus = await countParallelStatuses(105, index =>
      logInThroughProxy(`192.0.2.${index}`, WRONG_PASSWORD),
    );

    expect(countByStatus).toEqual({ 401: 100, 429: 5 });
  });

  test('ignores X-Forwarded-For when TRUST_PROXY is 0', async () => {
    await failLogins(10);

    const response = await anonymousClient.post(
      '/auth/login',
      { email: EMAIL, password: PASSWORD },
      { 'X-Forwarded-For': '192.0.2.1' },
    );

    expect(response.status).toBe(429);
  });
});

test('POST /auth/change-password checks 10 of 12 parallel guesses', async () => {
  const body = { currentPassword: WRONG_PASSWORD, newPassword: NEW_PASSWORD };

  const countByStatus = await countParallelStatuses(12, () =>
    officerClient.post('/auth/change-password', body),
  );

  expect(countByStatus).toEqual({ 400: 10, 429: 2 });
});

describe('routes that send mail', () => {
  test.each([EMAIL, 'unknown@union.example'])('accept 3 reset requests for %s', async email => {
    const countByStatus = await countParallelStatuses(5, () =>
      anonymousClient.post('/auth/forgot', { email }),
    );

    expect(countByStatus).toEqual({ 204: 3, 429: 2 });
  });

  test('accept 30 reset requests from one client address', async () => {
    const countByStatus = await countParallelStatuses(32, index =>
      anonymousClient.post('/auth/forgot', { email: `unknown${index}@union.example` }),
    );

    expect(countByStatus).toEqual({ 204: 30, 429: 2 });
  });

  test('accept 5 invites to one address', async () => {
    const user = await createUser({ affiliateId: officerClient.affiliateId });

    const countByStatus = await countParallelStatuses(7, () =>
      officerClient.post(`/users/${user.id}/invite`),
    );

    expect(countByStatus).toEqual({ 200: 5, 429: 2 });
  });

  test('create no user beyond one officer’s 200 invites', async () => {
    for (let index = 0; index < 200; index += 1) {
      await officerClient.post('/users', buildUserInput({ email: `staff${index}@union.example` }));
    }

    const response = await officerClient.post('/users', buildUserInput());

    expect(response.status).toBe(429);
    expect(await testServer.db.$count(users)).toBe(201);
  });
});
