import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { auditEvents } from '../../src/db/schema/index.js';
import { runWithTableLock, waitForBlockedQueries } from '../support/locks.js';
import {
  clients,
  createSubmission,
  OFFICER_UPDATE,
  PCT_REPORT,
  setUpSubmissionTest,
  SUBMISSION_RESOURCES,
} from '../support/submissions.js';

beforeEach(setUpSubmissionTest);

function sendDecision(decision, { id, version }, client = clients.admin) {
  return client.post(`/review/${id}/${decision}`, { comment: 'Wrong month', version });
}

describe('GET /review-queue', () => {
  test('lists both kinds by time of receipt, oldest first', async () => {
    vi.setSystemTime('2026-06-10T16:03:00Z');
    const third = await createSubmission(PCT_REPORT, {
      month: '2026-04-01',
      signedAt: '2026-05-01T12:00:00Z',
    });
    vi.setSystemTime('2026-06-10T16:01:00Z');
    const first = await createSubmission(PCT_REPORT, { month: '2026-05-01' });
    vi.setSystemTime('2026-06-10T16:02:00Z');
    const second = await createSubmission(OFFICER_UPDATE);

    const response = await clients.admin.get('/review-queue');

    expect(response.body.items.map(item => item.id)).toEqual([first.id, second.id, third.id]);
  });

  test.each(['draft', 'returned', 'accepted'])('omits records with status %s', async status => {
    await createSubmission(PCT_REPORT, { status });
    await createSubmission(OFFICER_UPDATE, { status });

    const response = await clients.admin.get('/review-queue');

    expect(response.body).toMatchObject({
      items: [],
      countByKind: { pct_report: 0, officer_update: 0 },
    });
  });

  test('filters the items by kind and still counts every kind', async () => {
    const { id } = await createSubmission(PCT_REPORT);
    await createSubmission(OFFICER_UPDATE);
    await createSubmission(OFFICER_UPDATE);

    const response = await clients.admin.get('/review-queue?kind=pct_report');

    expect(response.body).toMatchObject({
      items: [{ id }],
      countByKind: { pct_report: 1, officer_update: 2 },
    });
  });

  test('pages through 51 records with the same submittedAt in id order', async () => {
    const resources = [PCT_REPORT, ...Array(50).fill(OFFICER_UPDATE)];
    const submissions = await Promise.all(resources.map(resource => createSubmission(resource)));

    const { body: firstPage } = await clients.admin.get('/review-queue');
    const { body: secondPage } = await clients.admin.get('/review-queue?page=2');

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.items, ...secondPage.items].map(item => item.id)).toEqual(
      submissions.map(submission => submission.id).sort(),
    );
  });

  test.each(['officer', 'staff'])('returns 403 for role %s', async role => {
    expect((await clients[role].get('/review-queue')).status).toBe(403);
  });
});

describe.each([
  ['accept', { status: 'accepted', reviewComment: null }],
  ['return', { status: 'returned', reviewComment: 'Wrong month' }],
])('POST /review/:id/%s', (decision, expectedFields) => {
  test.each(SUBMISSION_RESOURCES)('shows the decision to the author of a $kind', async resource => {
    const { id } = await createSubmission(resource);

    await sendDecision(decision, { id, version: 1 });

    const response = await clients.officer.get(`${resource.path}/${id}`);
    expect(response.body).toMatchObject({ ...expectedFields, version: 2 });
  });

  test.each(['draft', 'returned'])('returns invalid_status for status %s', async status => {
    const report = await createSubmission(PCT_REPORT, { status });

    expect((await sendDecision(decision, report)).body.code).toBe('invalid_status');
  });

  test('returns version_conflict if the record was resubmitted after the reviewer read it', async () => {
    const { id, version } = await createSubmission(PCT_REPORT, { status: 'returned' });
    await clients.officer.put(`/pct-reports/${id}`, PCT_REPORT.buildBody({ version }));

    expect((await sendDecision(decision, { id, version: 1 })).body.code).toBe('version_conflict');
  });

  test('returns 404 for an unknown id', async () => {
    expect((await sendDecision(decision, { id: randomUUID() })).status).toBe(404);
  });

  test('returns 403 for the officer who signed the record', async () => {
    const report = await createSubmission(PCT_REPORT);

    expect((await sendDecision(decision, report, clients.officer)).status).toBe(403);
  });
});

describe('returning', () => {
  test('requires a comment', async () => {
    const { id } = await createSubmission(PCT_REPORT);

    const response = await clients.admin.post(`/review/${id}/return`, { comment: ' \n ' });

    expect(response.body.fieldErrors).toEqual({ comment: 'required' });
  });

  test('is allowed for an accepted report', async () => {
    const report = await createSubmission(PCT_REPORT, { status: 'accepted' });

    expect((await sendDecision('return', report)).body.status).toBe('returned');
  });

  test('is refused for an accepted officer update', async () => {
    const update = await createSubmission(OFFICER_UPDATE, { status: 'accepted' });

    expect((await sendDecision('return', update)).body.code).toBe('invalid_status');
  });
});

test.each(SUBMISSION_RESOURCES)(
  'applies one of a parallel accept and return of a $kind',
  async resource => {
    const submission = await createSubmission(resource);
    let responsePromises;

    await runWithTableLock(auditEvents, async () => {
      responsePromises = [sendDecision('accept', submission), sendDecision('return', submission)];
      await waitForBlockedQueries(2);
    });

    const responses = await Promise.all(responsePromises);
    const { body: storedSubmission } = await clients.admin.get(`${resource.path}/${submission.id}`);
    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
    expect(storedSubmission).toEqual(responses.find(response => response.ok).body);
  },
);
