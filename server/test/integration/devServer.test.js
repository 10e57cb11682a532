import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { PassThrough } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { promisify, stripVTControlCharacters } from 'node:util';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import accounts from '../../../dev/accounts.json' with { type: 'json' };
import { createConsoleLogger } from '../../dev/consoleLogger.js';
import { createConsoleMailTransport } from '../../dev/consoleMailTransport.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { prepareDatabase } from '../../dev/prepareDatabase.js';
import { seedDatabase } from '../../dev/seed/seedDatabase.js';
import { createApp } from '../../src/app.js';
import { runWithConnection } from '../../src/db/database.js';
import { affiliates } from '../../src/db/schema/index.js';
import { sendMail } from '../../src/mail/mail.service.js';
import { createUser } from '../support/factories.js';
import { createTestContext, testServer } from '../support/testServer.js';

const ENTRY_POINT_PATH = fileURLToPath(new URL('../../dev/main.js', import.meta.url));

test('creates, migrates and seeds a missing database', async () => {
  const databaseUrl = await createTemporaryDatabase();
  await dropDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  await prepareDatabase({ ...testServer, config: { ...testServer.config, databaseUrl } });

  expect(await runWithConnection(databaseUrl, db => db.$count(affiliates))).toBe(43);
});

test('does not seed a database that has a user', async () => {
  await createUser({ role: 'admin' });

  await prepareDatabase(testServer);

  expect(await testServer.db.$count(affiliates)).toBe(0);
});

test('rolls back a seed that fails', async () => {
  await createUser({ role: 'admin', email: accounts.admin.email });

  await expect(seedDatabase(createTestContext())).rejects.toMatchObject({
    cause: { constraint: 'users_email_unique' },
  });

  expect(await testServer.db.$count(affiliates)).toBe(0);
});

test('exits with one line that names DATABASE_URL if the connection fails', async () => {
  const tcpServer = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');
  onTestFinished(() => tcpServer.close());
  const env = { DATABASE_URL: `postgres://127.0.0.1:${tcpServer.address().port}/tradehall` };

  const result = promisify(execFile)(process.execPath, [ENTRY_POINT_PATH], { env });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot connect to DATABASE_URL: .+\n$/),
  });
});

test('prints mail with its recipient and link', async () => {
  const outputStream = new PassThrough({ encoding: 'utf8' });
  const mailTransport = createConsoleMailTransport(outputStream);

  await sendMail(
    { ...testServer, mailTransport },
    {
      to: { name: 'Lee Fontaine', address: 'lee@local214.example' },
      language: 'en',
      subject: 'Welcome',
      paragraphs: [],
      action: { label: 'Set password', url: 'https://tradehall.example/set-password?token=abc' },
    },
  );

  const output = outputStream.read();
  expect(output).toContain('Lee Fontaine <lee@local214.example>');
  expect(output).toContain('https://tradehall.example/set-password?token=abc');
});

test('logs a request as one line', async () => {
  const outputStream = new PassThrough({ encoding: 'utf8' });
  const app = createApp({ ...testServer, logger: createConsoleLogger(outputStream) });

  await supertest(app).get('/health');

  const [line] = await once(outputStream, 'data');
  expect(stripVTControlCharacters(line)).toMatch(/^\[[\d:]+\] INFO: GET \/health 204 \d+ ms\n$/);
});
