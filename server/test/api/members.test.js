import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { duesPayments } from '../../src/db/schema/index.js';
import { createApiClient } from '../support/apiClient.js';
import { createAffiliate, createMember } from '../support/factories.js';
import { testServer } from '../support/testServer.js';

let local;
let otherLocal;
let officerClient;

beforeEach(async () => {
  local = await createAffiliate({ number: '214', name: 'Lakeshore Laborers' });
  otherLocal = await createAffiliate({ number: '508' });
  officerClient = await createApiClient({ role: 'officer', affiliateId: local.id });
});

function createMembers(memberCount) {
  return Promise.all(
    Array.from({ length: memberCount }, () => createMember({ affiliateId: local.id })),
  );
}

describe('GET /members', () => {
  test('a row has the list’s fields, and no contact details or SSN digits', async () => {
    const listedValues = {
      memberNumber: '2140001',
      firstName: 'Ana',
      lastName: 'Muñoz',
      status: 'active',
      paidThrough: '2026-06-30',
      affiliateId: local.id,
    };
    const member = await createMember({ ...listedValues, ssnLast4: '4821', phone: '312-555-0142' });

    const response = await officerClient.get('/members?q=4821');

    expect(response.body).toEqual({
      items: [{ id: member.id, ...listedValues }],
      page: 1,
      hasMore: false,
    });
  });

  test('forbids HTTP caching', async () => {
    const response = await officerClient.get('/members?q=quinn');

    expect(response.headers['cache-control']).toBe('no-store');
  });

  test.each([
    { memberCount: 50, page: 1, rowCount: 50, hasMore: false },
    { memberCount: 51, page: 1, rowCount: 50, hasMore: true },
    { memberCount: 51, page: 2, rowCount: 1, hasMore: false },
    { memberCount: 101, page: 2, rowCount: 50, hasMore: true },
    { memberCount: 1, page: 100_000, rowCount: 0, hasMore: false },
  ])(
    'page $page of $memberCount members has $rowCount rows and hasMore=$hasMore',
    async ({ memberCount, page, rowCount, hasMore }) => {
      await createMembers(memberCount);

      const response = await officerClient.get(`/members?q=quinn&page=${page}`);

      expect(response.body.items).toHaveLength(rowCount);
      expect(response.body).toMatchObject({ page, hasMore });
    },
  );

  test('treats a blank q beside a filter as absent', async () => {
    await createMembers(1);

    const response = await officerClient.get('/members?q=%20&status=active');

    expect(response.body.items).toHaveLength(1);
  });

  test.each([
    ['no text or filter', '', { q: 'query_too_short' }],
    ['one character', 'q=a', { q: 'query_too_short' }],
    ['one character beside a filter', 'q=a&status=active', { q: 'query_too_short' }],
    ['101 characters', `q=${'a'.repeat(101)}`, { q: 'too_long' }],
    ['a NUL character', 'q=a%00b', { q: 'unsupported_characters' }],
    ['a repeated parameter', 'q=ab&q=cd', { q: 'invalid' }],
    ['an unknown status', 'status=expelled', { status: 'invalid' }],
    ['a nonexistent date', 'paidBefore=2026-02-31', { paidBefore: 'date_invalid' }],
    ['page 0', 'q=ab&page=0', { page: 'invalid' }],
  ])('returns 400 for %s', async (description, queryString, fieldErrors) => {
    const response = await officerClient.get(`/members?${queryString}`);

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toEqual(fieldErrors);
  });
});

