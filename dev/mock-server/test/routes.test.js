import accounts from '../../accounts.json' with { type: 'json' };
import { startMockServer } from '../mockServer.js';
import { createMockClient } from './mockClient.js';

let mockServer;
let officerClient;

beforeEach(async () => {
  mockServer = await startMockServer();
  officerClient = createMockClient(mockServer, 'officer');
});

afterEach(() => mockServer.stop());

describe('sessions', () => {
  test('logs in with an account from accounts.json', async () => {
    const response = await createMockClient(mockServer).post('/auth/login', accounts.staff);

    expect(response.body.profile).toMatchObject({ role: 'staff', affiliate: { number: '214' } });
  });

  test.each([
    ['invalid_credentials', { ...accounts.officer, password: 'incorrect' }],
    ['inactive', accounts.inactive],
  ])('rejects a login with %s', async (expectedCode, credentials) => {
    const response = await createMockClient(mockServer).post('/auth/login', credentials);

    expect(response.body.code).toBe(expectedCode);
  });

  test('returns 401 without an access token', async () => {
    expect((await createMockClient(mockServer).get('/profile')).status).toBe(401);
  });

  test('returns 401 for an expired access token', async () => {
    mockServer.expireAccessTokens();

    expect((await officerClient.get('/profile')).status).toBe(401);
  });

  test('issues a working access token on refresh', async () => {
    mockServer.expireAccessTokens();

    const { body } = await officerClient.post('/auth/refresh', officerClient.session);

    const response = await officerClient.get('/profile', {
      Authorization: `Bearer ${body.accessToken}`,
    });
    expect(response.status).toBe(200);
  });

  test('rejects a refresh after logout', async () => {
    await officerClient.post('/auth/logout', officerClient.session);

    expect((await officerClient.post('/auth/refresh', officerClient.session)).status).toBe(401);
  });

  test('returns 204 for a password reset request', async () => {
    const response = await officerClient.post('/auth/forgot', { email: 'nobody@union.example' });

    expect(response.status).toBe(204);
  });
});

describe('reads', () => {
  test.each([
    '/profile',
    '/users',
    '/users/:user',
    '/affiliates',
    '/affiliates/:affiliate',
    '/members?q=mar',
    '/members/:member',
    '/pct-rates',
    '/pct-reports',
    '/pct-reports/:report',
    '/pct-reports/:report/pdf',
    '/officer-updates',
    '/officer-updates/:update',
    '/officer-updates/:update/pdf',
    '/review-queue',
    '/pct-roster-counts?affiliateId=:affiliate',
    '/pct-filing-status?month=2026-05-01',
    '/pct-filing-status.csv?month=2026-05-01',
  ])('GET %s conforms to openapi.json', async urlTemplate => {
    const recordByName = {
      affiliate: mockServer.store.affiliates[0],
      member: mockServer.store.members[0],
      user: mockServer.getUser('staff'),
      report: mockServer.addSubmission('officer', 'pct_report'),
      update: mockServer.addSubmission('officer', 'officer_update'),
    };
    const url = urlTemplate.replace(/:(\w+)/, (match, name) => recordByName[name].id);

    expect((await createMockClient(mockServer, 'admin').get(url)).status).toBe(200);
  });

  test('returns 403 to a role without the permission', async () => {
    expect((await officerClient.get('/review-queue')).status).toBe(403);
  });

  test('returns 304 for an unchanged directory', async () => {
    const etag = (await officerClient.get('/affiliates')).headers.get('ETag');

    expect((await officerClient.get('/affiliates', { 'If-None-Match': etag })).status).toBe(304);
  });

  test.each([
    ['q=mar', ['Marín', 'Marsh', 'Martin', 'Martínez', 'O’Brien']],
    ['q=martinez,jose', ['Martínez']],
    ['q=obrien', ['O’Brien']],
    ['q=9146', ['Martínez']],
    ['status=retired', ['Marsh']],
    ['q=zielinski', []],
  ])('searches only the officer’s local for %s', async (query, expectedLastNames) => {
    const { body } = await officerClient.get(`/members?${query}`);

    expect(body.items.map(member => member.lastName)).toEqual(expectedLastNames);
  });
});

describe('users', () => {
  const userInput = { fullName: 'Lee Fontaine', email: 'lee@local214.example', role: 'staff' };

  test('creates an invited user in the officer’s local', async () => {
    const { body } = await officerClient.post('/users', userInput);

    expect(body).toMatchObject({ status: 'invited', affiliate: { number: '214' } });
  });

  test('rejects an e-mail address that is in use', async () => {
    const { body } = await officerClient.post('/users', {
      ...userInput,
      email: accounts.admin.email,
    });

    expect(body.code).toBe('duplicate_email');
  });

  test('forbids an officer to create an admin', async () => {
    expect((await officerClient.post('/users', { ...userInput, role: 'admin' })).status).toBe(403);
  });

  test('edits a user', async () => {
    const { body } = await officerClient.put(`/users/${mockServer.getUser('staff').id}`, userInput);

    expect(body).toMatchObject(userInput);
  });

  test('resends an invite', async () => {
    const { body: user } = await officerClient.post('/users', userInput);

    expect((await officerClient.post(`/users/${user.id}/invite`)).body).toEqual(user);
  });

  test('rejects the requests of a deactivated user', async () => {
    const staffClient = createMockClient(mockServer, 'staff');

    await officerClient.post(`/users/${mockServer.getUser('staff').id}/deactivate`);

    expect((await staffClient.get('/profile')).status).toBe(401);
  });

  test('forbids a user to deactivate themselves', async () => {
    const response = await officerClient.post(
      `/users/${mockServer.getUser('officer').id}/deactivate`,
    );

    expect(response.status).toBe(403);
  });

  test('stores the profile’s language', async () => {
    await officerClient.put('/profile', { language: 'fr' });

    expect((await officerClient.get('/profile')).body.language).toBe('fr');
  });
});
