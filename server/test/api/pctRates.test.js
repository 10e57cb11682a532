import { beforeEach, describe, expect, test } from 'vitest';
import { auditEvents } from '../../src/db/schema/index.js';
import { createApiClient } from '../support/apiClient.js';
import { createRates } from '../support/factories.js';
import { buildPctReport } from '../support/requestBodies.js';
import { testServer } from '../support/testServer.js';

const JULY_RATE = { category: 'full', rateCents: 3650, effectiveFrom: '2026-07-01' };

let adminClient;
let officerClient;

beforeEach(async () => {
  adminClient = await createApiClient({ role: 'admin' });
  officerClient = await createApiClient({ role: 'officer' });
});

describe('POST /pct-rates', () => {
  test('adds the rate to the schedule', async () => {
    const response = await adminClient.post('/pct-rates', JULY_RATE);

    const { body: schedule } = await officerClient.get('/pct-rates');
    expect(response.status).toBe(201);
    expect(schedule).toEqual({ items: [{ id: response.body.id, ...JULY_RATE }], dueDay: 20 });
  });

  test('returns 409 duplicate_rate for a second rate of one category and month', async () => {
    await adminClient.post('/pct-rates', JULY_RATE);

    const response = await adminClient.post('/pct-rates', { ...JULY_RATE, rateCents: 9900 });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('duplicate_rate');
  });

  test.each([{ category: 'retiree' }, { effectiveFrom: '2026-08-01' }])(
    'accepts a second rate that differs in %o',
    async overrides => {
      await adminClient.post('/pct-rates', JULY_RATE);

      const response = await adminClient.post('/pct-rates', { ...JULY_RATE, ...overrides });

      expect(response.status).toBe(201);
    },
  );

  test('creates one rate for 20 parallel requests', async () => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => adminClient.post('/pct-rates', JULY_RATE)),
    );

    expect(responses.filter(response => response.status === 201)).toHaveLength(1);
    expect(responses.filter(response => response.body.code === 'duplicate_rate')).toHaveLength(19);
  });

  test.each([
    ['rateCents', -1, 'rate_range'],
    ['rateCents', 1_000_001, 'rate_range'],
    ['rateCents', 36.5, 'amount_invalid'],
    ['effectiveFrom', '2026-07-15', 'month_invalid'],
    ['category', 'honorary', 'required'],
  ])('rejects %s=%s with %s', async (field, value, fieldCode) => {
    const response = await adminClient.post('/pct-rates', { ...JULY_RATE, [field]: value });

    expect(response.body.fieldErrors).toEqual({ [field]: fieldCode });
  });

  test('records an audit event with the rate', async () => {
    const { body: rate } = await adminClient.post('/pct-rates', JULY_RATE);

    expect(await testServer.db.select().from(auditEvents)).toMatchObject([
      {
        entityType: 'pct_rate',
        entityId: rate.id,
        action: 'created',
        actorId: adminClient.user.id,
        details: JULY_RATE,
      },
    ]);
  });

  test('returns 403 for an officer', async () => {
    const response = await officerClient.post('/pct-rates', JULY_RATE);

    expect(response.status).toBe(403);
  });
});

describe('DELETE /pct-rates/:id', () => {
  let fullRate;
  let otherRates;

  beforeEach(async () => {
    [fullRate, ...otherRates] = await createRates({ full: 3500 });
  });

  test('removes only that rate from the schedule', async () => {
    const response = await adminClient.delete(`/pct-rates/${fullRate.id}`);

    const { body: schedule } = await adminClient.get('/pct-rates');
    expect(response.status).toBe(204);
    expect(schedule.items).toEqual(otherRates);
  });

  test('leaves a filed report unchanged', async () => {
    const { body: report } = await officerClient.post('/pct-reports', buildPctReport());

    await adminClient.delete(`/pct-rates/${fullRate.id}`);

    const response = await officerClient.get(`/pct-reports/${report.id}`);
    expect(response.body).toEqual(report);
  });

  test('records an audit event with the deleted rate', async () => {
    await adminClient.delete(`/pct-rates/${fullRate.id}`);

    expect(await testServer.db.select().from(auditEvents)).toMatchObject([
      { entityId: fullRate.id, action: 'deleted', details: { category: 'full', rateCents: 3500 } },
    ]);
  });

  test('returns 404 to one of two parallel requests', async () => {
    const deleteRate = () => adminClient.delete(`/pct-rates/${fullRate.id}`);

    const responses = await Promise.all([deleteRate(), deleteRate()]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 404]);
  });

  test('returns 403 for an officer', async () => {
    const response = await officerClient.delete(`/pct-rates/${fullRate.id}`);

    expect(response.status).toBe(403);
  });
});
