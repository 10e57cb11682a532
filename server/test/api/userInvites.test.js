import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { auditEvents } from '../../src/db/schema/index.js';
import { buildUserInput, logIn, NEW_PASSWORD, setPassword } from '../support/accountRequests.js';
import { createApiClient } from '../support/apiClient.js';
import { createAffiliate, createUser } from '../support/factories.js';
import { deliverQueuedMail, getLinkToken } from '../support/mailDelivery.js';
import { countParallelStatuses } from '../support/parallelRequests.js';
import { testServer } from '../support/testServer.js';

let officerClient;
let affiliateId;

beforeEach(async () => {
  affiliateId = (await createAffiliate({ number: '214' })).id;
  officerClient = await createApiClient({ role: 'officer', affiliateId });
});

describe('POST /users', () => {
  test('lets the invited user set a password from the mailed link and sign in', async () => {
    await officerClient.post('/users', buildUserInput({ email: 'ann@union.example' }));
    const [message] = await deliverQueuedMail();
    await setPassword(getLinkToken(message), NEW_PASSWORD);

    const response = await logIn('ann@union.example', NEW_PASSWORD);

    expect(response.body.profile).toMatchObject({ role: 'staff', affiliateId, status: 'active' });
  });

  test.each([
    ['en', 'You’re invited to Tradehall', 'Organization: Local 214'],
    ['es', 'Le invitamos a Tradehall', 'Organización: Local 214'],
    ['fr', 'Votre invitation à Tradehall', 'Organisation\u00A0: Section 214'],
  ])('writes the invite in the inviter’s language=%s', async (language, subject, affiliateLine) => {
    await officerClient.put('/profile', { language });
    await officerClient.post('/users', buildUserInput());

    const [message] = await deliverQueuedMail();

    expect(message).toMatchObject({ subject, text: expect.stringContaining(affiliateLine) });
  });

  test('keeps the name <b>Ann</b> as text in the invite', async () => {
    await officerClient.post('/users', buildUserInput({ fullName: '<b>Ann</b>' }));

    const [message] = await deliverQueuedMail();

    expect(message.to.value).toEqual([{ name: '<b>Ann</b>', address: 'ann@union.example' }]);
    expect(message.text).toContain('Hello <b>Ann</b>,');
    expect(message.html).toContain('Hello &lt;b&gt;Ann&lt;/b&gt;,');
  });

  test('returns 409 duplicate_email for an address that differs in case and spaces', async () => {
    await createUser({ email: 'ann@union.example' });

    const response = await officerClient.post(
      '/users',
      buildUserInput({ email: ' Ann@Union.example ' }),
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_email' } });
  });

  test('creates one user and one invite for 20 parallel requests with one address', async () => {
    const countByStatus = await countParallelStatuses(20, () =>
      officerClient.post('/users', buildUserInput()),
    );

    expect(countByStatus).toEqual({ 201: 1, 409: 19 });
    expect(await deliverQueuedMail()).toHaveLength(1);
  });

  test('returns 403 when an officer creates an admin', async () => {
    const response = await officerClient.post('/users', buildUserInput({ role: 'admin' }));

    expect(response.status).toBe(403);
  });

  test('creates an admin without an affiliate, whatever the request names', async () => {
    const adminClient = await createApiClient({ role: 'admin' });

    const response = await adminClient.post(
      '/users',
      buildUserInput({ role: 'admin', affiliateId }),
    );

    expect(response.body).toMatchObject({ role: 'admin', affiliateId: null, status: 'invited' });
  });

  test.each([
    ['missing', undefined],
    ['unknown', randomUUID()],
  ])('reports affiliate_required when an admin’s affiliateId is %s', async (_, requestedId) => {
    const adminClient = await createApiClient({ role: 'admin' });

    const response = await adminClient.post('/users', buildUserInput({ affiliateId: requestedId }));

    expect(response.body.fieldErrors).toEqual({ affiliateId: 'affiliate_required' });
  });

  test('records who created the user', async () => {
    const { body: profile } = await officerClient.post('/users', buildUserInput());

    expect(await testServer.db.select().from(auditEvents)).toMatchObject([
      {
        entityType: 'user',
        entityId: profile.id,
        action: 'created',
        actorId: officerClient.user.id,
      },
    ]);
  });
});

describe('POST /users/:id/invite', () => {
  test('replaces the link that was mailed before', async () => {
    const { body: profile } = await officerClient.post('/users', buildUserInput());
    const [firstMessage] = await deliverQueuedMail();

    await officerClient.post(`/users/${profile.id}/invite`);

    expect((await setPassword(getLinkToken(firstMessage))).body.code).toBe('invalid_token');
    const [secondMessage] = await deliverQueuedMail();
    expect((await setPassword(getLinkToken(secondMessage))).status).toBe(204);
  });

  test('mails only the latest of several invites that are still queued', async () => {
    const { body: profile } = await officerClient.post('/users', buildUserInput());

    await officerClient.post(`/users/${profile.id}/invite`);
    await officerClient.post(`/users/${profile.id}/invite`);

    expect(await deliverQueuedMail()).toHaveLength(1);
  });

  test('returns 409 version_conflict for a user who was deactivated meanwhile', async () => {
    const user = await createUser({ affiliateId, active: false });

    const response = await officerClient.post(`/users/${user.id}/invite`);

    expect(response).toMatchObject({ status: 409, body: { code: 'version_conflict' } });
  });
});