describe('scope of GET /members', () => {
  test.each([
    'q=garcia',
    'q=lopez',
    'q=ana',
    'q=ana garcia',
    'q=garcia, a',
    'q=508',
    'q=4821',
    'status=active',
  ])('%s does not find a member of another affiliate', async queryString => {
    await createMember({
      affiliateId: otherLocal.id,
      firstName: 'Ana',
      lastName: 'García-López',
      memberNumber: '5080001',
      ssnLast4: '4821',
    });

    const response = await officerClient.get(`/members?${queryString}`);

    expect(response.body.items).toEqual([]);
  });

  test.each(['officer', 'staff'])(
    'a council’s %s finds its own members and not those of its locals',
    async role => {
      const council = await createAffiliate({ type: 'district_council' });
      const childLocal = await createAffiliate({ parentCouncilId: council.id });
      const councilMember = await createMember({ affiliateId: council.id });
      await createMember({ affiliateId: childLocal.id });
      const councilClient = await createApiClient({ role, affiliateId: council.id });

      const response = await councilClient.get('/members?q=quinn');

      expect(response.body.items).toMatchObject([{ id: councilMember.id }]);
    },
  );

  test('returns 403 if an officer names another affiliate', async () => {
    const response = await officerClient.get(`/members?q=quinn&affiliateId=${otherLocal.id}`);

    expect(response.status).toBe(403);
  });

  test('an admin finds the members of every affiliate', async () => {
    const adminClient = await createApiClient({ role: 'admin' });
    await createMember({ affiliateId: local.id });
    await createMember({ affiliateId: otherLocal.id });

    const response = await adminClient.get('/members?q=quinn');

    expect(response.body.items).toHaveLength(2);
  });

  test('an admin can list the members of one affiliate', async () => {
    const adminClient = await createApiClient({ role: 'admin' });
    await createMember({ affiliateId: local.id });
    const member = await createMember({ affiliateId: otherLocal.id });

    const response = await adminClient.get(`/members?affiliateId=${otherLocal.id}`);

    expect(response.body.items).toMatchObject([{ id: member.id }]);
  });
});

describe('GET /members/:id', () => {
  test('returns the details and the affiliate, and no SSN digits', async () => {
    const detailValues = {
      memberNumber: '2140001',
      affiliateId: local.id,
      firstName: 'Ana',
      lastName: 'Muñoz',
      status: 'active',
      classification: 'Pipelayer',
      pctCategory: 'full',
      initiationDate: '2014-05-12',
      paidThrough: '2026-06-30',
      phone: '312-555-0142',
      email: 'ana@mail.example',
    };
    const member = await createMember({ ...detailValues, ssnLast4: '4821' });

    const response = await officerClient.get(`/members/${member.id}`);

    expect(response.body).toEqual({
      id: member.id,
      ...detailValues,
      affiliate: { id: local.id, number: '214', name: 'Lakeshore Laborers', type: 'local' },
      duesPayments: [],
    });
  });

  test('lists only that member’s dues payments, newest first', async () => {
    const [member, otherMember] = await createMembers(2);
    await testServer.db.insert(duesPayments).values([
      { memberId: member.id, month: '2025-12-01', amountCents: 4400 },
      { memberId: member.id, month: '2026-01-01', amountCents: 4600 },
      { memberId: otherMember.id, month: '2026-02-01', amountCents: 4600 },
    ]);

    const response = await officerClient.get(`/members/${member.id}`);

    expect(response.body.duesPayments).toMatchObject([
      { month: '2026-01-01', amountCents: 4600 },
      { month: '2025-12-01', amountCents: 4400 },
    ]);
  });

  test('returns the same 404 for another affiliate’s member as for an unknown id', async () => {
    const member = await createMember({ affiliateId: otherLocal.id });

    const response = await officerClient.get(`/members/${member.id}`);
    const unknownIdResponse = await officerClient.get(`/members/${randomUUID()}`);

    expect(response.status).toBe(404);
    expect(response.body).toEqual(unknownIdResponse.body);
  });

  test('returns a member of any affiliate to an admin', async () => {
    const adminClient = await createApiClient({ role: 'admin' });
    const member = await createMember({ affiliateId: otherLocal.id });

    const response = await adminClient.get(`/members/${member.id}`);

    expect(response.body.id).toBe(member.id);
  });

  test('returns 400 for an id that is not a UUID', async () => {
    const response = await officerClient.get('/members/2140001');

    expect(response.status).toBe(400);
  });
});
