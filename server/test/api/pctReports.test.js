import { beforeEach, describe, expect, test } from 'vitest';
import { PCT_CATEGORIES } from '../../contract/enums.js';
import { pctLines, pctReports } from '../../src/db/schema/index.js';
import { createApiClient } from '../support/apiClient.js';
import { createRates } from '../support/factories.js';
import { runWithTableLock, waitForBlockedQueries } from '../support/locks.js';
import { buildLines, buildPctReport } from '../support/requestBodies.js';
import {
  clients,
  createSubmission,
  PCT_REPORT,
  setUpSubmissionTest,
} from '../support/submissions.js';
import { testServer } from '../support/testServer.js';

beforeEach(setUpSubmissionTest);

function postReport(overrides) {
  return clients.officer.post('/pct-reports', buildPctReport(overrides));
}

describe('totals', () => {
  test('computes the total from the lines and the adjustment, whatever totalCents is sent', async () => {
    const response = await postReport({
      lines: buildLines({ full: 120, retiree: 10 }),
      adjustmentCents: -2000,
      adjustmentNote: 'One member billed twice',
      totalCents: 1,
    });

    expect(response.status).toBe(201);
    expect(response.body.totalCents).toBe(423_000);
  });

  test('totals 100,000 members in every category at 9,999 cents exactly', async () => {
    await createRates({
      effectiveFrom: '2026-05-01',
      full: 9999,
      reduced: 9999,
      apprentice: 9999,
      retiree: 9999,
    });
    const lines = PCT_CATEGORIES.map(category => ({
      category,
      memberCount: 100_000,
      rateCents: 9999,
    }));

    const { body: report } = await postReport({ lines });

    expect(report.lines.map(line => line.lineTotalCents)).toEqual(Array(4).fill(999_900_000));
    expect(report.totalCents).toBe(3_999_600_000);
  });

  test('stores a negative total', async () => {
    const response = await postReport({
      lines: buildLines({ retiree: 1 }),
      adjustmentCents: -1_000_000_000,
      adjustmentNote: 'Overpayment',
    });

    expect(response.body.totalCents).toBe(-999_999_500);
  });

  test('replaces the lines and the total on an edit', async () => {
    const { id, version } = await createSubmission(PCT_REPORT, { status: 'draft' });

    const { body: report } = await clients.officer.put(
      `/pct-reports/${id}`,
      buildPctReport({ lines: buildLines({ reduced: 3 }), version }),
    );

    expect(report.lines.map(line => line.memberCount)).toEqual([0, 3, 0, 0]);
    expect(report.totalCents).toBe(6000);
  });

  test.each(['/pct-reports/:id', '/pct-reports', '/review-queue'])(
    'GET %s returns the total and the lines of one version during an edit',
    async path => {
      const { id } = await createSubmission(PCT_REPORT, { lines: buildLines({ full: 120 }) });
      let responsePromise;

      await runWithTableLock(pctLines, async db => {
        responsePromise = clients.admin.get(path.replace(':id', id));
        await waitForBlockedQueries(1);
        await db.update(pctReports).set({ totalCents: 0 });
        await db.update(pctLines).set({ memberCount: 0, lineTotalCents: 0 });
      });

      const { body } = await responsePromise;
      const report = body.items?.[0] ?? body;
      expect([report.totalCents, report.lines[0].lineTotalCents]).toEqual([420_000, 420_000]);
    },
  );
});

describe('lines', () => {
  test('are returned in category order', async () => {
    const { body: report } = await postReport({ lines: buildLines({}).reverse() });

    expect(report.lines.map(line => line.category)).toEqual(PCT_CATEGORIES);
  });

  test('give one field error for an array of 80,000 items', async () => {
    const response = await postReport({ lines: Array(80_000).fill({}) });

    expect(response.body.fieldErrors).toEqual({ lines: 'lines_incomplete' });
  });
});

