// With NEW_FIXTURE_NAME set, this test also writes what it records as a new fixture.
import { startMockServer } from '../../dev/mock-server/mockServer';
import { STORAGE_KEYS } from '../../src/services/storage';
import { startTestClock } from '../support/clock';
import { listValues, readFixtures, writeFixture } from './fixtureFiles';
import { recordDeviceStorage } from './recordDeviceStorage';

let mockServer;

beforeEach(async () => {
  startTestClock();
  mockServer = await startMockServer();
});

afterEach(async () => {
  await mockServer.stop();
  jest.useRealTimers();
});

function listDraftFormats(valueByKey) {
  return listValues(valueByKey, '/drafts/').map(draft => ({
    schemaVersion: draft.schemaVersion,
    fieldNames: Object.keys(draft).sort(),
    payloadFieldNames: Object.keys(draft.payload).sort(),
  }));
}

test('the newest fixture has the keys and draft fields that the app writes', async () => {
  const valueByKey = await recordDeviceStorage(mockServer);
  if (process.env.NEW_FIXTURE_NAME) {
    writeFixture(process.env.NEW_FIXTURE_NAME, valueByKey);
  }

  const fixture = readFixtures().at(-1).valueByKey;

  expect(Object.keys(fixture)).toEqual(expect.arrayContaining(Object.values(STORAGE_KEYS)));
  expect(listDraftFormats(fixture)).toEqual(listDraftFormats(valueByKey));
});
