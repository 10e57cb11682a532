import { beforeEach, expect, test } from 'vitest';
import { duesPayments } from '../../../src/db/schema/index.js';
import { createAffiliate, createMember } from '../../support/factories.js';
import { importContent } from '../../support/importFiles.js';
import { testServer } from '../../support/testServer.js';

let member;

beforeEach(async () => {
  const affiliate = await createAffiliate();
  member = await createMember({ affiliateId: affiliate.id, memberNumber: '1001' });
});

async function importDues(lines) {
  await importContent('dues', ['member_number;month;amount', ...lines].join('\n'));
  return testServer.db.select().from(duesPayments).orderBy(duesPayments.month);
}

test('stores dollar amounts as cents', async () => {
  const payments = await importDues([
    '1001;2026-03;$1,234.50',
    '1001;Apr 2026;46,00',
    '1001;May-26;(19.99)',
  ]);

  expect(payments).toMatchObject([
    { memberId: member.id, month: '2026-03-01', amountCents: 123450 },
    { memberId: member.id, month: '2026-04-01', amountCents: 4600 },
    { memberId: member.id, month: '2026-05-01', amountCents: -1999 },
  ]);
});

test('replaces the amount of a stored member and month', async () => {
  const [payment] = await importDues(['1001;2026-03;46']);

  expect(await importDues(['1001;2026-03;50'])).toEqual([{ ...payment, amountCents: 5000 }]);
});

test('rejects a month that is repeated in another form', async () => {
  await expect(importDues(['1001;2026-03;46', '1001;March 2026;46'])).rejects.toThrow(
    'Row 3, column month: Rows 2 and 3 have the same member_number, month.',
  );
});

test('rejects an unknown member', async () => {
  await expect(importDues(['2002;2026-03;46'])).rejects.toThrow(
    'Row 2, column member_number: No member has this number.',
  );
});
