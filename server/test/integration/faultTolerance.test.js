// Submits reports to two production server processes while a process and connections are killed.
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { addMonths } from '../../contract/dates.js';
import { terminateConnections } from '../../dev/databases.js';
import { auditEvents, pctLines, pctReports } from '../../src/db/schema/index.js';
import { createApiClient } from '../support/apiClient.js';
import { createRates } from '../support/factories.js';
import { buildLines, buildPctReport } from '../support/requestBodies.js';
import { postReportToServer, startTemporaryServer } from '../support/temporaryServers.js';
import { testServer } from '../support/testServer.js';

const OFFICER_COUNT = 20;
const MONTH_COUNT = 50;
const FIRST_MONTH = '2020-01-01';
const RATE_CENTS = 3500;
const MAX_ATTEMPT_COUNT = 20;
const RETRY_DELAY_STEP_MS = 10;
const TEST_TIMEOUT_MS = 300_000;

/** Returns null for the outcomes that the app retries: a network error or a 5xx status. */
async function attemptSubmission(serverProcess, request) {
  // Another process may reuse the port of a killed server.
  if (serverProcess.childProcess.killed) {
    return null;
  }
  try {
    const response = await postReportToServer(serverProcess, request);
    const body = await response.json();
    return response.status >= 500 ? null : { status: response.status, body };
  } catch {
    return null;
  }
}

/** Alternates between `serverProcesses` until one confirms the report. Returns its id. */
async function submitWithRetries(serverProcesses, request) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const response = await attemptSubmission(serverProcesses[attemptIndex % 2], request);
    if (response) {
      expect(response.status, response.body.code).toBeOneOf([200, 201]);
      return response.body.id;
    }
    await setTimeout(attemptIndex * RETRY_DELAY_STEP_MS);
  }
  throw new Error(
    `No confirmation for month=${request.body.month} in ${MAX_ATTEMPT_COUNT} attempts`,
  );
}

/** Submits one report for each month, in order. */
async function submitMonthlyReports({ accessToken }, serverProcesses, onConfirmation) {
  for (let monthIndex = 0; monthIndex < MONTH_COUNT; monthIndex += 1) {
    const month = addMonths(FIRST_MONTH, monthIndex);
    const memberCount = 100 + monthIndex;
    const body = buildPctReport({ month, lines: buildLines({ full: memberCount }) });
    const id = await submitWithRetries(serverProcesses, {
      accessToken,
      idempotencyKey: randomUUID(),
      body,
    });
    await onConfirmation({ id, month, totalCents: memberCount * RATE_CENTS });
  }
}

function listStoredReports() {
  const { db } = testServer;
  const { id, month, totalCents } = pctReports;
  return db
    .select({
      id,
      month,
      totalCents,
      lineCount: sql`count(${pctLines.id})`.mapWith(Number),
      lineSumCents: sql`sum(${pctLines.lineTotalCents})`.mapWith(Number),
      auditEventCount: db.$count(auditEvents, eq(auditEvents.entityId, id)),
    })
    .from(pctReports)
    .leftJoin(pctLines, eq(pctLines.reportId, id))
    .groupBy(id)
    .orderBy(id);
}

test(
  'stores each of 1,000 confirmed reports once despite SIGKILL and terminated connections',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    // The child processes check sessions against the real clock.
    vi.useRealTimers();
    await createRates({ effectiveFrom: FIRST_MONTH, full: RATE_CENTS });
    const officers = await Promise.all(
      Array.from({ length: OFFICER_COUNT }, () => createApiClient({ role: 'officer' })),
    );
    const killedServer = await startTemporaryServer();
    const survivingServer = await startTemporaryServer();
    const confirmedReports = [];

    async function recordConfirmation(report) {
      const confirmedCount = confirmedReports.push(report);
      if (confirmedCount === 450) {
        killedServer.childProcess.kill('SIGKILL');
      }
      if ([150, 300, 600, 750, 900].includes(confirmedCount)) {
        await terminateConnections(testServer.config.databaseUrl);
      }
    }

    await Promise.all(
      officers.map(({ tokens }, officerIndex) =>
        submitMonthlyReports(
          tokens,
          officerIndex % 2 ? [killedServer, survivingServer] : [survivingServer, killedServer],
          recordConfirmation,
        ),
      ),
    );

    const expectedReports = confirmedReports
      .map(report => ({
        ...report,
        lineCount: 4,
        lineSumCents: report.totalCents,
        auditEventCount: 1,
      }))
      .sort((a, b) => (a.id < b.id ? -1 : 1));
    expect(expectedReports).toHaveLength(1000);
    expect(await listStoredReports()).toEqual(expectedReports);
    expect(await testServer.db.$count(auditEvents)).toBe(1000);
    expect(killedServer.childProcess.signalCode).toBe('SIGKILL');
    expect(survivingServer.logLines).toContainEqual(expect.stringContaining('Request failed'));
    expect((await fetch(`${survivingServer.url}/health`)).status).toBe(204);
  },
);
