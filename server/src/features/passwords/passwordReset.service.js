// A job looks up the account, so neither the response nor its timing reveals whether one exists.
import { and, eq } from 'drizzle-orm';
import { users } from '../../db/schema/index.js';
import { runInTransaction } from '../../db/transactions.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { MAIL_JOB_SETTINGS } from '../../mail/mail.service.js';
import { consumeRateLimit } from '../auth/rateLimits.service.js';
import { lockUser } from '../users/userRows.service.js';
import { enqueuePasswordLink } from './passwordMail.service.js';

function processPasswordReset(context, { email }) {
  return runInTransaction(context, async transaction => {
    const user = await lockUser(transaction, and(eq(users.email, email), eq(users.active, true)));
    if (user) {
      await enqueuePasswordLink(transaction, user.id);
    }
  });
}

export const processPasswordResetJob = {
  name: 'process-password-reset',
  queueOptions: MAIL_JOB_SETTINGS.queueOptions,
  handler: processPasswordReset,
};

/** Mails a link if `email` has an active account. */
export async function requestPasswordReset(context, { email }, clientAddress) {
  await consumeRateLimit(context, 'passwordResetByAddress', clientAddress);
  await consumeRateLimit(context, 'passwordResetByEmail', email);
  await enqueueJob(context, processPasswordResetJob, { email });
}
