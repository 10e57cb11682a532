import { beforeEach, describe, expect, test, vi } from 'vitest';
import { dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import { pctLines } from '../../src/db/schema/index.js';
import { createApiClient } from '../support/apiClient.js';
import { createRates } from '../support/factories.js';
import { runWithTableLock, waitForBlockedQueries } from '../support/locks.js';
import { buildPctReport } from '../support/requestBodies.js';
import {
  createEmptyDatabase,
  postReportToServer,
  startTemporaryServer,
} from '../support/temporaryServers.js';
import { testServer } from '../support/testServer.js';

async function getHealthStatus({ url }) {
  return (await fetch(`${url}/health`)).status;
}

describe('start-up', () => {
  test('succeeds for two processes that start at once on a new database', async () => {
    const databaseUrl = await createEmptyDatabase();
    await migrateDatabase(databaseUrl);

    const results = await Promise.allSettled(
      [1, 2].map(() => startTemporaryServer({ databaseUrl }).then(getHealthStatus)),
    );

    expect(results).toEqual(Array(2).fill({ status: 'fulfilled', value: 204 }));
  });

  test('fails with one line if migrations are pending', async () => {
    const databaseUrl = await createEmptyDatabase();

    await expect(startTemporaryServer({ databaseUrl })).rejects.toThrow(
      /exitCode=1:\nDATABASE_URL has pending migrations.*$/,
    );
  });

  test('fails with one line if the database does not exist', async () => {
    const databaseUrl = await createEmptyDatabase();
    await dropDatabase(databaseUrl);

    await expect(startTemporaryServer({ databaseUrl })).rejects.toThrow(
      /exitCode=1:\nCannot connect to DATABASE_URL: .+$/,
    );
  });

  test('fails with one line if PORT is in use', async () => {
    const environment = { PORT: String(testServer.httpServer.address().port) };

    await expect(startTemporaryServer({ environment })).rejects.toThrow(
      /exitCode=1:\nCannot listen on .*EADDRINUSE$/,
    );
  });
});

describe('SIGTERM', () => {
  let serverProcess;
  let request;

  beforeEach(async () => {
    // The child process checks sessions against the real clock.
    vi.useRealTimers();
    await createRates();
    const { accessToken } = (await createApiClient()).tokens;
    request = { accessToken, idempotencyKey: 'local-draft-1', body: buildPctReport() };
    serverProcess = await startTemporaryServer();
  });

  test('lets a running request finish, then exits with code 0', async () => {
    let responsePromise;
    let exitPromise;

    await runWithTableLock(pctLines, async () => {
      responsePromise = postReportToServer(serverProcess, request);
      await waitForBlockedQueries(1);
      exitPromise = serverProcess.stop();
      await expect
        .poll(() => serverProcess.logLines.join(), { timeout: 30_000 })
        .toContain('Shutting down');
    });

    expect((await responsePromise).status).toBe(201);
    await exitPromise;
    expect(serverProcess.childProcess.exitCode).toBe(0);
  });

  test('aborts a request that stays blocked past the shutdown timeout', async () => {
    await runWithTableLock(pctLines, async () => {
      const errorPromise = postReportToServer(serverProcess, request).catch(error => error);
      await waitForBlockedQueries(1);

      await serverProcess.stop();

      expect(await errorPromise).toMatchObject({ message: 'fetch failed' });
    });
  });
});
