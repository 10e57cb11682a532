import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { runWithConnection } from '../../src/db/database.js';
import { runInTransaction } from '../../src/db/transactions.js';
import { getDirectorySnapshot } from '../../src/features/affiliates/directorySnapshot.service.js';
import { anonymousClient, createApiClient } from '../support/apiClient.js';
import { createAffiliate, createOfficerPosition } from '../support/factories.js';
import { buildOfficerUpdate } from '../support/requestBodies.js';
import { createTestContext, testServer } from '../support/testServer.js';

let local;
let staffClient;

beforeEach(async () => {
  local = await createAffiliate({ number: '214' });
  staffClient = await createApiClient({ role: 'staff', affiliateId: local.id });
});

function createPosition(overrides) {
  return createOfficerPosition({ affiliateId: local.id, ...overrides });
}

async function signInOnDate(date) {
  vi.setSystemTime(`${date}T16:00:00Z`);
  staffClient = await createApiClient({ role: 'staff', affiliateId: local.id });
}

async function getEtag() {
  const response = await staffClient.get('/affiliates');
  return response.headers.etag;
}

async function listOfficerNames() {
  const response = await staffClient.get('/affiliates');
  return response.body.items[0].officers.map(officer => officer.personName);
}

describe('GET /affiliates', () => {
  test('lists every affiliate with its own officers', async () => {
    const otherLocal = await createAffiliate({ number: '508' });
    const position = await createPosition({ affiliateId: otherLocal.id });

    const response = await staffClient.get('/affiliates');

    expect(response.body.items).toMatchObject([
      { number: '214', officers: [] },
      { number: '508', officers: [position] },
    ]);
  });

  test('lists 251 affiliates once each, in order', async () => {
    const numbers = Array.from({ length: 250 }, (_, index) => String(300 + index));
    await Promise.all(numbers.map(number => createAffiliate({ number })));

    const response = await staffClient.get('/affiliates');

    expect(response.body.items.map(affiliate => affiliate.number)).toEqual(['214', ...numbers]);
  });

  test('on June 10, lists only the positions that have started and not ended', async () => {
    await createPosition({ personName: 'Ends June 10', endDate: '2026-06-10' });
    await createPosition({ personName: 'Ends June 11', endDate: '2026-06-11' });
    await createPosition({ personName: 'Starts June 10', startDate: '2026-06-10' });
    await createPosition({ personName: 'Starts June 11', startDate: '2026-06-11' });

    expect(await listOfficerNames()).toEqual(['Ends June 11', 'Starts June 10']);
  });

  test('orders officers by the rank of their title', async () => {
    await createPosition({ personName: 'Ana', title: 'Archivist' });
    await createPosition({ personName: 'Ben', title: 'Auditor' });
    await createPosition({ personName: 'Cam', title: 'Business Manager' });

    expect(await listOfficerNames()).toEqual(['Cam', 'Ben', 'Ana']);
  });

  test('shows a replacement dated next month from that date, and not before', async () => {
    const position = await createPosition({ personName: 'Pat Nguyen' });
    const adminClient = await createApiClient({ role: 'admin' });
    const { body: update } = await adminClient.post(
      '/officer-updates',
      buildOfficerUpdate({
        affiliateId: local.id,
        changeType: 'replace',
        positionId: position.id,
        title: position.title,
        personName: 'Chris Dubois',
        effectiveDate: '2026-07-01',
      }),
    );
    await adminClient.post(`/review/${update.id}/accept`, {});

    await signInOnDate('2026-06-30');
    expect(await listOfficerNames()).toEqual(['Pat Nguyen']);
    await signInOnDate('2026-07-01');
    expect(await listOfficerNames()).toEqual(['Chris Dubois']);
  });

  test.each([
    ['gzip, deflate, br', 'gzip'],
    ['identity', undefined],
  ])('Accept-Encoding "%s" gets Content-Encoding %s', async (acceptEncoding, contentEncoding) => {
    const response = await staffClient.get('/affiliates', { 'Accept-Encoding': acceptEncoding });

    expect(response.headers['content-encoding']).toBe(contentEncoding);
    expect(response.body.items).toMatchObject([{ number: '214' }]);
  });
});

