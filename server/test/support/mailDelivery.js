// Runs mail jobs on demand against a loopback SMTP server. The test server runs no worker.
import { startSmtpServer } from '../../dev/smtpServer.js';
import { sendPasswordLinkJob } from '../../src/features/passwords/passwordMail.service.js';
import { processPasswordResetJob } from '../../src/features/passwords/passwordReset.service.js';
import { sendMailJob } from '../../src/mail/mail.service.js';
import { createMailTransport } from '../../src/mail/mailTransport.js';
import { createTestContext, testServer } from './testServer.js';

/** Sends all queued mail. Returns the parsed messages, those with a password link last. */
export async function deliverQueuedMail() {
  const smtpServer = await startSmtpServer();
  const mailTransport = createMailTransport(smtpServer.url);
  try {
    for (const job of [sendMailJob, processPasswordResetJob, sendPasswordLinkJob]) {
      for (const { data } of await testServer.jobQueue.fetch(job.name, { batchSize: 100 })) {
        await job.handler({ ...createTestContext(), mailTransport }, data);
      }
    }
    return smtpServer.messages;
  } finally {
    mailTransport.close();
    await smtpServer.stop();
  }
}

export function getRecipientAddress(message) {
  return message.to.value[0].address;
}

export function getLinkToken(message) {
  return message.text.match(/\/set-password\?token=(\S+)/)[1];
}
