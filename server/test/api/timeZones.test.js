import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { createOfficerPosition, createRates } from '../support/factories.js';
import { buildOfficerUpdate, buildPctReport } from '../support/requestBodies.js';
import { testServer } from '../support/testServer.js';

// Each date, with an effectiveDate that becomes more than one year old on that date.
const DATE_BOUNDARIES = [
  { date: '2026-07-01', expiringDate: '2025-06-30' },
  { date: '2027-01-01', expiringDate: '2025-12-31' },
  { date: '2028-03-01', expiringDate: '2027-02-28' },
  { date: '2029-03-01', expiringDate: '2028-02-29' },
];

describe.each([
  ['Pacific/Honolulu', '-10:00'],
  ['Pacific/Guam', '+10:00'],
])('TIME_ZONE=%s', (timeZone, utcOffset) => {
  beforeEach(async () => {
    testServer.config.timeZone = timeZone;
    await createRates();
  });

  /** Calls `sendRequest` as a new officer 1 ms before `date` starts, and again when it starts. */
  async function sendAroundMidnight(date, sendRequest) {
    const midnight = Date.parse(`${date}T00:00:00${utcOffset}`);
    vi.setSystemTime(midnight - 1);
    const earlierResponse = await sendRequest(await createApiClient());
    vi.setSystemTime(midnight);
    const laterResponse = await sendRequest(await createApiClient());
    return { earlierResponse, laterResponse };
  }

  test.each(DATE_BOUNDARIES)(
    'allows the month $date from its first local midnight',
    async ({ date }) => {
      const { earlierResponse, laterResponse } = await sendAroundMidnight(date, client =>
        client.post('/pct-reports', buildPctReport({ month: date })),
      );

      expect(earlierResponse.body.fieldErrors).toEqual({ month: 'month_in_future' });
      expect(laterResponse.body.month).toBe(date);
    },
  );

  test.each(DATE_BOUNDARIES)(
    'allows effectiveDate $expiringDate until $date starts',
    async ({ date, expiringDate }) => {
      const { earlierResponse, laterResponse } = await sendAroundMidnight(date, client =>
        client.post('/officer-updates', buildOfficerUpdate({ effectiveDate: expiringDate })),
      );

      expect(earlierResponse.body.effectiveDate).toBe(expiringDate);
      expect(laterResponse.body.fieldErrors).toEqual({ effectiveDate: 'effective_date_too_old' });
    },
  );

  test('lists an officer whose term starts on February 29 from local midnight', async () => {
    const { earlierResponse, laterResponse } = await sendAroundMidnight(
      '2028-02-29',
      async client => {
        await createOfficerPosition({ affiliateId: client.affiliateId, startDate: '2028-02-29' });
        return client.get(`/affiliates/${client.affiliateId}`);
      },
    );

    expect(earlierResponse.body.officers).toEqual([]);
    expect(laterResponse.body.officers).toMatchObject([{ startDate: '2028-02-29' }]);
  });
});
