// Upgrades the database of every released schema, and reads it with the current server.
import { getTableName, is, Table } from 'drizzle-orm';
import supertest from 'supertest';
import { beforeEach, describe, expect, test } from 'vitest';
import { createApp } from '../../src/app.js';
import { openDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import * as schema from '../../src/db/schema/index.js';
import { PASSWORD } from '../support/accountRequests.js';
import { recordStoredData } from '../support/recordStoredData.js';
import {
  dumpTables,
  readFixtures,
  restoreFixture,
  writeFixture,
} from '../support/storedDataFixtures.js';
import { createEmptyDatabase } from '../support/temporaryServers.js';
import { testServer } from '../support/testServer.js';

test('the recorder fills every table except the two that hold counters', async () => {
  const fixture = await recordStoredData();
  if (process.env.WRITE_FIXTURE) {
    await writeFixture(fixture);
  }

  const emptyTableNames = Object.values(schema)
    .filter(value => is(value, Table))
    .map(getTableName)
    .filter(tableName => !fixture.rowsByTable[tableName]?.length);

  expect(emptyTableNames.sort()).toEqual(['directory_version', 'rate_limits']);
});

describe.each(await readFixtures())('rows from migration $migrationTag', fixture => {
  const { rowsByTable, responseByUrl, committedRequests } = fixture;
  let databaseUrl;
  let app;

  beforeEach(async () => {
    databaseUrl = await createEmptyDatabase();
    await restoreFixture(databaseUrl, fixture);
    await migrateDatabase(databaseUrl);
    const db = openDatabase(databaseUrl, testServer.logger);
    app = createApp({ ...testServer, db });
    return () => db.$client.end();
  });

  async function createSignedInAgent(role) {
    const { email } = rowsByTable.users.find(user => user.role === role);
    const agent = supertest.agent(app);
    const { body } = await agent
      .post('/auth/login')
      .send({ email, password: PASSWORD })
      .expect(200);
    return agent.auth(body.accessToken, { type: 'bearer' });
  }

  test('the later migrations keep every stored value', async () => {
    const migratedRowsByTable = await dumpTables(databaseUrl, Object.keys(rowsByTable));

    for (const [tableName, rows] of Object.entries(rowsByTable)) {
      const expectedRows = rows.map(row => expect.objectContaining(row));
      expect(migratedRowsByTable[tableName], tableName).toEqual(
        expect.arrayContaining(expectedRows),
      );
    }
  });

  test('the API returns every record as it did then', async () => {
    const adminAgent = await createSignedInAgent('admin');

    for (const [url, expectedBody] of Object.entries(responseByUrl)) {
      expect((await adminAgent.get(url)).body, url).toMatchObject(expectedBody);
    }
  });

  test('the retry of a request that committed before the upgrade is a replay', async () => {
    const officerAgent = await createSignedInAgent('officer');

    for (const { url, headers, body, recordId } of committedRequests) {
      const response = await officerAgent.post(url).set(headers).send(body);
      expect([response.status, response.body.id]).toEqual([200, recordId]);
    }
  });
});
