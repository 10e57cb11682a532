import { beforeEach, describe, expect, test } from 'vitest';
import { createAffiliate } from '../../support/factories.js';
import {
  buildMemberRow,
  importContent,
  importRows,
  listStoredMembers,
} from '../../support/importFiles.js';

beforeEach(() => createAffiliate({ number: '214' }));

function importMembers(overridesByRow, options) {
  const rows = overridesByRow.map((overrides, index) =>
    buildMemberRow({ member_number: 1001 + index, ...overrides }),
  );
  return importRows('members', rows, options);
}

function getErrorLines(importPromise) {
  return importPromise.catch(error => error.message.split('\n'));
}

test('lists the errors of every step in row order', async () => {
  const lines = await getErrorLines(
    importMembers([
      { affiliate_number: '999' },
      { first_name: '', status: 'asleep' },
      { member_number: '1002' },
    ]),
  );

  expect(lines).toEqual([
    'Row 2, column affiliate_number: No affiliate of type local has this number. Check affiliate_type, or import affiliates first.',
    'Row 3, column first_name: This is required.',
    'Row 3, column status: Use one of: active, suspended, retired, withdrawn.',
    'Row 4, column member_number: Rows 3 and 4 have the same member_number.',
    '4 errors. Nothing was written.',
  ]);
});

test('lists the first 100 errors and counts them all', async () => {
  const lines = await getErrorLines(
    importMembers(Array(120).fill({ affiliate_number: '999', status: 'asleep' })),
  );

  expect(lines).toHaveLength(101);
  expect(lines.at(-1)).toBe('240 errors (the first 100 are listed). Nothing was written.');
});

test('numbers rows as a spreadsheet does after a title, empty rows and a multiline cell', async () => {
  const csv =
    'Locals\n\nnumber,name,type,address\n1,First,local,"1 Main St\nLakeshore"\n\n2,Second,lodge,2 Main St';

  await expect(importContent('affiliates', csv)).rejects.toThrow('Row 6, column type:');
});

test('rejects a row that an unquoted delimiter splits', async () => {
  await expect(
    importContent('dues', 'member_number,month,amount\n1001,2026-05,46,50'),
  ).rejects.toThrow('Row 2: The row has 4 values and the header has 3.');
});

test('rejects an unclosed quote, which would hide the rows below it', async () => {
  const csv = 'number,name,type,address\n1,First,local,"1 Main St\n2,Second,local,2 Main St\n';

  await expect(importContent('affiliates', csv)).rejects.toThrow(
    'Row 2: A quoted value has no closing quote',
  );
});

test.each([
  ...Object.keys(buildMemberRow()),
  'affiliate_type',
  'ssn_last4',
  'pct_category',
  'phone',
  'email',
])('rejects a full SSN in %s without printing it', async columnName => {
  const lines = await getErrorLines(importMembers([{ [columnName]: '900-12-3456' }]));

  expect(lines).toEqual([
    `Row 2, column ${columnName}: This looks like a full SSN. Only ssn_last4 is stored: 4 digits.`,
    '1 error. Nothing was written.',
  ]);
});

describe('day-month order', () => {
  test.each([
    ['6/30/2026', '2014-09-01'],
    ['30/6/2026', '2014-01-09'],
  ])('is settled by %s in another column of a later row', async (paidThrough, initiationDate) => {
    await importMembers([{ initiation_date: '9/1/2014' }, { paid_through: paidThrough }]);

    expect((await listStoredMembers())[0]).toMatchObject({ initiationDate });
  });

  test('is an error that names --date-order if no date determines it', async () => {
    await expect(importMembers([{ initiation_date: '9/1/2014' }])).rejects.toThrow(
      /Row 2, column initiation_date: .*--date-order/,
    );
  });

  test('is an error that names both rows if dates contradict each other', async () => {
    await expect(
      importMembers([{ paid_through: '6/30/2026' }, { paid_through: '30/6/2026' }]),
    ).rejects.toThrow('Row 2 has the month first and row 3 has the day first.');
  });

  test('follows the dateOrder option', async () => {
    await importMembers([{ initiation_date: '9/1/2014' }], { dateOrder: 'dmy' });

    expect(await listStoredMembers()).toMatchObject([{ initiationDate: '2014-01-09' }]);
  });
});
