// The test server queues the mail, and the workers of a real server process send it.
import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startServerProcess } from '../../dev/serverProcess.js';
import { startSmtpServer, UNKNOWN_RECIPIENT_DOMAIN } from '../../dev/smtpServer.js';
import { sendPasswordLinkJob } from '../../src/features/passwords/passwordMail.service.js';
import { enqueueMail, sendMailJob } from '../../src/mail/mail.service.js';
import { buildUserInput } from '../support/accountRequests.js';
import { anonymousClient, createApiClient } from '../support/apiClient.js';
import { createUser } from '../support/factories.js';
import { getRecipientAddress } from '../support/mailDelivery.js';
import { buildMailMessage } from '../support/mailMessages.js';
import { testServer } from '../support/testServer.js';

const WAIT_OPTIONS = { timeout: 40_000 };
const SECONDS_PER_DAY = 24 * 60 * 60;

let smtpServer;
let serverProcess;

beforeEach(async () => {
  smtpServer = await startSmtpServer();
  serverProcess = await startServerProcess({
    databaseUrl: testServer.config.databaseUrl,
    environment: { SMTP_URL: smtpServer.url },
  });
});

afterEach(async () => {
  await serverProcess.stop();
  await smtpServer.stop();
});

/** Resolves to the rows of `job` in `state`, once there are `expectedCount` of them. */
function waitForJobs(job, state, expectedCount) {
  return vi.waitUntil(async () => {
    const { rows } = await testServer.db.execute(
      sql`select * from pgboss.job where name = ${job.name} and state = ${state}`,
    );
    return rows.length === expectedCount && rows;
  }, WAIT_OPTIONS);
}

test('adds a user while SMTP is down, and sends the invite when SMTP returns', async () => {
  const adminClient = await createApiClient({ role: 'admin' });
  await smtpServer.stop();

  const response = await adminClient.post('/users', buildUserInput({ role: 'admin' }));
  await waitForJobs(sendPasswordLinkJob, 'retry', 1);
  smtpServer = await startSmtpServer({ port: Number(new URL(smtpServer.url).port) });
  // Skips the retry delay.
  await testServer.db.execute(sql`update pgboss.job set start_after = now()`);

  const message = await smtpServer.waitForMessage(({ text }) => text.includes('/set-password'));
  expect(response.status).toBe(201);
  expect(getRecipientAddress(message)).toBe('ann@union.example');
});

test('mails a link after a password reset request', async () => {
  const { email } = await createUser();

  await anonymousClient.post('/auth/forgot', { email });

  const message = await smtpServer.waitForMessage(({ text }) => text.includes('/set-password'));
  expect(getRecipientAddress(message)).toBe(email);
});

test('retries a failed message every minute for 4 days', async () => {
  await smtpServer.stop();

  await enqueueMail(testServer, buildMailMessage());

  const [row] = await waitForJobs(sendMailJob, 'retry', 1);
  expect(row).toMatchObject({ retry_delay: 60, retry_backoff: false });
  expect(row.retry_limit * row.retry_delay).toBe(4 * SECONDS_PER_DAY);
});

test('sends 200 messages once each, after one to an unknown recipient', async () => {
  const addresses = Array.from({ length: 200 }, (_, index) => `officer${index}@union.example`);

  for (const address of [`nobody@${UNKNOWN_RECIPIENT_DOMAIN}`, ...addresses]) {
    await enqueueMail(testServer, buildMailMessage({ address }));
  }

  await waitForJobs(sendMailJob, 'completed', 201);
  expect(smtpServer.messages.map(getRecipientAddress).sort()).toEqual(addresses.sort());
});

test('keeps running when the database fails to record a job’s result', async () => {
  await testServer.db.execute(
    sql`alter table pgboss.job add constraint reject_completion check (state <> 'completed') not valid`,
  );
  onTestFinished(() =>
    testServer.db.execute(sql`alter table pgboss.job drop constraint reject_completion`),
  );
  await enqueueMail(testServer, buildMailMessage());
  await vi.waitUntil(
    () => serverProcess.logLines.join().includes('reject_completion'),
    WAIT_OPTIONS,
  );

  const response = await fetch(`${serverProcess.url}/health`);

  expect(response.status).toBe(204);
});
