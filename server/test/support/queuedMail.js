import { sql } from 'drizzle-orm';
import { sendMailJob } from '../../src/mail/mail.service.js';
import { testServer } from './testServer.js';

/** Returns the MailMessages that wait in the job queue. The test server runs no worker. */
export async function listQueuedMail() {
  // Jobs of one transaction have the same created_on, so the recipient makes the order stable.
  const { rows } = await testServer.db.execute(
    sql`select data from pgboss.job where name = ${sendMailJob.name} and state = 'created'
        order by created_on, data->'to'->>'address'`,
  );
  return rows.map(row => row.data);
}
