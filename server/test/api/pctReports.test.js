import { beforeEach, describe, expect, test } from 'vitest';
import { pctReports } from '../../src/db/schema/index.js';
import { createApiClient } from '../support/apiClient.js';
import { createRates } from '../support/factories.js';
import { buildLines, buildPctReport } from '../support/requestBodies.js';
import { testServer } from '../support/testServer.js';

let officerClient;

beforeEach(async () => {
  await createRates();
  officerClient = await createApiClient({ role: 'officer' });
});

describe('POST /pct-reports', () => {
  test('computes the total from the lines and the adjustment', async () => {
    const response = await officerClient.post(
      '/pct-reports',
      buildPctReport({
        lines: buildLines({ full: 120, retiree: 10 }),
        adjustmentCents: -2000,
        adjustmentNote: 'One member billed twice',
      }),
    );

    expect(response.status).toBe(201);
    expect(response.body.totalCents).toBe(423_000);
  });

  test('creates one report for 50 parallel requests with different keys', async () => {
    const responses = await Promise.all(
      Array.from({ length: 50 }, () => officerClient.post('/pct-reports', buildPctReport())),
    );

    expect(responses.filter(response => response.status === 201)).toHaveLength(1);
    expect(responses.filter(response => response.body.code === 'duplicate_month')).toHaveLength(49);
    expect(await testServer.db.$count(pctReports)).toBe(1);
  });

  test('adds the report to the review queue', async () => {
    const adminClient = await createApiClient({ role: 'admin' });
    const { body: report } = await officerClient.post('/pct-reports', buildPctReport());

    const response = await adminClient.get('/review-queue');

    expect(response.body.items).toMatchObject([{ id: report.id, kind: 'pct_report' }]);
  });
});
