// setup.js empties the test server's database before each test, so this file seeds its own, once.
import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import accounts from '../../../dev/accounts.json' with { type: 'json' };
import { countMembers } from '../../contract/pctTotals.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { seedDatabase } from '../../dev/seed/seedDatabase.js';
import { createApp } from '../../src/app.js';
import { openDatabase } from '../../src/db/database.js';
import { members } from '../../src/db/schema/index.js';
import { testServer } from '../support/testServer.js';

let databaseUrl;
let db;
let app;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  db = openDatabase(databaseUrl, testServer.logger);
  app = createApp({ ...testServer, db });
  await seedDatabase({ db, currentDate: '2026-06-10' });
});

afterAll(async () => {
  await db.$client.end();
  await dropDatabase(databaseUrl);
});

function logIn(accountName) {
  return supertest(app).post('/auth/login').send(accounts[accountName]);
}

async function fetchItems(accountName, url) {
  const { accessToken } = (await logIn(accountName)).body;
  const response = await supertest(app).get(url).auth(accessToken, { type: 'bearer' });
  return response.body.items;
}

async function selectRows(query) {
  return (await db.execute(query)).rows;
}

test.each([
  ['officer', 200],
  ['staff', 200],
  ['otherOfficer', 200],
  ['admin', 200],
  ['inactive', 403],
])('a login as %s returns %i', async (accountName, expectedStatus) => {
  expect((await logIn(accountName)).status).toBe(expectedStatus);
});

test('creates 40 locals and 3 councils', async () => {
  expect(
    await selectRows(sql`select type, count(*)::int from affiliates group by 1 order by 1`),
  ).toEqual([
    { type: 'local', count: 40 },
    { type: 'district_council', count: 3 },
  ]);
});

test('creates 20,000 members', async () => {
  expect(await db.$count(members)).toBe(20_000);
});

test('gives every local an officer account', async () => {
  const localsWithoutOfficer = await selectRows(sql`
    select id from affiliates where type = 'local'
    except select affiliate_id from users where role = 'officer'`);

  expect(localsWithoutOfficer).toEqual([]);
});

test('dates each member’s dues from after initiation to paidThrough', async () => {
  const inconsistentMembers = await selectRows(sql`
    select member_number from members left join dues_payments on member_id = members.id
    group by members.id
    having (max(month) + interval '1 month -1 day')::date is distinct from paid_through
      or min(month) < initiation_date`);

  expect(inconsistentMembers).toEqual([]);
});

test('makes each report’s total the sum of its lines and adjustment', async () => {
  const inconsistentReports = await selectRows(sql`
    select id from pct_reports where total_cents is distinct from adjustment_cents +
      (select sum(member_count * rate_cents) from pct_lines where report_id = pct_reports.id)`);

  expect(inconsistentReports).toEqual([]);
});

test('ends each report’s history with its latest change', async () => {
  const inconsistentReports = await selectRows(sql`
    select id, version, updated_at from pct_reports
    except select entity_id, count(*), (array_agg(created_at order by id desc))[1]
    from audit_events group by entity_id`);

  expect(inconsistentReports).toEqual([]);
});

test('puts both kinds in the review queue', async () => {
  const kinds = (await fetchItems('admin', '/review-queue')).map(item => item.kind);

  expect(new Set(kinds)).toEqual(new Set(['pct_report', 'officer_update']));
});

test('leaves five locals without a report for the month before the previous', async () => {
  const filings = await fetchItems('admin', '/pct-filing-status?month=2026-04-01');

  const missingFilings = filings.filter(filing => filing.status === 'missing');
  expect(missingFilings.map(({ affiliate }) => affiliate.number)).toEqual([
    '88',
    '327',
    '412',
    '560',
    '593',
  ]);
});

describe('Local 214', () => {
  test('has an unfiled previous month after a submitted and a returned report', async () => {
    expect(await fetchItems('officer', '/pct-reports')).toMatchObject([
      { month: '2026-04-01', status: 'submitted' },
      { month: '2026-03-01', status: 'returned', reviewComment: expect.any(String) },
      ...Array(9).fill({ status: 'accepted' }),
    ]);
  });

  test('last reported a member count within 10% of its roster', async () => {
    const [{ lines }] = await fetchItems('officer', '/pct-reports');
    const rosterCounts = await fetchItems('officer', '/pct-roster-counts');

    expect(Math.abs(countMembers(lines) / countMembers(rosterCounts) - 1)).toBeLessThan(0.1);
  });

  test('has a staff draft, a returned and an accepted officer update', async () => {
    expect(await fetchItems('officer', '/officer-updates')).toMatchObject([
      {
        status: 'draft',
        authorName: accounts.staff.fullName,
        position: { personName: 'Pat Nguyen' },
      },
      { status: 'returned', reviewComment: expect.any(String) },
      { status: 'accepted', title: 'Trustee', personName: 'Luis Ortega' },
    ]);
  });

  test('shows its accepted officer update in the directory', async () => {
    const affiliates = await fetchItems('officer', '/affiliates');

    const { officers } = affiliates.find(affiliate => affiliate.number === '214');
    expect(officers.filter(({ title }) => title === 'Trustee')).toMatchObject([
      { personName: 'Luis Ortega' },
    ]);
  });

  test('has an invited staff member', async () => {
    expect(await fetchItems('officer', '/users?q=Fontaine')).toMatchObject([
      { role: 'staff', status: 'invited' },
    ]);
  });

  test('has the members with fixed values', async () => {
    expect(await fetchItems('officer', '/members?q=martinez')).toMatchObject([
      { firstName: 'José', memberNumber: '2140146', paidThrough: '2026-05-31' },
      { firstName: 'Rosa', memberNumber: '2140633', paidThrough: '2026-06-30' },
    ]);
  });
});
