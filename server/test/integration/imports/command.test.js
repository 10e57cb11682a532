import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import Papa from 'papaparse';
import { beforeEach, expect, test } from 'vitest';
import { loadDevEnvironment } from '../../../dev/environment.js';
import { createAffiliate } from '../../support/factories.js';
import {
  buildMemberRow,
  listStoredMembers,
  writeTemporaryFile,
} from '../../support/importFiles.js';
import { testServer } from '../../support/testServer.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

beforeEach(() => createAffiliate({ number: '214' }));

/** Runs the npm script from a directory that holds `content` as roster.csv. */
async function runImportScript(npmArguments, content = Papa.unparse([buildMemberRow()])) {
  const filePath = await writeTemporaryFile(content, 'roster.csv');
  return spawnSync(
    'npm',
    ['run', '--silent', '--prefix', SERVER_DIRECTORY, 'db:import', ...npmArguments.split(' ')],
    {
      cwd: path.dirname(filePath),
      env: { ...loadDevEnvironment(), DATABASE_URL: testServer.config.databaseUrl },
      encoding: 'utf8',
    },
  );
}

test('resolves FILE against the directory in which npm was run', async () => {
  const { status } = await runImportScript('-- members roster.csv');

  expect(status).toBe(0);
  expect(await listStoredMembers()).toHaveLength(1);
});

test('prints progress as plain lines and ends with the counts', async () => {
  const { stdout } = await runImportScript('-- members roster.csv');

  expect(stdout.replace(/^\[[\d.]+ s\] /gm, '').split('\n')).toEqual([
    expect.stringMatching(/^Reading .*roster\.csv$/),
    'Acquiring the import lock',
    'Checking 1 row',
    'Writing 1 row',
    '1 inserted, 0 updated, 0 unchanged',
    '',
  ]);
});

test.each(['-- members roster.csv --dry-run', 'members roster.csv --dry-run'])(
  '"npm run db:import %s" writes nothing',
  async npmArguments => {
    const { stdout } = await runImportScript(npmArguments);

    expect(stdout).toContain('Dry run: nothing was written.\n1 inserted, 0 updated, 0 unchanged');
    expect(await listStoredMembers()).toEqual([]);
  },
);

test('applies --date-order', async () => {
  const content = Papa.unparse([buildMemberRow({ paid_through: '9/1/2026' })]);

  await runImportScript('-- members roster.csv --date-order dmy', content);

  expect(await listStoredMembers()).toMatchObject([{ paidThrough: '2026-01-09' }]);
});

test('lists row errors on stderr and exits with code 1', async () => {
  const content = Papa.unparse([buildMemberRow({ last_name: '' })]);

  expect(await runImportScript('-- members roster.csv', content)).toMatchObject({
    status: 1,
    stderr: 'Row 2, column last_name: This is required.\n1 error. Nothing was written.\n',
  });
});

test('prints no SSN from a file without a header', async () => {
  const { stdout, stderr } = await runImportScript(
    '-- members roster.csv',
    '1001,214,Alex,Quinn,900-12-3456',
  );

  expect(stderr).toContain('has no header');
  expect(stdout + stderr).not.toContain('3456');
});

test.each([
  ['-- members', 'Usage: npm run db:import'],
  ['-- rates roster.csv', 'KIND must be one of affiliates, officers, members, dues'],
  ['-- members roster.csv --date-order ymd', '--date-order must be mdy or dmy'],
  ['-- members roster.csv --dryrun', "Unknown option '--dryrun'"],
])('rejects the arguments "%s"', async (npmArguments, expectedMessage) => {
  expect(await runImportScript(npmArguments)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
