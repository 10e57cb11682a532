import { beforeEach, describe, expect, test, vi } from 'vitest';
import { auditEvents, pctLines, pctReports } from '../../src/db/schema/index.js';
import { signInUser } from '../support/apiClient.js';
import { createAffiliate, createRates, updateUserRow } from '../support/factories.js';
import { runWithTableLock, waitForBlockedQueries } from '../support/locks.js';
import { countParallelStatuses } from '../support/parallelRequests.js';
import { buildOfficerUpdate, buildPctReport } from '../support/requestBodies.js';
import {
  clients,
  createSubmission,
  setUpSubmissionTest,
  SUBMISSION_RESOURCES,
} from '../support/submissions.js';
import { testServer } from '../support/testServer.js';

const KEY_HEADER = { 'Idempotency-Key': 'local-draft-1' };

beforeEach(setUpSubmissionTest);

function postReport(overrides) {
  return clients.officer.post('/pct-reports', buildPctReport(overrides), KEY_HEADER);
}

describe.each(SUBMISSION_RESOURCES)('a repeated key on $path', resource => {
  const { path, buildBody } = resource;

  test('returns the record with 200 for the same POST body', async () => {
    const firstResponse = await clients.officer.post(path, buildBody(), KEY_HEADER);

    const response = await clients.officer.post(path, buildBody(), KEY_HEADER);

    expect([firstResponse.status, response.status]).toEqual([201, 200]);
    expect(response.body).toEqual(firstResponse.body);
  });

  test('applies the same PUT body once', async () => {
    const { id } = await createSubmission(resource, { status: 'draft' });
    const body = buildBody({ version: 1 });
    await clients.officer.put(`${path}/${id}`, body, KEY_HEADER);

    const response = await clients.officer.put(`${path}/${id}`, body, KEY_HEADER);

    expect(response.body).toMatchObject({ status: 'submitted', version: 2 });
  });

  test('returns 409 idempotency_conflict with existingId for another body', async () => {
    const { body: draft } = await clients.officer.post(
      path,
      buildBody({ status: 'draft' }),
      KEY_HEADER,
    );

    const response = await clients.officer.post(
      path,
      buildBody({ status: 'submitted' }),
      KEY_HEADER,
    );

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({ code: 'idempotency_conflict', existingId: draft.id });
  });
});

describe('Idempotency-Key', () => {
  test('gives one report and no error for 50 parallel submissions with one key', async () => {
    const countByStatus = await countParallelStatuses(50, () => postReport());

    expect(countByStatus).toEqual({ 200: 49, 201: 1 });
    expect(await testServer.db.$count(pctReports)).toBe(1);
    expect(await testServer.db.$count(auditEvents)).toBe(1);
  });

  test('ignores the order of the body’s properties', async () => {
    await postReport();
    const reorderedBody = Object.fromEntries(Object.entries(buildPctReport()).reverse());

    const response = await clients.officer.post('/pct-reports', reorderedBody, KEY_HEADER);

    expect(response.status).toBe(200);
  });

  test('is separate for each user', async () => {
    const body = buildOfficerUpdate({ status: 'draft' });
    await clients.officer.post('/officer-updates', body, KEY_HEADER);

    const response = await clients.staff.post('/officer-updates', body, KEY_HEADER);

    expect(response.status).toBe(201);
  });

  test('stays unused after a rejected request', async () => {
    const rejectedResponse = await postReport({ month: '2026-07-01' });

    const response = await postReport({ month: '2026-05-01' });

    expect([rejectedResponse.status, response.status]).toEqual([400, 201]);
  });

  test.each([0, 201])('is invalid with a length of %i', async keyLength => {
    const headers = { 'Idempotency-Key': 'k'.repeat(keyLength) };

    const response = await clients.officer.post('/pct-reports', buildPctReport(), headers);

    expect(response.body.fieldErrors).toEqual({ 'idempotency-key': 'invalid' });
  });
});

describe('a replay', () => {
  test('returns the signed total after the rates change', async () => {
    await postReport({ month: '2026-05-01' });
    await createRates({ effectiveFrom: '2026-05-01', full: 3600 });

    const response = await postReport({ month: '2026-05-01' });

    expect(response.body.totalCents).toBe(425_000);
  });

  test('succeeds after the officer becomes staff', async () => {
    await postReport();
    await updateUserRow(clients.officer.user, { role: 'staff' });

    expect((await postReport()).status).toBe(200);
  });

  test('succeeds after effectiveDate becomes more than a year old', async () => {
    const body = buildOfficerUpdate({ effectiveDate: '2025-06-10' });
    await clients.officer.post('/officer-updates', body, KEY_HEADER);
    vi.setSystemTime('2026-06-11T16:00:00Z');
    const officerClient = await signInUser(clients.officer.user);

    const response = await officerClient.post('/officer-updates', body, KEY_HEADER);

    expect(response.status).toBe(200);
  });

  test('does not resubmit a report that was returned since', async () => {
    const { body: report } = await postReport();
    await clients.admin.post(`/review/${report.id}/return`, { comment: 'Recount' });

    expect((await postReport()).body.status).toBe('returned');
  });

  test('returns the total and the lines of one version during an edit', async () => {
    await postReport();
    let responsePromise;

    await runWithTableLock(pctLines, async db => {
      await db.update(pctReports).set({ totalCents: 0 });
      await db.update(pctLines).set({ memberCount: 0, lineTotalCents: 0 });
      responsePromise = postReport();
      await waitForBlockedQueries(1);
    });

    const { body: report } = await responsePromise;
    expect([report.totalCents, report.lines[0].lineTotalCents]).toEqual([0, 0]);
  });

  test('does not recreate a deleted draft', async () => {
    const { body: draft } = await postReport({ status: 'draft' });
    await clients.officer.delete(`/pct-reports/${draft.id}`);

    expect((await postReport({ status: 'draft' })).status).toBe(404);
  });

  test('returns 404 after the user moves to another affiliate', async () => {
    await postReport();
    await updateUserRow(clients.officer.user, { affiliateId: (await createAffiliate()).id });

    expect((await postReport()).status).toBe(404);
  });
});
