import { authJobs } from '../features/auth/auth.jobs.js';
import { filingJobs } from '../features/filing/filing.jobs.js';
import { sendMailJob } from '../mail/mail.service.js';

/**
 * @typedef {object} Job
 * @property {string} name The pg-boss queue name.
 * @property {import('pg-boss').Queue} [queueOptions] Retry and expiry settings.
 * @property {string} [cron] Runs the job on this schedule, in `config.timeZone`.
 * @property {(context: object, data: object) => Promise<void>} handler Its context also has
 *   `mailTransport`.
 */

/** @type {Job[]} */
export const jobs = [sendMailJob, ...authJobs, ...filingJobs];
