import { authJobs } from '../features/auth/auth.jobs.js';
import { filingJobs } from '../features/filing/filing.jobs.js';
import { sendPasswordLinkJob } from '../features/passwords/passwordMail.service.js';
import { processPasswordResetJob } from '../features/passwords/passwordReset.service.js';
import { sendMailJob } from '../mail/mail.service.js';

/**
 * @typedef {object} Job
 * @property {string} name The pg-boss queue name.
 * @property {import('pg-boss').Queue} [queueOptions] Retry and expiry settings.
 * @property {number} [workerCount] How many jobs one process runs at a time; 1 by default.
 * @property {string} [cron] Runs the job on this schedule, in `config.timeZone`.
 * @property {(context: object, data: object) => Promise<void>} handler Its context also has
 *   `mailTransport`.
 */

/** @type {Job[]} */
export const jobs = [
  sendMailJob,
  sendPasswordLinkJob,
  processPasswordResetJob,
  ...authJobs,
  ...filingJobs,
];
