import nodemailer from 'nodemailer';

export const SMTP_CONNECTION_COUNT = 5;

const CONNECTION_TIMEOUT_MS = 15_000;
const SOCKET_TIMEOUT_MS = 60_000;

/** Returns a pooled SMTP transport. Its timeouts keep a stalled server from holding a worker. */
export function createMailTransport(smtpUrl) {
  return nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections: SMTP_CONNECTION_COUNT,
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
}
