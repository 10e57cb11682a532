import { buildPctReport } from '../../../server/test/support/requestBodies.js';
import { startMockServer } from '../mockServer.js';
import { createMockClient } from './mockClient.js';

const IDEMPOTENCY_HEADERS = { 'Idempotency-Key': 'draft-1' };

let mockServer;
let officerClient;
let adminClient;

beforeEach(async () => {
  mockServer = await startMockServer();
  officerClient = createMockClient(mockServer, 'officer');
  adminClient = createMockClient(mockServer, 'admin');
});

afterEach(() => mockServer.stop());

test('creates a report with its computed total', async () => {
  const response = await officerClient.post('/pct-reports', buildPctReport());

  expect(response).toMatchObject({ status: 201, body: { totalCents: 425_000, version: 1 } });
});

test('stores no signature with a draft', async () => {
  const { body } = await officerClient.post('/pct-reports', buildPctReport({ status: 'draft' }));

  expect(body).toMatchObject({ status: 'draft', signatureSvg: null, signerId: null });
});

test('forbids staff to submit', async () => {
  const staffClient = createMockClient(mockServer, 'staff');

  expect((await staffClient.post('/pct-reports', buildPctReport())).status).toBe(403);
});

test('returns duplicate_month for a second report in the same month', async () => {
  const { id, month } = mockServer.addSubmission('staff', 'pct_report');

  const { body } = await officerClient.post('/pct-reports', buildPctReport({ month }));

  expect(body).toMatchObject({ code: 'duplicate_month', existingId: id });
});

test('replays a write whose response was lost', async () => {
  const postReport = () =>
    officerClient.post('/pct-reports', buildPctReport(), IDEMPOTENCY_HEADERS);
  mockServer.setFailure('lost_response');
  await expect(postReport()).rejects.toThrow('fetch failed');
  mockServer.setFailure(null);

  expect((await postReport()).status).toBe(200);
  expect(mockServer.store.submissions).toHaveLength(1);
});

test('returns idempotency_conflict for a used key with another body', async () => {
  const postReport = month =>
    officerClient.post('/pct-reports', buildPctReport({ month }), IDEMPOTENCY_HEADERS);
  await postReport('2026-03-01');

  expect((await postReport('2026-04-01')).body.code).toBe('idempotency_conflict');
});

test('returns version_conflict for a stale version', async () => {
  const { id } = mockServer.addSubmission('officer', 'pct_report');
  mockServer.reviewSubmission(id, { status: 'returned', comment: 'Recount.' });

  const { body } = await officerClient.put(`/pct-reports/${id}`, buildPctReport({ version: 1 }));

  expect(body.code).toBe('version_conflict');
});

test('records the history of a returned and resubmitted report', async () => {
  const { id } = mockServer.addSubmission('officer', 'pct_report');
  await adminClient.post(`/review/${id}/return`, { comment: 'Recount.' });

  const { body } = await officerClient.put(`/pct-reports/${id}`, buildPctReport({ version: 2 }));

  expect(body.auditEvents).toMatchObject([
    { action: 'submitted' },
    { action: 'returned', comment: 'Recount.' },
    { action: 'submitted' },
  ]);
});

test('returns 404 for a report of another local', async () => {
  const { id } = mockServer.addSubmission('otherOfficer', 'pct_report');

  expect((await officerClient.get(`/pct-reports/${id}`)).status).toBe(404);
});

test('deletes a draft', async () => {
  const { id } = mockServer.addSubmission('staff', 'officer_update');

  await officerClient.delete(`/officer-updates/${id}`);

  expect(mockServer.store.submissions).toEqual([]);
});

test('changes the directory when an update is accepted', async () => {
  const position = mockServer.store.officerPositions.find(
    ({ personName }) => personName === 'Pat Nguyen',
  );
  const { id } = mockServer.addSubmission('officer', 'officer_update', {
    changeType: 'replace',
    positionId: position.id,
    title: position.title,
    personName: 'Chris Dubois',
  });

  await adminClient.post(`/review/${id}/accept`);

  const { officers } = (await officerClient.get(`/affiliates/${position.affiliateId}`)).body;
  expect(officers.filter(({ title }) => title === position.title)).toMatchObject([
    { personName: 'Chris Dubois' },
  ]);
});
