// A fixture holds every key and value of one device's key-value store.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/deviceStorage');

/** Returns each `{ fileName, valueByKey }`, oldest first. */
export function readFixtures() {
  return readdirSync(FIXTURE_DIRECTORY)
    .filter(fileName => fileName.endsWith('.json'))
    .sort()
    .map(fileName => ({
      fileName,
      valueByKey: JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8')),
    }));
}

/** Refuses to overwrite a fixture. */
export function writeFixture(name, valueByKey) {
  const text = JSON.stringify(valueByKey, null, 2);
  writeFileSync(path.join(FIXTURE_DIRECTORY, `${name}.json`), text, { flag: 'wx' });
}

export function listValues(valueByKey, keyPart) {
  return Object.keys(valueByKey)
    .filter(key => key.includes(keyPart))
    .map(key => valueByKey[key]);
}
