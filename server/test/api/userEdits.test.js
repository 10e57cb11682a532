import { beforeEach, describe, expect, test } from 'vitest';
import { auditEvents } from '../../src/db/schema/index.js';
import {
  createOfficerAndStaffClients,
  editUser,
  logIn,
  PASSWORD,
  refreshSession,
  requestLinkToken,
  setPassword,
} from '../support/accountRequests.js';
import { createApiClient } from '../support/apiClient.js';
import { createAffiliate, createUser } from '../support/factories.js';
import { deliverQueuedMail, getRecipientAddress } from '../support/mailDelivery.js';
import { countParallelStatuses } from '../support/parallelRequests.js';
import { testServer } from '../support/testServer.js';

let officerClient;
let staffClient;
let affiliateId;

beforeEach(async () => {
  ({ officerClient, staffClient, affiliateId } = await createOfficerAndStaffClients({
    email: 'old@union.example',
  }));
});

describe('PUT /users/:id', () => {
  test('applies a new role to the user’s current session', async () => {
    await editUser(officerClient, staffClient.user, { role: 'officer' });

    expect((await staffClient.get('/users')).status).toBe(200);
  });

  test('records the values before and after the change', async () => {
    await editUser(officerClient, staffClient.user, { role: 'officer' });

    expect(await testServer.db.select().from(auditEvents)).toMatchObject([
      { action: 'updated', details: { before: { role: 'staff' }, after: { role: 'officer' } } },
    ]);
  });

  test('records nothing when no value changes', async () => {
    const response = await editUser(officerClient, staffClient.user, {});

    expect(response.status).toBe(200);
    expect(await testServer.db.$count(auditEvents)).toBe(0);
  });

  test('lets an officer change their own name', async () => {
    const response = await editUser(officerClient, officerClient.user, { fullName: 'Dana Ortiz' });

    expect(response.body.fullName).toBe('Dana Ortiz');
  });

  test.each(['officer', 'admin'])('returns 403 when an %s changes their own role', async role => {
    const client = await createApiClient({ role, affiliateId });

    const response = await editUser(client, client.user, { role: 'staff', affiliateId });

    expect(response.status).toBe(403);
  });

  test('returns 403 when an officer promotes a user to admin', async () => {
    const response = await editUser(officerClient, staffClient.user, { role: 'admin' });

    expect(response.status).toBe(403);
  });

  test('returns 404 when an officer edits an admin', async () => {
    const admin = await createUser({ role: 'admin' });

    const response = await editUser(officerClient, admin, { role: 'staff', affiliateId });

    expect(response.status).toBe(404);
  });

  test('returns 403 when an officer moves a user to another affiliate', async () => {
    const otherAffiliate = await createAffiliate();

    const response = await editUser(officerClient, staffClient.user, {
      affiliateId: otherAffiliate.id,
    });

    expect(response.status).toBe(403);
  });

  test('ends a user’s access to their old affiliate when an admin moves them', async () => {
    const adminClient = await createApiClient({ role: 'admin' });
    const otherAffiliate = await createAffiliate();

    await editUser(adminClient, officerClient.user, { affiliateId: otherAffiliate.id });

    const response = await officerClient.get('/users');
    expect(response.body.items).toMatchObject([
      { id: officerClient.user.id, affiliateId: otherAffiliate.id },
    ]);
  });

  test('removes the affiliate of a user whom an admin promotes to admin', async () => {
    const adminClient = await createApiClient({ role: 'admin' });

    const response = await editUser(adminClient, staffClient.user, { role: 'admin' });

    expect(response.body).toMatchObject({ role: 'admin', affiliateId: null, affiliate: null });
  });

  test('requires an affiliate to demote an admin', async () => {
    const adminClient = await createApiClient({ role: 'admin' });
    const otherAdmin = await createUser({ role: 'admin' });

    const response = await editUser(adminClient, otherAdmin, { role: 'officer' });

    expect(response.body.fieldErrors).toEqual({ affiliateId: 'affiliate_required' });
  });
});

describe('PUT /users/:id with a new e-mail address', () => {
  function changeEmail(user) {
    return editUser(officerClient, user, { email: 'new@union.example' });
  }

  test('moves the sign-in to the new address', async () => {
    await changeEmail(staffClient.user);

    expect((await logIn('old@union.example', PASSWORD)).status).toBe(401);
    expect((await logIn('new@union.example', PASSWORD)).status).toBe(200);
  });

  test('ends the user’s sessions', async () => {
    await changeEmail(staffClient.user);

    expect((await staffClient.get('/profile')).status).toBe(401);
    expect((await refreshSession(staffClient)).status).toBe(401);
  });

  test('invalidates the link that went to the old address', async () => {
    const token = await requestLinkToken('old@union.example');

    await changeEmail(staffClient.user);

    expect((await setPassword(token)).body.code).toBe('invalid_token');
  });

  test('notifies the old address without revealing the new one', async () => {
    await changeEmail(staffClient.user);

    const messages = await deliverQueuedMail();

    expect(messages.map(getRecipientAddress)).toEqual(['old@union.example']);
    expect(messages[0].text).toContain('Dana Walsh changed the e-mail');
    expect(messages[0].text).not.toContain('new@union.example');
  });

  test('sends an invite that is still queued to the new address only', async () => {
    const user = await createUser({ affiliateId, email: 'typo@union.example' });
    await officerClient.post(`/users/${user.id}/invite`);

    await changeEmail(user);

    const invites = (await deliverQueuedMail()).filter(({ text }) => text.includes('token='));
    expect(invites.map(getRecipientAddress)).toEqual(['new@union.example']);
  });

  test('gives the address to one of two users who are edited in parallel', async () => {
    const editedUsers = [staffClient.user, await createUser({ affiliateId })];

    const countByStatus = await countParallelStatuses(2, index => changeEmail(editedUsers[index]));

    expect(countByStatus).toEqual({ 200: 1, 409: 1 });
  });
});
