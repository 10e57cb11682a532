// Mail is a queued job, so an SMTP outage delays it and fails no request.
import { enqueueJob } from '../jobs/enqueueJob.js';

/**
 * @typedef {object} MailMessage Every string is plain text, already translated to `language`.
 * @property {{ name: string, address: string }} to
 * @property {string} language
 * @property {string} subject
 * @property {string[]} paragraphs
 * @property {string} [quotation] Text that a user wrote, such as a review comment.
 * @property {{ label: string, url: string }} [action]
 */

/** @param {MailMessage} message */
export async function sendMail({ config, mailTransport }, message) {
  const { to, subject, paragraphs, quotation, action } = message;
  const text = [...paragraphs, quotation, action?.url].filter(Boolean).join('\n\n');
  await mailTransport.sendMail({ from: config.mailFrom, to, subject, text });
}

export const sendMailJob = {
  name: 'send-mail',
  queueOptions: { retryLimit: 14, retryDelay: 5, retryBackoff: true },
  handler: sendMail,
};

/** @param {MailMessage} message */
export function enqueueMail(context, message) {
  return enqueueJob(context, sendMailJob, message);
}
