import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeEach, describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { duesPayments } from '../../../src/db/schema/index.js';
import { createAffiliate } from '../../support/factories.js';
import {
  buildMemberRow,
  importContent,
  importRows,
  listStoredMembers,
} from '../../support/importFiles.js';
import { testServer } from '../../support/testServer.js';

beforeEach(() => createAffiliate({ number: '214' }));

function buildMemberSheet(overrides) {
  const row = buildMemberRow(overrides);
  return [Object.keys(row), Object.values(row)];
}

function createWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'm/d/yy',
  }));
  return writeExcelFile(sheets).toBuffer();
}

async function importWorkbook(rowsBySheetName) {
  return importContent('members', await createWorkbook(rowsBySheetName));
}

test('reads number and date cells', async () => {
  await importWorkbook({
    Roster: buildMemberSheet({
      member_number: 214000000001,
      affiliate_number: 214,
      ssn_last4: 42,
      initiation_date: new Date('1968-09-01'),
    }),
  });

  expect(await listStoredMembers()).toMatchObject([
    { memberNumber: '214000000001', ssnLast4: '0042', initiationDate: '1968-09-01' },
  ]);
});

test('reads a computed amount without its binary rounding error', async () => {
  await importRows('members', [buildMemberRow()]);
  const workbook = await createWorkbook({
    Dues: [
      ['member_number', 'month', 'amount'],
      [1001, new Date('2026-05-01'), 0.1 + 0.2],
    ],
  });

  await importContent('dues', workbook);

  expect(await testServer.db.select().from(duesPayments)).toMatchObject([{ amountCents: 30 }]);
});

test('rejects a number that has more digits than Excel keeps', async () => {
  await expect(
    importWorkbook({ Roster: buildMemberSheet({ member_number: 1234567890123450 }) }),
  ).rejects.toThrow('Row 2, column member_number: This number lost digits in scientific notation');
});

describe('a formula in an optional column', () => {
  async function importPhoneCell(cellXml) {
    const entries = unzipSync(await createWorkbook({ Roster: buildMemberSheet({ phone: 1 }) }));
    const sheetPath = 'xl/worksheets/sheet1.xml';
    entries[sheetPath] = strToU8(
      strFromU8(entries[sheetPath]).replace(/<c r="I2".*?<\/c>/, cellXml),
    );
    return importContent('members', zipSync(entries));
  }

  test.each([
    ['<c r="I2"><f>Z2</f><v>3125550151</v></c>', '3125550151'],
    ['<c r="I2" t="str"><f>Z2</f><v></v></c>', null],
  ])('%s gives its saved result, %s', async (cellXml, phone) => {
    await importPhoneCell(cellXml);

    expect(await listStoredMembers()).toMatchObject([{ phone }]);
  });

  test.each([
    '<c r="I2" t="e"><v>#N/A</v></c>',
    '<c r="I2"><f>Z2</f></c>',
    '<c r="I2" s="0"><f>Z2</f><v></v></c>',
    '<c t="n" r="I2"><f t="shared" si="0"/><v /></c>',
  ])('%s is rejected, because it would clear a stored value', async cellXml => {
    await expect(importPhoneCell(cellXml)).rejects.toThrow(
      'Row 2, column phone: This is a spreadsheet error code or a formula with no result.',
    );
  });
});

test('numbers rows as the sheet does after empty rows and a title', async () => {
  const [header, row] = buildMemberSheet({ status: 'asleep' });

  await expect(importWorkbook({ Roster: [[], ['Roster'], [], header, [], row] })).rejects.toThrow(
    'Row 6, column status:',
  );
});

test('reads the sheet that has the required columns', async () => {
  const result = await importWorkbook({
    Notes: [['Exported on June 10']],
    Roster: buildMemberSheet(),
    Empty: [],
  });

  expect(result.insertedCount).toBe(1);
});

test('refuses a workbook in which two sheets have the required columns', async () => {
  await expect(
    importWorkbook({ May: buildMemberSheet(), June: buildMemberSheet() }),
  ).rejects.toThrow('Sheets "May", "June" each have the required columns.');
});

test('refuses a truncated workbook', async () => {
  const workbook = await createWorkbook({ Roster: buildMemberSheet() });

  await expect(importContent('members', workbook.subarray(0, 1000))).rejects.toThrow(
    'FILE is damaged',
  );
});

test('refuses an archive that is not a workbook', async () => {
  await expect(
    importContent('members', zipSync({ 'content.xml': strToU8('<document/>') })),
  ).rejects.toThrow('an archive other than an XLSX workbook');
});

test('refuses a workbook above 20 MB', async () => {
  const content = zipSync({ 'sheet1.xml': new Uint8Array(20_000_000) }, { level: 0 });

  await expect(importContent('members', content)).rejects.toThrow(
    'The XLSX file is 21 MB and the limit is 20 MB.',
  );
});

test('refuses a small workbook that unpacks to more than 100 MB', async () => {
  const content = zipSync({ 'sheet1.xml': new Uint8Array(100_000_001) }, { level: 1 });

  await expect(importContent('members', content)).rejects.toThrow(
    'The unpacked XLSX file is 101 MB and the limit is 100 MB.',
  );
});
