import { sql } from 'drizzle-orm';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { auditEvents, pctReports } from '../../src/db/schema/index.js';
import { listQueuedMail } from '../support/queuedMail.js';
import { buildLines, buildPctReport, SIGNATURE_SVG } from '../support/requestBodies.js';
import {
  clients,
  createSubmission,
  PCT_REPORT,
  setUpSubmissionTest,
  SUBMISSION_RESOURCES,
} from '../support/submissions.js';
import { testServer } from '../support/testServer.js';

beforeEach(setUpSubmissionTest);

function listStoredEvents() {
  return testServer.db.select().from(auditEvents).orderBy(auditEvents.id);
}

test.each(SUBMISSION_RESOURCES)(
  'lists each state change of a $kind with its actor',
  async resource => {
    const { path, buildBody } = resource;
    const { id } = await createSubmission(resource, { status: 'draft' });
    await clients.officer.put(`${path}/${id}`, buildBody({ version: 1 }));
    await clients.admin.post(`/review/${id}/return`, { comment: 'Wrong date' });
    await clients.officer.put(`${path}/${id}`, buildBody({ version: 3 }));

    const response = await clients.admin.post(`/review/${id}/accept`);

    expect(response.body.auditEvents).toMatchObject([
      { action: 'drafted', actorName: 'Sam Ortiz' },
      { action: 'submitted', actorName: 'Dana Walsh' },
      { action: 'returned', actorName: 'Robin Clarke', comment: 'Wrong date' },
      { action: 'submitted', actorName: 'Dana Walsh' },
      { action: 'accepted', actorName: 'Robin Clarke' },
    ]);
  },
);

test('keeps the signed content in the submit event after the report is edited', async () => {
  const lines = buildLines({ full: 120 });
  const { id, version } = await createSubmission(PCT_REPORT, { status: 'returned', lines });

  await clients.staff.put(
    `/pct-reports/${id}`,
    buildPctReport({ status: 'draft', lines: buildLines({ full: 1 }), version }),
  );

  const [submitEvent] = await listStoredEvents();
  expect(submitEvent.details).toMatchObject({
    lines,
    totalCents: 420_000,
    signatureSvg: SIGNATURE_SVG,
    signerName: 'Dana Walsh',
  });
});

test.each(SUBMISSION_RESOURCES)('keeps the events of a deleted $kind', async resource => {
  const { id } = await createSubmission(resource, { status: 'returned' });

  await clients.officer.delete(`${resource.path}/${id}`);

  const events = await listStoredEvents();
  expect(events.map(event => event.action)).toEqual(['submitted', 'returned', 'deleted']);
});

test.each([
  ['UPDATE', db => db.update(auditEvents).set({ actorName: 'Someone else' })],
  ['DELETE', db => db.delete(auditEvents)],
])('the database rejects %s on audit_events', async (operation, runStatement) => {
  await createSubmission(PCT_REPORT);

  await expect(runStatement(testServer.db)).rejects.toMatchObject({
    cause: { message: `audit_events is append-only: ${operation} is not allowed` },
  });
});

test('rolls back the report, its event and its mail if the last write fails', async () => {
  const { db } = testServer;
  await db.execute(sql`alter table idempotency_keys add constraint reject_all check (false)`);
  onTestFinished(() => db.execute(sql`alter table idempotency_keys drop constraint reject_all`));

  const response = await clients.staff.post('/pct-reports', buildPctReport({ status: 'draft' }));

  expect(response.status).toBe(500);
  expect(await db.$count(pctReports)).toBe(0);
  expect(await listStoredEvents()).toEqual([]);
  expect(await listQueuedMail()).toEqual([]);
});
