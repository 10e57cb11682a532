import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import {
  affiliates,
  auditEvents,
  duesPayments,
  members,
  officerPositions,
} from '../../../src/db/schema/index.js';
import { createAffiliate, createMember } from '../../support/factories.js';
import {
  buildMemberRow,
  importExample,
  importRows,
  listStoredMembers,
} from '../../support/importFiles.js';
import { testServer } from '../../support/testServer.js';

async function importAllExamples() {
  const results = [];
  for (const kindName of ['affiliates', 'officers', 'members', 'dues']) {
    results.push(await importExample(kindName));
  }
  return results;
}

/** A row's `xmin` is the transaction that last wrote it. */
async function listRowVersions() {
  const queries = [affiliates, officerPositions, members, duesPayments, auditEvents].map(
    table => sql`select id::text, xmin::text from ${table}`,
  );
  const { rows } = await testServer.db.execute(sql`${sql.join(queries, sql` union `)} order by id`);
  return rows;
}

function buildMemberRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildMemberRow({ member_number: 1001 + index }),
  );
}

test('imports the example files into an empty database', async () => {
  const results = await importAllExamples();

  expect(results.map(result => result.insertedCount)).toEqual([3, 5, 6, 7]);
});

test('a second import of the same files changes no row', async () => {
  await importAllExamples();
  const rowVersions = await listRowVersions();

  const results = await importAllExamples();

  expect(results.map(result => result.unchangedCount)).toEqual([3, 5, 6, 7]);
  expect(await listRowVersions()).toEqual(rowVersions);
});

test.each([{ isDryRun: false }, { isDryRun: true }])(
  'counts inserted, updated and unchanged rows with isDryRun=$isDryRun',
  async options => {
    await createAffiliate({ number: '214' });
    await importRows('members', buildMemberRows(3));
    const rows = buildMemberRows(6);
    rows[0].paid_through = '2026-07-31';

    const result = await importRows('members', rows, options);

    expect(result).toMatchObject({ insertedCount: 3, updatedCount: 1, unchangedCount: 2 });
  },
);

test('a dry run writes nothing', async () => {
  await createAffiliate({ number: '214', name: 'Former Name' });
  const rowVersions = await listRowVersions();

  await importExample('affiliates', { isDryRun: true });

  expect(await listRowVersions()).toEqual(rowVersions);
});

test('keeps a member that the file lacks', async () => {
  const affiliate = await createAffiliate({ number: '214' });
  const member = await createMember({ affiliateId: affiliate.id, memberNumber: '2002' });

  await importRows('members', [buildMemberRow({ member_number: '1001' })]);

  expect(await listStoredMembers()).toContainEqual(member);
});

test('writes no row if one row is invalid', async () => {
  await createAffiliate({ number: '214' });
  const rows = [...buildMemberRows(2), buildMemberRow({ member_number: '9', status: 'asleep' })];

  await expect(importRows('members', rows)).rejects.toThrow('1 error. Nothing was written.');

  expect(await listStoredMembers()).toEqual([]);
});

test('rolls back the rows if their audit events cannot be written', async () => {
  const { db } = testServer;
  await db.execute(sql`alter table audit_events add constraint reject_all check (false)`);
  onTestFinished(() => db.execute(sql`alter table audit_events drop constraint reject_all`));

  await expect(importExample('affiliates')).rejects.toThrow('audit_events');

  expect(await db.$count(affiliates)).toBe(0);
});

test('serializes concurrent imports', async () => {
  await createAffiliate({ number: '214' });

  const results = await Promise.all(
    [1, 2, 3].map(() => importRows('members', buildMemberRows(500))),
  );

  expect(results.map(result => result.insertedCount).sort()).toEqual([0, 0, 500]);
});

test('updates the planner statistics after a large change', async () => {
  await createAffiliate({ number: '214' });

  await importRows('members', buildMemberRows(2500));

  const { rows } = await testServer.db.execute(
    sql`select reltuples from pg_class where oid = 'members'::regclass`,
  );
  expect(rows).toEqual([{ reltuples: 2500 }]);
});