describe('GET /affiliates with If-None-Match', () => {
  test.each([{}, { 'Cache-Control': 'no-cache' }])(
    'returns 304 for an unchanged directory, with other headers %o',
    async headers => {
      const response = await staffClient.get('/affiliates', {
        'If-None-Match': await getEtag(),
        ...headers,
      });

      expect(response.status).toBe(304);
    },
  );

  test('returns 304 on a later date if no position started or ended', async () => {
    const etag = await getEtag();
    await signInOnDate('2026-06-11');

    const response = await staffClient.get('/affiliates', { 'If-None-Match': etag });

    expect(response.status).toBe(304);
  });

  test.each(['startDate', 'endDate'])('returns 200 on the %s of a position', async dateField => {
    await createPosition({ [dateField]: '2026-06-11' });
    const etag = await getEtag();
    await signInOnDate('2026-06-11');

    const response = await staffClient.get('/affiliates', { 'If-None-Match': etag });

    expect(response.status).toBe(200);
  });

  test.each([
    "insert into affiliates (number, name, type, address) values ('9', 'Harbor', 'local', 'Pier 1')",
    "update affiliates set name = 'Harbor Laborers'",
    "update officer_positions set phone = '312-555-0199'",
    'delete from officer_positions',
  ])('returns 200 after another connection runs: %s', async statement => {
    await createPosition();
    const etag = await getEtag();
    await runWithConnection(testServer.config.databaseUrl, db => db.execute(statement));

    const response = await staffClient.get('/affiliates', { 'If-None-Match': etag });

    expect(response.status).toBe(200);
  });

  test('returns 200 after a transaction commits later than a newer one', async () => {
    await createPosition();
    const etag = await runInTransaction(createTestContext(), async ({ db }) => {
      await db.execute(sql`update officer_positions set person_name = 'Chris Dubois'`);
      await createAffiliate();
      return getEtag();
    });

    const response = await staffClient.get('/affiliates', { 'If-None-Match': etag });

    expect(response.status).toBe(200);
  });

  test('returns 401 without a session', async () => {
    const response = await anonymousClient.get('/affiliates', { 'If-None-Match': await getEtag() });

    expect(response.status).toBe(401);
  });
});

describe('getDirectorySnapshot', () => {
  test('parallel and later calls share one snapshot', async () => {
    const getSnapshot = () => getDirectorySnapshot(createTestContext());

    const parallelSnapshots = await Promise.all(Array.from({ length: 20 }, getSnapshot));
    const laterSnapshot = await getSnapshot();

    expect(new Set([...parallelSnapshots, laterSnapshot]).size).toBe(1);
  });

  test('does not cache a failure', async () => {
    await testServer.db.execute(sql`alter table officer_positions rename to unavailable`);
    await expect(getDirectorySnapshot(createTestContext())).rejects.toThrow('officer_positions');
    await testServer.db.execute(sql`alter table unavailable rename to officer_positions`);

    const response = await staffClient.get('/affiliates');

    expect(response.status).toBe(200);
  });
});

describe('GET /affiliates/:id', () => {
  test('returns another affiliate with its officers', async () => {
    const otherLocal = await createAffiliate({ number: '508' });
    const position = await createPosition({ affiliateId: otherLocal.id });
    await createPosition({ affiliateId: local.id });

    const response = await staffClient.get(`/affiliates/${otherLocal.id}`);

    expect(response.body).toMatchObject({ number: '508', officers: [position] });
  });

  test('returns 404 for an unknown id', async () => {
    const response = await staffClient.get(`/affiliates/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});
