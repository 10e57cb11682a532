import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createApiClient, readSuccessBody } from '../support/apiClient.js';
import { createAffiliate, createRates } from '../support/factories.js';
import { createAffiliateWithReport } from '../support/filedReports.js';
import { buildPctReport } from '../support/requestBodies.js';
import { TEST_START_TIME } from '../support/testServer.js';

// Both functions sign in again, because a test may have moved the clock past a session's end.

async function getMayFilingStatus() {
  const adminClient = await createApiClient({ role: 'admin' });
  const response = await adminClient.get('/pct-filing-status?month=2026-05-01');
  return response.body;
}

async function resubmitForMay({ id, affiliateId, version }) {
  const officerClient = await createApiClient({ role: 'officer', affiliateId });
  await readSuccessBody(
    officerClient.put(`/pct-reports/${id}`, buildPctReport({ month: '2026-05-01', version })),
  );
}

beforeEach(async () => {
  await createRates();
});

describe('GET /pct-filing-status', () => {
  test('returns the due date and zeros for a month with no affiliates', async () => {
    expect(await getMayFilingStatus()).toEqual({
      month: '2026-05-01',
      dueDate: '2026-06-20',
      totalCents: 0,
      countByStatus: { missing: 0, returned: 0, submitted: 0, accepted: 0 },
      items: [],
    });
  });

  test('lists a submitted report with its figures', async () => {
    const { report } = await createAffiliateWithReport({ status: 'submitted' });

    const { items } = await getMayFilingStatus();

    expect(items).toEqual([
      {
        affiliateId: report.affiliateId,
        affiliate: report.affiliate,
        status: 'submitted',
        reportId: report.id,
        totalCents: 425_000,
        memberCount: 130,
        submittedAt: TEST_START_TIME,
        daysLate: 0,
        lastFiledMonth: '2026-05-01',
      },
    ]);
  });

  test('lists a draft as missing, without its figures', async () => {
    await createAffiliateWithReport({ status: 'draft' });

    const { items } = await getMayFilingStatus();

    expect(items).toMatchObject([
      { status: 'missing', reportId: null, totalCents: null, memberCount: null, submittedAt: null },
    ]);
  });

  test('counts every status and totals only the submitted and accepted reports', async () => {
    for (const status of ['draft', 'returned', 'submitted', 'accepted']) {
      await createAffiliateWithReport({ status });
    }
    await createAffiliateWithReport({ status: 'accepted', month: '2026-04-01' });

    const { totalCents, countByStatus } = await getMayFilingStatus();

    expect(totalCents).toBe(2 * 425_000);
    expect(countByStatus).toEqual({ missing: 2, returned: 1, submitted: 1, accepted: 1 });
  });

  test('lists an affiliate with no report only from its firstPctMonth', async () => {
    await createAffiliate({ number: '1', firstPctMonth: '2026-05-01' });
    await createAffiliate({ number: '2', firstPctMonth: '2026-06-01' });
    await createAffiliate({ number: '3', firstPctMonth: null });

    const { items } = await getMayFilingStatus();

    expect(items).toMatchObject([{ affiliate: { number: '1' }, status: 'missing' }]);
  });

  test('lists the report of an affiliate that owes none, with a null daysLate', async () => {
    await createAffiliateWithReport({ affiliate: { firstPctMonth: null } });

    const { items } = await getMayFilingStatus();

    expect(items).toMatchObject([{ status: 'submitted', totalCents: 425_000, daysLate: null }]);
  });

  test('orders affiliates by the numeric value of their number', async () => {
    for (const number of ['131', '17A', '88', '9', '17']) {
      await createAffiliate({ number });
    }

    const { items } = await getMayFilingStatus();

    expect(items.map(item => item.affiliate.number)).toEqual(['9', '17', '17A', '88', '131']);
  });

  test('ignores returned reports and drafts in lastFiledMonth', async () => {
    const { officerClient } = await createAffiliateWithReport({
      status: 'returned',
      month: '2026-04-01',
    });
    await officerClient.post(
      '/pct-reports',
      buildPctReport({ status: 'draft', month: '2026-03-01' }),
    );
    await officerClient.post('/pct-reports', buildPctReport({ month: '2026-02-01' }));
    await officerClient.post('/pct-reports', buildPctReport({ month: '2026-01-01' }));

    const { items } = await getMayFilingStatus();

    expect(items).toMatchObject([{ lastFiledMonth: '2026-02-01' }]);
  });
});

describe('daysLate of a report that is due on June 20 in America/New_York', () => {
  const cases = [
    { time: '2026-06-10T12:00:00-04:00', daysLate: 0 },
    { time: '2026-06-20T23:59:00-04:00', daysLate: 0 },
    { time: '2026-06-21T00:01:00-04:00', daysLate: 1 },
    { time: '2026-07-10T12:00:00-04:00', daysLate: 20 },
  ];

  test.each(cases)('is $daysLate if it is missing at $time', async ({ time, daysLate }) => {
    await createAffiliate();
    vi.setSystemTime(time);

    const { items } = await getMayFilingStatus();

    expect(items).toMatchObject([{ status: 'missing', daysLate }]);
  });

  test.each(cases)('stays $daysLate if it was submitted at $time', async ({ time, daysLate }) => {
    vi.setSystemTime(time);
    await createAffiliateWithReport();
    vi.setSystemTime('2026-09-01T12:00:00-04:00');

    const { items } = await getMayFilingStatus();

    expect(items).toMatchObject([{ status: 'submitted', daysLate }]);
  });

  test('is 0 if it was submitted on time, returned, and corrected on June 25', async () => {
    const { report } = await createAffiliateWithReport({ status: 'returned' });
    vi.setSystemTime('2026-06-25T12:00:00-04:00');
    await resubmitForMay(report);

    const { items } = await getMayFilingStatus();

    expect(items).toMatchObject([{ status: 'submitted', daysLate: 0 }]);
  });

  test('is 5 if a returned April report was resubmitted as May’s on June 25', async () => {
    const { report } = await createAffiliateWithReport({ status: 'returned', month: '2026-04-01' });
    vi.setSystemTime('2026-06-25T12:00:00-04:00');
    await resubmitForMay(report);

    const { items } = await getMayFilingStatus();

    expect(items).toMatchObject([{ status: 'submitted', daysLate: 5 }]);
  });
});

describe.each(['/pct-filing-status', '/pct-filing-status.csv'])('a rejected GET %s', path => {
  test.each(['officer', 'staff'])('returns 403 for the %s role', async role => {
    const client = await createApiClient({ role });

    const response = await client.get(`${path}?month=2026-05-01`);

    expect(response.status).toBe(403);
  });

  test.each(['', '?month=2026-05-02', '?month=2026-13-01'])(
    'returns 400 for the query "%s"',
    async query => {
      const adminClient = await createApiClient({ role: 'admin' });

      const response = await adminClient.get(path + query);

      expect(response.status).toBe(400);
      expect(response.body.fieldErrors).toHaveProperty('month');
    },
  );
});
