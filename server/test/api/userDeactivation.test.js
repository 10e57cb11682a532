import { and, eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { users } from '../../src/db/schema/index.js';
import { listAuditEvents } from '../../src/features/audit/audit.service.js';
import { deactivateUser, updateUser } from '../../src/features/users/userWrites.service.js';
import {
  createOfficerAndStaffClients,
  logIn,
  PASSWORD,
  refreshSession,
  requestLinkToken,
  setPassword,
} from '../support/accountRequests.js';
import { createApiClient } from '../support/apiClient.js';
import { createUser } from '../support/factories.js';
import { deliverQueuedMail, getRecipientAddress } from '../support/mailDelivery.js';
import { createTestContext, testServer } from '../support/testServer.js';

let officerClient;
let staffClient;
let affiliateId;

beforeEach(async () => {
  ({ officerClient, staffClient, affiliateId } = await createOfficerAndStaffClients());
});

function deactivateStaff() {
  return officerClient.post(`/users/${staffClient.user.id}/deactivate`);
}

function reactivateStaff() {
  return officerClient.post(`/users/${staffClient.user.id}/reactivate`);
}

describe('POST /users/:id/deactivate', () => {
  test('rejects the user’s next request with 401', async () => {
    await deactivateStaff();

    expect((await staffClient.get('/profile')).body.code).toBe('unauthenticated');
  });

  test('rejects the user’s refresh with 403 inactive', async () => {
    await deactivateStaff();

    expect(await refreshSession(staffClient)).toMatchObject({
      status: 403,
      body: { code: 'inactive' },
    });
  });

  test('rejects the user’s sign-in with the inactive message', async () => {
    await deactivateStaff();

    const response = await logIn(staffClient.user.email, PASSWORD);

    expect(response.body.message).toBe('Your account is inactive; contact your administrator.');
  });

  test('cancels a link that is still queued', async () => {
    await officerClient.post(`/users/${staffClient.user.id}/invite`);

    await deactivateStaff();

    expect(await deliverQueuedMail()).toEqual([]);
  });

  test.each(['officer', 'admin'])('returns 403 when an %s deactivates themselves', async role => {
    const client = await createApiClient({ role });

    const response = await client.post(`/users/${client.user.id}/deactivate`);

    expect(response.body.code).toBe('forbidden');
  });
});

describe('POST /users/:id/reactivate', () => {
  test('lets the user sign in with their old password', async () => {
    await deactivateStaff();

    await reactivateStaff();

    expect((await logIn(staffClient.user.email, PASSWORD)).status).toBe(200);
  });

  test('restores no session', async () => {
    await deactivateStaff();

    await reactivateStaff();

    expect((await staffClient.get('/profile')).status).toBe(401);
    expect((await refreshSession(staffClient)).status).toBe(401);
  });

  test('restores no link', async () => {
    const token = await requestLinkToken(staffClient.user.email);
    await deactivateStaff();

    await reactivateStaff();

    expect((await setPassword(token)).body.code).toBe('invalid_token');
  });

  test('keeps the sessions of a user who is already active', async () => {
    await reactivateStaff();

    expect((await staffClient.get('/profile')).status).toBe(200);
  });

  test('mails a new invite to a user who has no password', async () => {
    const user = await createUser({ affiliateId, active: false });

    await officerClient.post(`/users/${user.id}/reactivate`);

    expect((await deliverQueuedMail()).map(getRecipientAddress)).toEqual([user.email]);
  });
});

test('records one audit event for each change of the active flag', async () => {
  await deactivateStaff();
  await deactivateStaff();
  await reactivateStaff();
  await reactivateStaff();

  const events = await listAuditEvents(testServer, staffClient.user.id);

  expect(events.map(event => event.action)).toEqual(['deactivated', 'reactivated']);
});

test.each(['deactivate', 'reactivate', 'invite'])(
  'returns 404 when an officer posts /%s for an admin',
  async action => {
    const admin = await createUser({ role: 'admin' });

    const response = await officerClient.post(`/users/${admin.id}/${action}`);

    expect(response.status).toBe(404);
  },
);

// Calling the services guarantees that both requests are past authentication.
test.each([
  ['deactivate', (context, user) => deactivateUser(context, user.id)],
  [
    'demote',
    (context, user) => updateUser(context, user.id, { ...user, role: 'staff', affiliateId }),
  ],
])('keeps one admin when two %s each other in parallel', async (_, removeAdmin) => {
  const firstAdmin = await createUser({ role: 'admin' });
  const secondAdmin = await createUser({ role: 'admin' });

  const results = await Promise.allSettled([
    removeAdmin(createTestContext(firstAdmin), secondAdmin),
    removeAdmin(createTestContext(secondAdmin), firstAdmin),
  ]);

  expect(results.map(result => result.reason?.code).sort()).toEqual([
    'last_admin_required',
    undefined,
  ]);
  expect(
    await testServer.db.$count(users, and(eq(users.role, 'admin'), eq(users.active, true))),
  ).toBe(1);
});
