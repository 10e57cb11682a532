import { expect, test, vi } from 'vitest';
import { affiliates, auditEvents } from '../../../src/db/schema/index.js';
import { createAffiliate } from '../../support/factories.js';
import { importRows } from '../../support/importFiles.js';
import { TEST_START_TIME, testServer } from '../../support/testServer.js';

const LOCAL_ROW = {
  number: '214',
  name: 'Lakeshore Laborers',
  type: 'Local',
  address: '410 Foundry Street',
};
const COUNCIL_ROW = { ...LOCAL_ROW, number: '7', type: 'District Council' };

/** Returns the stored affiliates, locals first. */
async function importAffiliates(rows) {
  await importRows('affiliates', rows);
  return testServer.db.select().from(affiliates).orderBy(affiliates.type, affiliates.number);
}

test('stores Local 33 and Council 33 as different affiliates', async () => {
  const stored = await importAffiliates([
    { ...LOCAL_ROW, number: '33' },
    { ...COUNCIL_ROW, number: '33' },
  ]);

  expect(stored).toMatchObject([
    { type: 'local', number: '33' },
    { type: 'district_council', number: '33' },
  ]);
});

test('keeps the line breaks of an address', async () => {
  const [local] = await importAffiliates([{ ...LOCAL_ROW, address: '1 Main St\r\nLakeshore' }]);

  expect(local.address).toBe('1 Main St\nLakeshore');
});

test('links new and stored locals to a council that a later row defines', async () => {
  await createAffiliate({ number: '214' });

  const [storedLocal, newLocal, council] = await importAffiliates([
    { ...LOCAL_ROW, parent_council_number: '7' },
    { ...LOCAL_ROW, number: '508', parent_council_number: '7' },
    COUNCIL_ROW,
  ]);

  expect([storedLocal.parentCouncilId, newLocal.parentCouncilId]).toEqual([council.id, council.id]);
});

test('links a local to a stored council', async () => {
  const council = await createAffiliate({ number: '7', type: 'district_council' });

  const [local] = await importAffiliates([{ ...LOCAL_ROW, parent_council_number: '7' }]);

  expect(local.parentCouncilId).toBe(council.id);
});

test('rejects a parent number that only a local has', async () => {
  await createAffiliate({ number: '7', type: 'local' });

  await expect(importAffiliates([{ ...LOCAL_ROW, parent_council_number: '7' }])).rejects.toThrow(
    'Row 2, column parent_council_number: No district council',
  );
});

test('rejects a council that has a parent', async () => {
  await expect(importAffiliates([{ ...COUNCIL_ROW, parent_council_number: '7' }])).rejects.toThrow(
    'Only a local can have a parent council.',
  );
});

test('rejects a repeated type and number', async () => {
  await expect(importAffiliates([LOCAL_ROW, COUNCIL_ROW, LOCAL_ROW])).rejects.toThrow(
    'Rows 2 and 4 have the same type, number.',
  );
});

test('rejects a number that lost its leading zeros', async () => {
  await createAffiliate({ number: '0214' });

  await expect(importAffiliates([LOCAL_ROW])).rejects.toThrow('only in leading zeros');
});

test('defaults first_pct_month to the previous month for a local and to null for a council', async () => {
  expect(await importAffiliates([LOCAL_ROW, COUNCIL_ROW])).toMatchObject([
    { firstPctMonth: '2026-05-01' },
    { firstPctMonth: null },
  ]);
});

test.each([
  ['Sep 2026', '2026-09-01'],
  ['', '2025-01-01'],
])('first_pct_month "%s" over a stored 2025-01-01 gives %s', async (cell, expectedMonth) => {
  await createAffiliate({ number: '214', firstPctMonth: '2025-01-01' });

  const [local] = await importAffiliates([{ ...LOCAL_ROW, first_pct_month: cell }]);

  expect(local.firstPctMonth).toBe(expectedMonth);
});

test('keeps the stored values of omitted optional columns', async () => {
  const council = await createAffiliate({ type: 'district_council' });
  const storedValues = { parentCouncilId: council.id, phone: '312-555-0114', firstPctMonth: null };
  await createAffiliate({ number: '214', ...storedValues });

  const [local] = await importAffiliates([LOCAL_ROW]);

  expect(local).toMatchObject({ name: 'Lakeshore Laborers', ...storedValues });
});

test('sets updatedAt only on a changed affiliate', async () => {
  await importAffiliates([LOCAL_ROW, COUNCIL_ROW]);
  vi.setSystemTime('2026-06-11T06:00:00.000Z');

  const stored = await importAffiliates([{ ...LOCAL_ROW, name: 'New Name' }, COUNCIL_ROW]);

  expect(stored.map(({ updatedAt }) => updatedAt.toISOString())).toEqual([
    '2026-06-11T06:00:00.000Z',
    TEST_START_TIME,
  ]);
});

test('records an audit event for each creation and update', async () => {
  await importAffiliates([LOCAL_ROW]);

  const [local] = await importAffiliates([{ ...LOCAL_ROW, name: 'New Name' }]);

  expect(await testServer.db.select().from(auditEvents).orderBy(auditEvents.id)).toMatchObject([
    { entityId: local.id, action: 'created', details: { name: 'Lakeshore Laborers' } },
    { entityId: local.id, action: 'updated', details: { name: 'New Name' } },
  ]);
});
