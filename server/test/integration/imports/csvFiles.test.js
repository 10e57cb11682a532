import { truncate } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test, vi } from 'vitest';
import { officerPositions } from '../../../src/db/schema/index.js';
import {
  importContent,
  importExample,
  importPath,
  readExample,
  writeTemporaryFile,
} from '../../support/importFiles.js';
import { testServer } from '../../support/testServer.js';

const DUES_HEADER = 'member_number,month,amount';
const OFFICERS_HEADER = 'affiliate_number,title,person_name,start_date';

const csv = await readExample('members');
const rows = Papa.parse(csv.trim()).data;
const [header, ...dataRows] = rows;

test.each([
  ['semicolons', Papa.unparse(rows, { delimiter: ';' })],
  ['tabs', Papa.unparse(rows, { delimiter: '\t' })],
  ['pipes', Papa.unparse(rows, { delimiter: '|' })],
  ['a space after each delimiter', csv.replaceAll(',', ', ')],
  ['a trailing delimiter', csv.replaceAll('\n', ',\n')],
  ['no trailing empty values', csv.replace(/,+$/gm, '')],
  ['every value quoted', Papa.unparse(rows, { quotes: true })],
  ['CRLF line endings', csv.replaceAll('\n', '\r\n')],
  ['CR line endings', csv.replaceAll('\n', '\r')],
  ['mixed line endings', csv.replace('\n', '\r\n')],
  ['a UTF-8 BOM', `\uFEFF${csv}`],
  ['UTF-16LE encoding', iconv.encode(csv, 'utf-16le', { addBOM: true })],
  ['UTF-16BE encoding', iconv.encode(csv, 'utf-16be', { addBOM: true })],
  ['UTF-16LE encoding and no BOM', iconv.encode(csv, 'utf-16le')],
  ['UTF-16BE encoding and no BOM', iconv.encode(csv, 'utf-16be')],
  ['Windows-1252 encoding', iconv.encode(csv, 'windows-1252')],
  ['decomposed accents', csv.normalize('NFD')],
  ['reversed columns', Papa.unparse(rows.map(row => row.toReversed()))],
  [
    'headers as uppercase words',
    Papa.unparse([header.map(name => ` ${name.toUpperCase().replaceAll('_', ' ')} `), ...dataRows]),
  ],
  [
    'a title that has another delimiter',
    `Roster, all locals, June 10, 2026\n\n${Papa.unparse(rows, { delimiter: ';' })}`,
  ],
  ['a sep= line', `sep=,\n${csv}`],
  ['empty rows', csv.replaceAll('\n', '\n\n , ,\n')],
  ['an extra column', Papa.unparse(rows.map(row => ['Notes', ...row]))],
  [
    'capitalized keywords',
    csv.replaceAll('active', 'ACTIVE').replace('district_council', 'District Council'),
  ],
  ['no leading zeros in ssn_last4', csv.replace(',0042,', ',42,')],
  ['month-first dates', csv.replace(/\d\d(\d\d)-(\d\d)-(\d\d)/g, '$2/$3/$1')],
  ['day-first dates', csv.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')],
])('a file with %s has the values of the clean file', async (_description, content) => {
  await importExample('affiliates');
  await importExample('members');

  expect(await importContent('members', content)).toMatchObject({
    insertedCount: 0,
    updatedCount: 0,
    unchangedCount: 6,
  });
});

test('reads Windows-1252 punctuation', async () => {
  await importExample('affiliates');
  const content = iconv.encode(await readExample('affiliates'), 'windows-1252');

  expect(await importContent('affiliates', content)).toMatchObject({ unchangedCount: 3 });
});

test('keeps the ñ in a Windows-1252 list of Spanish names', async () => {
  await importExample('affiliates');
  const names = ['Andrés Medina', 'Sofía de la Cruz', 'César Núñez'];
  const lines = names.map(name => `214,Trustee,${name},2024-01-01\n`);

  await importContent(
    'officers',
    iconv.encode(`${OFFICERS_HEADER}\n${lines.join('')}`, 'windows-1252'),
  );

  const positions = await testServer.db.select().from(officerPositions);
  expect(positions.map(position => position.personName).sort()).toEqual(names.sort());
});

test('rejects a UTF-8 file to which a Windows-1252 row was appended', async () => {
  await importExample('affiliates');
  const content = Buffer.concat([
    Buffer.from(`${OFFICERS_HEADER}\n214,Trustee,José Muñoz,2024-01-01\n`),
    iconv.encode('214,Auditor,René Roy,2024-01-01\n', 'windows-1252'),
  ]);

  await expect(importContent('officers', content)).rejects.toThrow(
    'column person_name: A character could not be decoded',
  );
});

test.each(['macroman', 'cp850'])('rejects the accents of a file saved as %s', async encoding => {
  await importExample('affiliates');
  const content = iconv.encode(`${OFFICERS_HEADER}\n214,Trustee,René Roy,2024-01-01\n`, encoding);

  await expect(importContent('officers', content)).rejects.toThrow(
    'Row 2, column person_name: A character could not be decoded',
  );
});

test('reads an accent that first occurs after the first megabyte', async () => {
  await importExample('affiliates');
  const emptyRows = `${' '.repeat(1000)}\n`.repeat(1000);

  await importContent(
    'officers',
    `${OFFICERS_HEADER}\n${emptyRows}214,Trustee,Nguyễn Văn An,2024-01-01\n`,
  );

  const [position] = await testServer.db.select().from(officerPositions);
  expect(position.personName).toBe('Nguyễn Văn An');
});

test('accepts a header without rows', async () => {
  expect(await importContent('dues', DUES_HEADER)).toMatchObject({
    insertedCount: 0,
    unchangedCount: 0,
  });
});

test('names the ignored columns, masking a possible SSN', async () => {
  const reportProgress = vi.fn();

  await importContent('dues', `Check No.,${DUES_HEADER},,900-12-3456`, { reportProgress });

  expect(reportProgress).toHaveBeenCalledWith('Ignored columns: "Check No.", "[digits]"');
});

test('reports an unnamed column that has values', async () => {
  const reportProgress = vi.fn();

  await importContent('affiliates', 'number,name,type,address,\n1,First,local,1 Main St,note', {
    reportProgress,
  });

  expect(reportProgress).toHaveBeenCalledWith('Ignored columns: unnamed column 5');
});

describe('refuses', () => {
  test.each([
    ['an empty file', '', 'FILE is empty.'],
    [
      'a missing column',
      'Dues\nmember_number,paid',
      'Row 2: The header lacks required columns: month, amount.',
    ],
    ['a repeated column', `${DUES_HEADER},Amount`, 'Row 1: The header repeats columns: amount.'],
    ['a file without a header', '1001,2026-05,46.00', 'has no header in its first 50 rows'],
    ['a legacy workbook', Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 'FILE is a legacy .xls'],
    ['a PDF document', '%PDF-1.7\n', 'FILE is a PDF document.'],
    ['a gzip archive', gzipSync(DUES_HEADER), 'FILE is a gzip archive.'],
    ['an image', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'FILE is not CSV or XLSX'],
  ])('%s', async (_description, content, expectedMessage) => {
    await expect(importContent('dues', content)).rejects.toThrow(expectedMessage);
  });

  test('a file above 200 MB', async () => {
    const filePath = await writeTemporaryFile(DUES_HEADER);
    await truncate(filePath, 200_000_001);

    await expect(importPath('dues', filePath)).rejects.toThrow(
      'The CSV file is 201 MB and the limit is 200 MB.',
    );
  });

  test('a directory', async () => {
    const directory = path.dirname(await writeTemporaryFile(''));

    await expect(importPath('dues', directory)).rejects.toThrow('FILE is not a regular file.');
  });

  test('a missing file', async () => {
    const filePath = `${await writeTemporaryFile('')}.missing`;

    await expect(importPath('dues', filePath)).rejects.toThrow('Cannot read FILE: ENOENT');
  });
});
