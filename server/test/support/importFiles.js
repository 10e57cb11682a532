// Writes import files to a temporary directory and imports them into the test database.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import { members } from '../../src/db/schema/index.js';
import { importFile } from '../../src/features/imports/imports.service.js';
import { IMPORT_KIND_BY_NAME } from '../../src/features/imports/kinds/index.js';
import { createTemporaryDirectory } from './temporaryDirectories.js';
import { createTestContext, testServer } from './testServer.js';

/** Returns the path of a file that is deleted when the current test ends. */
export async function writeTemporaryFile(content, fileName = 'import.csv') {
  const directory = await createTemporaryDirectory();
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

export function importPath(kindName, filePath, options) {
  const kind = IMPORT_KIND_BY_NAME.get(kindName);
  return importFile(createTestContext(), { kind, filePath, reportProgress() {}, ...options });
}

/** `content` is a string or a Buffer. */
export async function importContent(kindName, content, options) {
  return importPath(kindName, await writeTemporaryFile(content), options);
}

/** Imports a CSV file whose header has the property names of the first of `rows`. */
export function importRows(kindName, rows, options) {
  return importContent(kindName, Papa.unparse(rows), options);
}

export function readExample(kindName) {
  return readFile(new URL(`../../examples/${kindName}.csv`, import.meta.url), 'utf8');
}

export async function importExample(kindName, options) {
  return importContent(kindName, await readExample(kindName), options);
}

/** Returns the required cells of a member of Local 214. */
export function buildMemberRow(overrides) {
  return {
    member_number: '1001',
    affiliate_number: '214',
    first_name: 'Alex',
    last_name: 'Quinn',
    status: 'active',
    classification: 'Journey worker',
    initiation_date: '2014-05-12',
    paid_through: '2026-06-30',
    ...overrides,
  };
}

export function listStoredMembers() {
  return testServer.db.select().from(members).orderBy(members.memberNumber);
}
