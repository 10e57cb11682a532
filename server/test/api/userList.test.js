import { beforeEach, describe, expect, test } from 'vitest';
import { PASSWORD } from '../support/accountRequests.js';
import { createApiClient } from '../support/apiClient.js';
import { createUser } from '../support/factories.js';

let officerClient;
let affiliateId;

beforeEach(async () => {
  officerClient = await createApiClient({ role: 'officer', fullName: 'Dana Walsh' });
  affiliateId = officerClient.affiliateId;
});

async function listNames(client, query) {
  const response = await client.get(`/users?${new URLSearchParams(query)}`);
  return response.body.items.map(profile => profile.fullName);
}

describe('GET /users', () => {
  test('shows an officer neither admins nor users of another affiliate', async () => {
    await createUser({ role: 'admin', fullName: 'Alicia Romero' });
    await createUser({ role: 'staff', fullName: 'Marcus Bell' });

    expect(await listNames(officerClient)).toEqual(['Dana Walsh']);
  });

  test('shows an admin every user', async () => {
    const adminClient = await createApiClient({ role: 'admin', fullName: 'Alicia Romero' });
    await createUser({ fullName: 'Marcus Bell' });

    expect(await listNames(adminClient)).toEqual(['Alicia Romero', 'Dana Walsh', 'Marcus Bell']);
  });

  test('filters by affiliateId for an admin', async () => {
    const adminClient = await createApiClient({ role: 'admin', fullName: 'Alicia Romero' });
    await createUser({ fullName: 'Marcus Bell' });

    expect(await listNames(adminClient, { affiliateId })).toEqual(['Dana Walsh']);
  });

  test('sorts by name, ignoring case and accents', async () => {
    for (const fullName of ['Zoe Young', 'Émile Roy', 'bea Cruz']) {
      await createUser({ affiliateId, fullName });
    }

    expect(await listNames(officerClient)).toEqual([
      'bea Cruz',
      'Dana Walsh',
      'Émile Roy',
      'Zoe Young',
    ]);
  });

  test.each(['NÚÑEZ', 'nunez', 'jose nu', 'JN@local'])('finds José Núñez by q=%s', async q => {
    await createUser({ affiliateId, fullName: 'José Núñez', email: 'jn@local214.example' });

    expect(await listNames(officerClient, { q })).toEqual(['José Núñez']);
  });

  test.each(['%', '_', '\\'])('matches q=%s literally', async q => {
    await createUser({ affiliateId, fullName: 'Desk 100% a_b c\\d' });

    expect(await listNames(officerClient, { q })).toEqual(['Desk 100% a_b c\\d']);
  });

  test('pages 51 users of the same name without repeating one', async () => {
    await Promise.all(Array.from({ length: 50 }, () => createUser({ affiliateId })));

    const { body: firstPage } = await officerClient.get('/users');
    const { body: secondPage } = await officerClient.get('/users?page=2');

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(51);
  });
});

describe('GET /users/:id', () => {
  test.each([
    ['active', { password: PASSWORD }],
    ['invited', {}],
    ['inactive', { password: PASSWORD, active: false }],
  ])('reports status=%s', async (expectedStatus, overrides) => {
    const user = await createUser({ affiliateId, ...overrides });

    const response = await officerClient.get(`/users/${user.id}`);

    expect(response.body.status).toBe(expectedStatus);
  });

  test('returns 404 to an officer for an admin', async () => {
    const admin = await createUser({ role: 'admin' });

    const response = await officerClient.get(`/users/${admin.id}`);

    expect(response.status).toBe(404);
  });
});
