// Gives each test file its own database and server, and each test empty tables and a fixed clock.
import { once } from 'node:events';
import { is, sql, Table } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, inject, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import { openDatabase } from '../../src/db/database.js';
import * as schema from '../../src/db/schema/index.js';
import { createHttpServer } from '../../src/http/httpServer.js';
import { startJobQueue } from '../../src/jobs/jobQueue.js';
import { createLogger } from '../../src/logger.js';
import { TEST_START_TIME, testServer } from './testServer.js';

const tables = Object.values(schema).filter(value => is(value, Table));

beforeAll(async () => {
  testServer.config = parseConfig({
    DATABASE_URL: await createTemporaryDatabase(inject('templateUrl')),
    PUBLIC_URL: 'https://tradehall.example',
    SMTP_URL: 'smtp://mail.example',
    MAIL_FROM: 'Tradehall <tradehall@union.example>',
  });
  testServer.logger = createLogger({ write: line => testServer.logLines.push(line) });
  testServer.db = openDatabase(testServer.config.databaseUrl, testServer.logger);
  testServer.jobQueue = await startJobQueue(testServer);
  testServer.httpServer = createHttpServer(createApp(testServer)).listen(0, '127.0.0.1');
  await once(testServer.httpServer, 'listening');
});

beforeEach(async () => {
  vi.setSystemTime(TEST_START_TIME);
  testServer.logLines = [];
  await testServer.db.execute(sql`truncate ${sql.join(tables, sql`, `)}`);
  await testServer.db.execute(sql`delete from pgboss.job`);
});

afterAll(async () => {
  vi.useRealTimers();
  testServer.httpServer.close();
  await testServer.jobQueue.stop({ graceful: false });
  await testServer.db.$client.end();
  await dropDatabase(testServer.config.databaseUrl);
});
