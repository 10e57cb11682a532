import { beforeEach, describe, expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { createAffiliate, createMember } from '../support/factories.js';

let staffClient;
let affiliateId;

beforeEach(async () => {
  staffClient = await createApiClient({ role: 'staff' });
  affiliateId = staffClient.affiliateId;
});

describe('GET /pct-roster-counts', () => {
  test('counts active and retired members in all four categories, zeros included', async () => {
    await createMember({ affiliateId, status: 'active', pctCategory: 'full' });
    await createMember({ affiliateId, status: 'active', pctCategory: 'full' });
    await createMember({ affiliateId, status: 'retired', pctCategory: 'retiree' });

    const response = await staffClient.get('/pct-roster-counts');

    expect(response.body.items).toEqual([
      { category: 'full', memberCount: 2 },
      { category: 'reduced', memberCount: 0 },
      { category: 'apprentice', memberCount: 0 },
      { category: 'retiree', memberCount: 1 },
    ]);
  });

  test.each(['suspended', 'withdrawn'])('does not count a %s member', async status => {
    await createMember({ affiliateId, status, pctCategory: 'full' });

    const response = await staffClient.get('/pct-roster-counts');

    expect(response.body.items).toContainEqual({ category: 'full', memberCount: 0 });
  });

  test('does not count a member of another affiliate', async () => {
    const otherAffiliate = await createAffiliate();
    await createMember({ affiliateId: otherAffiliate.id, pctCategory: 'full' });

    const response = await staffClient.get('/pct-roster-counts');

    expect(response.body.items).toContainEqual({ category: 'full', memberCount: 0 });
  });

  test('returns 403 for the id of another affiliate', async () => {
    const otherAffiliate = await createAffiliate();

    const response = await staffClient.get(`/pct-roster-counts?affiliateId=${otherAffiliate.id}`);

    expect(response.status).toBe(403);
  });

  test('counts the affiliate that an admin names', async () => {
    const adminClient = await createApiClient({ role: 'admin' });
    await createMember({ affiliateId, pctCategory: 'apprentice' });

    const response = await adminClient.get(`/pct-roster-counts?affiliateId=${affiliateId}`);

    expect(response.body.items).toContainEqual({ category: 'apprentice', memberCount: 1 });
  });

  test.each([
    ['no', ''],
    ['an unknown', '?affiliateId=00000000-0000-4000-8000-000000000000'],
  ])('returns a field error if an admin names %s affiliate', async (description, query) => {
    const adminClient = await createApiClient({ role: 'admin' });

    const response = await adminClient.get(`/pct-roster-counts${query}`);

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toEqual({ affiliateId: 'affiliate_required' });
  });
});
