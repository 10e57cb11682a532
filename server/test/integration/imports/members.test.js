import { beforeEach, describe, expect, test } from 'vitest';
import { createAffiliate, createMember } from '../../support/factories.js';
import { buildMemberRow, importRows, listStoredMembers } from '../../support/importFiles.js';

let local;

beforeEach(async () => {
  local = await createAffiliate({ number: '214' });
});

function createStoredMember(overrides) {
  return createMember({ affiliateId: local.id, memberNumber: '1001', ...overrides });
}

async function importMember(overrides) {
  await importRows('members', [buildMemberRow(overrides)]);
  const [member] = await listStoredMembers();
  return member;
}

test('stores every column', async () => {
  const member = await importMember({
    ssn_last4: '42',
    pct_category: 'Reduced',
    phone: '312-555-0151',
    email: 'AQuinn@mail.example',
  });

  expect(member).toMatchObject({
    memberNumber: '1001',
    affiliateId: local.id,
    firstName: 'Alex',
    lastName: 'Quinn',
    ssnLast4: '0042',
    status: 'active',
    classification: 'Journey worker',
    pctCategory: 'reduced',
    initiationDate: '2014-05-12',
    paidThrough: '2026-06-30',
    phone: '312-555-0151',
    email: 'aquinn@mail.example',
  });
});

test.each(['\\N', '\\.', 'C:\\temp\\new', "'); drop table members; --", '=SUM(A1:A9)'])(
  'stores the text %s unchanged',
  async text => {
    expect(await importMember({ classification: text })).toMatchObject({ classification: text });
  },
);

test('joins the lines of a wrapped cell', async () => {
  expect(await importMember({ last_name: 'De la\nCruz' })).toMatchObject({
    lastName: 'De la Cruz',
  });
});

test('reads a two-digit year as past for initiation_date and as nearest for paid_through', async () => {
  const member = await importMember({ initiation_date: '1-Sep-68', paid_through: '31-Jan-27' });

  expect(member).toMatchObject({ initiationDate: '1968-09-01', paidThrough: '2027-01-31' });
});

test('accepts a member number of 9 digits', async () => {
  expect(await importMember({ member_number: '214000001' })).toMatchObject({
    memberNumber: '214000001',
  });
});

test('keeps the stored values of omitted optional columns', async () => {
  const storedValues = { ssnLast4: '0042', phone: '312-555-0151', email: 'aquinn@mail.example' };
  await createStoredMember(storedValues);

  expect(await importMember({ last_name: 'Reyes' })).toMatchObject({
    lastName: 'Reyes',
    ...storedValues,
  });
});

test('clears a stored value whose cell is empty', async () => {
  await createStoredMember({ phone: '312-555-0151' });

  expect(await importMember({ phone: '' })).toMatchObject({ phone: null });
});

describe('pct_category', () => {
  test.each([
    ['retired', 'Apprentice', 'retiree'],
    ['active', '2nd-year APPRENTICE', 'apprentice'],
    ['active', 'Foreman', 'full'],
  ])('of a new %s %s defaults to %s', async (status, classification, pctCategory) => {
    expect(await importMember({ status, classification })).toMatchObject({ pctCategory });
  });

  test.each([
    ['reduced', { status: 'suspended', classification: 'Flagger' }],
    ['retiree', { status: 'retired' }],
    ['full', { pct_category: '' }],
  ])('of a reduced member is %s after the change %j', async (pctCategory, overrides) => {
    await createStoredMember({ pctCategory: 'reduced' });

    expect(await importMember(overrides)).toMatchObject({ pctCategory });
  });

  test('becomes full when an apprentice is reclassified', async () => {
    await createStoredMember({ classification: 'Apprentice', pctCategory: 'apprentice' });

    expect(await importMember({ classification: 'Journey worker' })).toMatchObject({
      pctCategory: 'full',
    });
  });
});

describe('with a local and a council of the same number', () => {
  let council;

  beforeEach(async () => {
    council = await createAffiliate({ number: '214', type: 'district_council' });
  });

  test('a new member joins the local by default', async () => {
    expect(await importMember()).toMatchObject({ affiliateId: local.id });
  });

  test('affiliate_type transfers a member to the council', async () => {
    await createStoredMember();

    expect(await importMember({ affiliate_type: 'District Council' })).toMatchObject({
      affiliateId: council.id,
    });
  });

  test('a file without affiliate_type leaves a member in the council', async () => {
    await createStoredMember({ affiliateId: council.id });

    expect(await importMember()).toMatchObject({ affiliateId: council.id });
  });
});

describe('with the stored member number 001001', () => {
  beforeEach(() => createStoredMember({ memberNumber: '001001' }));

  test('rejects 1001, which lost its leading zeros', async () => {
    await expect(importMember({ member_number: '1001' })).rejects.toThrow(
      'Row 2, column member_number: This differs from a stored number only in leading zeros',
    );
  });

  test('accepts 1001 as another member if the file has both', async () => {
    const rows = ['001001', '1001'].map(number => buildMemberRow({ member_number: number }));

    expect(await importRows('members', rows)).toMatchObject({
      insertedCount: 1,
      unchangedCount: 1,
    });
  });
});
