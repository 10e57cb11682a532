import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../dev/databases.js';
import { createApp } from '../../src/app.js';
import { openDatabase } from '../../src/db/database.js';
import { anonymousClient } from '../support/apiClient.js';
import { createEmptyDatabase } from '../support/temporaryServers.js';
import { testServer } from '../support/testServer.js';

function openTemporaryPool(databaseUrl) {
  const db = openDatabase(databaseUrl, testServer.logger);
  onTestFinished(() => db.$client.end());
  return db;
}

function getHealth(db) {
  return supertest(createApp({ ...testServer, db })).get('/health');
}

test('returns 204 without a token when the database responds', async () => {
  expect((await anonymousClient.get('/health')).status).toBe(204);
});

test('returns 503 unavailable when the database refuses the connection', async () => {
  const databaseUrl = await createEmptyDatabase();
  await dropDatabase(databaseUrl);

  const response = await getHealth(openTemporaryPool(databaseUrl));

  expect(response.status).toBe(503);
  expect(response.body.code).toBe('unavailable');
});

test('returns 503 when an open connection stops responding', async () => {
  const db = openTemporaryPool(testServer.config.databaseUrl);
  db.$client.on('connect', client => client.connection.stream.pause());

  expect((await getHealth(db)).status).toBe(503);
});