describe('rates', () => {
  test('returns 409 rates_changed and stores nothing if a rate differs from the schedule', async () => {
    await createRates({ effectiveFrom: '2026-05-01', full: 3600 });

    const response = await postReport({ month: '2026-05-01' });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('rates_changed');
    expect(await testServer.db.$count(pctReports)).toBe(0);
  });

  test('applies the rates of the report’s month, not the current ones', async () => {
    await createRates({ effectiveFrom: '2026-06-01', full: 3600 });

    const response = await postReport({ month: '2026-05-01' });

    expect(response.body.lines[0]).toMatchObject({ category: 'full', rateCents: 3500 });
  });

  test('does not reprice a signed report that is accepted after a rate change', async () => {
    const { id } = await createSubmission(PCT_REPORT, { month: '2026-05-01' });
    await createRates({ effectiveFrom: '2026-05-01', full: 3600 });

    const response = await clients.admin.post(`/review/${id}/accept`);

    expect(response.body.totalCents).toBe(425_000);
  });

  test('rejects a month before the first rate', async () => {
    const response = await postReport({ month: '2024-12-01' });

    expect(response.body.fieldErrors).toEqual({ month: 'month_without_rates' });
  });
});

describe('one report per affiliate and month', () => {
  test.each(['draft', 'submitted', 'returned', 'accepted'])(
    'returns 409 duplicate_month if the month has a report with status %s',
    async status => {
      const { id } = await createSubmission(PCT_REPORT, { month: '2026-03-01', status });

      const response = await postReport({ month: '2026-03-01' });

      expect(response.status).toBe(409);
      expect(response.body).toEqual({
        code: 'duplicate_month',
        message: 'A report for this month already exists.',
        existingId: id,
      });
    },
  );

  test('returns duplicate_month when an edit moves a draft to a month that has a report', async () => {
    const marchReport = await createSubmission(PCT_REPORT, { month: '2026-03-01' });
    const { id, version } = await createSubmission(PCT_REPORT, {
      month: '2026-04-01',
      status: 'draft',
    });

    const response = await clients.officer.put(
      `/pct-reports/${id}`,
      buildPctReport({ month: '2026-03-01', version }),
    );

    expect(response.body).toMatchObject({ code: 'duplicate_month', existingId: marchReport.id });
  });

  test('allows the month again after its report is deleted', async () => {
    const { id, month } = await createSubmission(PCT_REPORT, { status: 'returned' });
    await clients.officer.delete(`/pct-reports/${id}`);

    expect((await postReport({ month })).status).toBe(201);
  });

  test('creates one report for 50 parallel requests with different keys', async () => {
    const responses = await Promise.all(Array.from({ length: 50 }, () => postReport()));

    expect(responses.filter(response => response.status === 201)).toHaveLength(1);
    expect(responses.filter(response => response.body.code === 'duplicate_month')).toHaveLength(49);
    expect(await testServer.db.$count(pctReports)).toBe(1);
  });
});

describe('previousLines', () => {
  test.each(['submitted', 'returned', 'accepted'])(
    'has the lines of the previous month’s %s report',
    async status => {
      const { lines } = await createSubmission(PCT_REPORT, { month: '2025-12-01', status });

      const response = await postReport({ month: '2026-01-01' });

      expect(response.body.previousLines).toEqual(lines);
    },
  );

  test('ignores the previous month’s draft', async () => {
    await createSubmission(PCT_REPORT, { month: '2026-04-01', status: 'draft' });

    expect((await postReport({ month: '2026-05-01' })).body.previousLines).toBeNull();
  });

  test('ignores another affiliate’s report', async () => {
    const otherOfficerClient = await createApiClient({ role: 'officer' });
    await otherOfficerClient.post('/pct-reports', buildPctReport({ month: '2026-04-01' }));

    expect((await postReport({ month: '2026-05-01' })).body.previousLines).toBeNull();
  });
});
