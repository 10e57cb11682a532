import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  affiliates,
  auditEvents,
  officerPositions,
  officerUpdates,
} from '../../../src/db/schema/index.js';
import { runInTransaction } from '../../../src/db/transactions.js';
import { createAffiliate, createOfficerPosition, createUser } from '../../support/factories.js';
import { importRows } from '../../support/importFiles.js';
import { waitForBlockedQueries } from '../../support/locks.js';
import { testServer } from '../../support/testServer.js';

const OFFICER_ROW = {
  affiliate_number: '214',
  title: 'Recording Secretary',
  person_name: 'Pat Nguyen',
  start_date: '2024-07-01',
};

let local;

beforeEach(async () => {
  local = await createAffiliate({ number: '214' });
});

function importOfficers(overridesByRow) {
  return importRows(
    'officers',
    overridesByRow.map(overrides => ({ ...OFFICER_ROW, ...overrides })),
  );
}

function listPositions() {
  return testServer.db.select().from(officerPositions).orderBy(officerPositions.title);
}

test('stores a standard title in its standard spelling and any other as typed', async () => {
  await importOfficers([{ title: 'SECRETARY TREASURER' }, { title: 'Training DIRECTOR' }]);

  expect(await listPositions()).toMatchObject([
    { title: 'Secretary-Treasurer' },
    { title: 'Training DIRECTOR' },
  ]);
});

test('inserts a position for each title, person and start date', async () => {
  const result = await importOfficers([
    {},
    { title: 'Trustee' },
    { person_name: 'Lee Park' },
    { start_date: '2021-07-01' },
  ]);

  expect(result.insertedCount).toBe(4);
});

test('updates a position whose name differs only in case, accents and punctuation', async () => {
  const { id } = await createOfficerPosition({ affiliateId: local.id, personName: "JOSE O'NEAL" });

  await importOfficers([{ person_name: 'José O’Neal' }]);

  expect(await listPositions()).toMatchObject([{ id, personName: 'José O’Neal' }]);
});

test('keeps the stored values of omitted optional columns', async () => {
  const position = await createOfficerPosition({
    affiliateId: local.id,
    endDate: '2027-07-01',
    phone: '312-555-0121',
  });

  await importOfficers([{ email: 'pat@union.example' }]);

  expect(await listPositions()).toEqual([{ ...position, email: 'pat@union.example' }]);
});

test.each([
  [{ person_name: 'PAT NGUYEN' }, 'Row 3, column person_name: Rows 2 and 3 have the same'],
  [{ affiliate_number: '999' }, 'Row 3, column affiliate_number: No affiliate of type local'],
  [
    { title: 'Trustee', end_date: '2024-06-30' },
    'Row 3, column end_date: The date can’t be before',
  ],
])('rejects a second row with %j', async (overrides, expectedMessage) => {
  await expect(importOfficers([{ end_date: '' }, overrides])).rejects.toThrow(expectedMessage);
});

test('sets updatedAt on an affiliate whose officers change', async () => {
  vi.setSystemTime('2026-06-11T06:00:00.000Z');

  await importOfficers([{}]);

  expect(await testServer.db.select().from(affiliates)).toMatchObject([
    { updatedAt: new Date('2026-06-11T06:00:00.000Z') },
  ]);
});

test('records one audit event for an affiliate whose officers change', async () => {
  await importOfficers([{}, { title: 'Trustee' }]);

  expect(await testServer.db.select().from(auditEvents)).toMatchObject([
    { entityId: local.id, action: 'officers_imported', details: { changedPositionCount: 2 } },
  ]);
});

describe('after an officer update', () => {
  async function createUpdate(overrides, db = testServer.db) {
    const author = await createUser({ affiliateId: local.id });
    await db.insert(officerUpdates).values({
      affiliateId: local.id,
      authorId: author.id,
      status: 'accepted',
      signatureSvg: 'M10 10L90 90',
      changeType: 'add',
      title: 'Recording Secretary',
      personName: 'Lee Park',
      effectiveDate: '2026-06-01',
      reason: 'Election',
      ...overrides,
    });
  }

  test('skips and reports only the rows of that title and affiliate', async () => {
    await createAffiliate({ number: '508' });
    await createUpdate({ title: 'recording secretary' });

    const result = await importOfficers([{ title: 'Trustee' }, {}, { affiliate_number: '508' }]);

    expect(result).toEqual({
      insertedCount: 2,
      updatedCount: 0,
      unchangedCount: 0,
      skippedRows: [
        {
          rowNumber: 3,
          reason: 'An accepted officer update has changed Recording Secretary in local 214.',
        },
      ],
    });
  });

  test('does not reopen a position that a replacement under another title ended', async () => {
    const position = await createOfficerPosition({ affiliateId: local.id, endDate: '2026-06-01' });
    await createUpdate({ changeType: 'replace', positionId: position.id, title: 'Secretary' });

    await importOfficers([{ end_date: '' }]);

    expect(await listPositions()).toEqual([position]);
  });

  test('waits for an acceptance that is in progress, and then skips its title', async () => {
    let importPromise;
    await runInTransaction(testServer, async ({ db }) => {
      await db.select().from(officerPositions).for('no key update');
      importPromise = importOfficers([{}]);
      await waitForBlockedQueries(1);
      await createUpdate({}, db);
    });

    expect(await importPromise).toMatchObject({
      insertedCount: 0,
      skippedRows: [{ rowNumber: 2 }],
    });
  });

  test('skips nothing while the update awaits review', async () => {
    await createUpdate({ status: 'submitted' });

    expect(await importOfficers([{}])).toMatchObject({ insertedCount: 1, skippedRows: [] });
  });
});
