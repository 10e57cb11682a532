// Databases and server processes that exist until the end of the current test.
import { onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { startServerProcess } from '../../dev/serverProcess.js';
import { testServer } from './testServer.js';

/** Returns the URL of a database without migrations. */
export async function createEmptyDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Like `startServerProcess`, by default on the database of the current test file. */
export async function startTemporaryServer(options) {
  const serverProcess = await startServerProcess({
    databaseUrl: testServer.config.databaseUrl,
    ...options,
  });
  onTestFinished(serverProcess.stop);
  return serverProcess;
}

export function postReportToServer({ url }, { accessToken, idempotencyKey, body }) {
  return fetch(`${url}/pct-reports`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': idempotencyKey,
    },
    body: JSON.stringify(body),
  });
}
