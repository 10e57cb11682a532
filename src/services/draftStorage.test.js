import fc from 'fast-check';
import {
  createFailedDraft,
  enqueueDraft,
  loadDraftsService,
  USER_ID,
} from '../../test/support/draftFactories';
import { createMemoryKeyValueStore } from '../../test/support/memoryAdapters';
import { failWritesAfter } from '../../test/support/storageFaults';
import { createDraftStorage } from './draftStorage';

let keyValueStore;
let intactDraft;
let failedDraft;
let failedDraftKey;

beforeEach(async () => {
  keyValueStore = createMemoryKeyValueStore();
  const draftsService = await loadDraftsService(keyValueStore);
  failedDraft = await createFailedDraft(draftsService);
  failedDraftKey = `users/${USER_ID}/drafts/${failedDraft.localId}`;
  intactDraft = await enqueueDraft(draftsService);
});

const readDrafts = () => createDraftStorage(keyValueStore, USER_ID).readDrafts();

async function expectQuarantine(text) {
  await keyValueStore.setItem(failedDraftKey, text);

  expect(await readDrafts()).toEqual({ drafts: [intactDraft], unreadableCount: 1 });
  expect(await keyValueStore.getItem(failedDraftKey.replace('drafts', 'quarantine'))).toBe(text);
  expect(await keyValueStore.getItem(failedDraftKey)).toBeNull();
}

test('quarantines any text or JSON value that is not a draft', async () => {
  await fc.assert(fc.asyncProperty(fc.oneof(fc.string(), fc.json()), expectQuarantine), {
    seed: 1,
  });
});

test('quarantines a truncated draft', async () => {
  await expectQuarantine(JSON.stringify(failedDraft).slice(0, -1));
});

test('quarantines a draft in which any one field is missing or has another type', async () => {
  for (const fieldName of Object.keys(failedDraft)) {
    for (const value of [undefined, true, [], {}]) {
      await expectQuarantine(JSON.stringify({ ...failedDraft, [fieldName]: value }));
    }
  }
});

test.each([
  { schemaVersion: 99 },
  { localId: 'differs-from-its-key' },
  { kind: 'officer_update' },
  { lastSavedAt: 'yesterday' },
  { lastErrorDetails: null },
  { requestBody: null },
  { requestBody: { status: 'submitted', adjustmentCents: 0, lines: [null] } },
  { queueSequence: null },
])('quarantines a failed report with %j', async changes => {
  await expectQuarantine(JSON.stringify({ ...failedDraft, ...changes }));
});

test('keeps a draft whose rejection had malformed details', async () => {
  const lastErrorDetails = { code: 'blocked', fieldErrors: null, existingId: 7 };
  await keyValueStore.setItem(failedDraftKey, JSON.stringify({ ...failedDraft, lastErrorDetails }));

  const { drafts } = await readDrafts();

  expect(drafts).toEqual([{ ...failedDraft, lastErrorDetails: { code: 'blocked' } }, intactDraft]);
});

test('leaves a corrupt value at its key if the quarantine cannot be written', async () => {
  await keyValueStore.setItem(failedDraftKey, 'corrupt');
  failWritesAfter(keyValueStore, 0);

  expect(await readDrafts()).toEqual({ drafts: [intactDraft], unreadableCount: 1 });
  expect(await keyValueStore.getItem(failedDraftKey)).toBe('corrupt');
});

test('reads a draft at the next launch if the store fails to return it once', async () => {
  jest.spyOn(keyValueStore, 'getItem').mockRejectedValueOnce(new Error('SQLITE_BUSY'));

  expect(await readDrafts()).toEqual({ drafts: [intactDraft], unreadableCount: 1 });
  expect(await readDrafts()).toEqual({ drafts: [failedDraft, intactDraft], unreadableCount: 0 });
});
