// Mail is a queued job, so an SMTP outage delays it and fails no request.
import { enqueueJob } from '../jobs/enqueueJob.js';
import { SMTP_CONNECTION_COUNT } from './mailTransport.js';
import { renderMail } from './renderMail.js';

/**
 * @typedef {object} MailMessage Every string is plain text, already translated to `language`.
 * @property {{ name: string, address: string }} to
 * @property {string} language
 * @property {string} subject Also the heading of the HTML part.
 * @property {string[]} paragraphs
 * @property {string} [quotation] Text that a user wrote, such as a review comment.
 * @property {{ label: string, value: string }[]} [details]
 * @property {{ label: string, url: string }} [action]
 * @property {string} [footnote]
 */

const RETRY_DELAY_SECONDS = 60;
const RETRY_PERIOD_SECONDS = 4 * 24 * 60 * 60;
const ATTEMPT_TIMEOUT_SECONDS = 5 * 60;

/** The delay is fixed: pg-boss's backoff has no cap, and would wait hours after a long outage. */
export const MAIL_JOB_SETTINGS = {
  workerCount: SMTP_CONNECTION_COUNT,
  queueOptions: {
    retryDelay: RETRY_DELAY_SECONDS,
    retryBackoff: false,
    retryLimit: RETRY_PERIOD_SECONDS / RETRY_DELAY_SECONDS,
    expireInSeconds: ATTEMPT_TIMEOUT_SECONDS,
  },
};

/**
 * Enhanced status codes 5.1.1 to 5.1.3 mean that the address does not exist. Other 5xx replies,
 * such as a denied relay, can come from a wrong SMTP_URL, so that mail is kept for a retry.
 */
function isUnknownRecipientError(error) {
  return error.command === 'RCPT TO' && /^5\d\d[ -]5\.1\.[1-3]\b/.test(error.response);
}

/** @param {MailMessage} message */
export async function sendMail({ config, logger, mailTransport }, message) {
  const { to, subject } = message;
  try {
    await mailTransport.sendMail({
      from: config.mailFrom,
      to,
      subject,
      headers: { 'Auto-Submitted': 'auto-generated' },
      ...renderMail(message),
    });
  } catch (error) {
    if (!isUnknownRecipientError(error)) {
      throw error;
    }
    logger.warn({ error }, 'Mail discarded: unknown recipient');
  }
}

export const sendMailJob = { name: 'send-mail', ...MAIL_JOB_SETTINGS, handler: sendMail };

/** @param {MailMessage} message */
export function enqueueMail(context, message) {
  return enqueueJob(context, sendMailJob, message);
}
