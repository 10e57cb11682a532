import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../../src/db/database.js';
import { enqueueRemindersJob } from '../../src/features/filing/filing.jobs.js';
import { enqueueReminders } from '../../src/features/filing/reminders.service.js';
import { startJobQueue, startWorkers } from '../../src/jobs/jobQueue.js';
import { sendMailJob } from '../../src/mail/mail.service.js';
import { createAffiliate, createRates, createUser } from '../support/factories.js';
import { createAffiliateWithReport } from '../support/filedReports.js';
import { listQueuedMail } from '../support/queuedMail.js';
import { createTestContext, testServer } from '../support/testServer.js';

// The report for May 2026 is due on June 20.
const DUE_SOON_DATE = '2026-06-15';
const OVERDUE_DATE = '2026-06-21';

/** Runs the job on `currentDate` and returns the mail that this run queued. */
async function runReminderJob(currentDate) {
  const earlierMail = await listQueuedMail();
  await enqueueReminders({ ...createTestContext(), currentDate });
  return (await listQueuedMail()).slice(earlierMail.length);
}

describe('reminders to an affiliate with no reports', () => {
  let affiliateId;

  beforeEach(async () => {
    ({ id: affiliateId } = await createAffiliate({ number: '214', firstPctMonth: '2016-01-01' }));
  });

  test('go to each active officer and to nobody else', async () => {
    await createUser({ affiliateId, email: 'dana@union.example' });
    await createUser({ affiliateId, email: 'ray@union.example' });
    await createUser({ affiliateId, active: false });
    await createUser({ affiliateId, role: 'staff' });
    await createUser({ role: 'admin' });

    const mail = await runReminderJob(DUE_SOON_DATE);

    expect(mail.map(({ to }) => to.address)).toEqual(['dana@union.example', 'ray@union.example']);
  });

  test.each([
    ['en', 'Local 214: the May 2026 PCT report is due June 20, 2026'],
    ['es', 'Local 214: el informe PCT de mayo de 2026 vence el 20 de junio de 2026'],
    ['fr', 'Section 214\u00A0: le rapport de capitation pour mai 2026 est attendu le 20 juin 2026'],
  ])('use the officer’s language, %s', async (language, subject) => {
    await createUser({ affiliateId, language });

    expect(await runReminderJob(DUE_SOON_DATE)).toMatchObject([{ language, subject }]);
  });

  test('greet the officer by name', async () => {
    await createUser({ affiliateId, fullName: 'Dana Walsh', language: 'es' });

    const [message] = await runReminderJob(DUE_SOON_DATE);

    expect(message.paragraphs[0]).toBe('Hola, Dana Walsh:');
  });

  test('are sent only on June 15 and 21, and only for May, by a run on each day of June', async () => {
    await createUser({ affiliateId });
    const sentMail = [];

    for (let day = 1; day <= 30; day += 1) {
      const mail = await runReminderJob(`2026-06-${String(day).padStart(2, '0')}`);
      sentMail.push(...mail.map(({ subject }) => ({ day, subject })));
    }

    expect(sentMail).toEqual([
      { day: 15, subject: 'Local 214: the May 2026 PCT report is due June 20, 2026' },
      { day: 21, subject: 'Local 214: the May 2026 PCT report is overdue' },
    ]);
  });

  test('resume with only the overdue one after an outage from June 15 to 23', async () => {
    await createUser({ affiliateId });

    expect(await runReminderJob('2026-06-24')).toMatchObject([
      { subject: 'Local 214: the May 2026 PCT report is overdue' },
    ]);
  });

  test('reach a first officer who is added after the first run', async () => {
    await runReminderJob(DUE_SOON_DATE);
    await createUser({ affiliateId });

    expect(await runReminderJob(DUE_SOON_DATE)).toHaveLength(1);
  });

  test('are queued once by the next run if a run fails after its first mail', async () => {
    await createUser({ affiliateId });
    await createUser({ affiliateId });
    const send = vi
      .fn()
      .mockImplementationOnce((...args) => testServer.jobQueue.send(...args))
      .mockRejectedValue(new Error('Connection lost'));
    const failingContext = {
      ...createTestContext(),
      currentDate: DUE_SOON_DATE,
      jobQueue: { send },
    };
    await expect(enqueueReminders(failingContext)).rejects.toThrow('Connection lost');

    await runReminderJob(DUE_SOON_DATE);

    expect(await listQueuedMail()).toHaveLength(2);
  });

  test('are queued once by 8 concurrent runs', async () => {
    await createUser({ affiliateId });

    await Promise.all(Array.from({ length: 8 }, () => runReminderJob(DUE_SOON_DATE)));

    expect(await listQueuedMail()).toHaveLength(1);
  });
});

describe('the affiliates that are reminded about May', () => {
  test.each([
    { status: 'draft', mailCount: 1 },
    { status: 'submitted', mailCount: 0 },
    { status: 'returned', mailCount: 0 },
    { status: 'accepted', mailCount: 0 },
  ])('a report with status $status gives mailCount=$mailCount', async ({ status, mailCount }) => {
    await createRates();
    await createAffiliateWithReport({ status });

    expect(await runReminderJob(OVERDUE_DATE)).toHaveLength(mailCount);
  });

  test.each([
    { firstPctMonth: '2026-05-01', mailCount: 1 },
    { firstPctMonth: '2026-06-01', mailCount: 0 },
    { firstPctMonth: null, mailCount: 0 },
  ])(
    'firstPctMonth=$firstPctMonth gives mailCount=$mailCount',
    async ({ firstPctMonth, mailCount }) => {
      const affiliate = await createAffiliate({ firstPctMonth });
      await createUser({ affiliateId: affiliate.id });

      expect(await runReminderJob(OVERDUE_DATE)).toHaveLength(mailCount);
    },
  );
});

describe('two job queues in one process, with workers on one database', () => {
  async function startQueueWithWorkers(mailTransport) {
    const { config, logger } = testServer;
    const db = openDatabase(config.databaseUrl, logger);
    const jobQueue = await startJobQueue({ db, logger });
    onTestFinished(async () => {
      await jobQueue.stop({ graceful: false });
      await db.$client.end();
    });
    await startWorkers({ db, jobQueue, config, logger, mailTransport });
  }

  function countUnfinishedJobs() {
    return testServer.db.$count(
      sql`pgboss.job`,
      sql`name in ${[enqueueRemindersJob.name, sendMailJob.name]} and state <> 'completed'`,
    );
  }

  test('send each reminder once when the job runs twice', async () => {
    vi.setSystemTime(`${DUE_SOON_DATE}T09:00:00-04:00`);
    const officers = await Promise.all(Array.from({ length: 20 }, () => createUser()));
    const mailTransport = { sendMail: vi.fn() };
    await testServer.jobQueue.send(enqueueRemindersJob.name);
    await testServer.jobQueue.send(enqueueRemindersJob.name);

    await Promise.all([startQueueWithWorkers(mailTransport), startQueueWithWorkers(mailTransport)]);
    await expect.poll(countUnfinishedJobs, { timeout: 30_000 }).toBe(0);

    const recipients = mailTransport.sendMail.mock.calls.map(([message]) => message.to.address);
    expect(recipients.sort()).toEqual(officers.map(officer => officer.email).sort());
  });
});
