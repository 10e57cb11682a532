import {
  buildDraft,
  createFailedDraft,
  enqueueDraft,
  loadDraftsService,
  readStoredDrafts,
} from '../../test/support/draftFactories';
import { createMemoryKeyValueStore } from '../../test/support/memoryAdapters';
import { failWritesAfter } from '../../test/support/storageFaults';

const STORAGE_ERROR = { code: 'storage_failed' };

let keyValueStore;
let draftsService;

beforeEach(async () => {
  keyValueStore = createMemoryKeyValueStore();
  draftsService = await loadDraftsService(keyValueStore);
});

const getState = () => draftsService.store.getState();
const saveNote = (draft, adjustmentNote) =>
  draftsService.saveDraft(draft, { ...draft.payload, adjustmentNote });

async function reloadService() {
  draftsService = await loadDraftsService(keyValueStore);
}

describe('at launch', () => {
  test('only a draft that was being edited is recovered', async () => {
    const draft = buildDraft();
    await saveNote(draft, 'a');
    await enqueueDraft(draftsService);
    await createFailedDraft(draftsService);

    await reloadService();

    expect(getState().recoveredIds).toEqual([draft.localId]);
  });

  test('an opened draft no longer counts as recovered', async () => {
    const draft = buildDraft();
    await saveNote(draft, 'a');
    await reloadService();

    draftsService.markDraftOpened(draft.localId);

    expect(getState().recoveredIds).toEqual([]);
  });

  test('a draft that was being sent is queued again', async () => {
    const queuedDraft = await enqueueDraft(draftsService);
    await draftsService.claimNextDraft();

    await reloadService();

    expect(getState().drafts).toEqual([queuedDraft]);
  });

  test('the drafts of another user are not loaded', async () => {
    await enqueueDraft(await loadDraftsService(keyValueStore, 'user-10'));

    expect(await readStoredDrafts(keyValueStore, 'user-1')).toEqual([]);
  });
});

describe('saveDraft', () => {
  test('keeps values in memory if the write fails, even across a new sign-in', async () => {
    const draft = buildDraft();
    await saveNote(draft, 'a');
    failWritesAfter(keyValueStore, 0);

    await expect(saveNote(draft, 'ab')).rejects.toMatchObject(STORAGE_ERROR);
    await draftsService.loadDrafts();

    expect(getState()).toMatchObject({
      drafts: [{ payload: { adjustmentNote: 'ab' } }],
      unsavedIds: [draft.localId],
    });
  });

  test('does not change a queued draft', async () => {
    const queuedDraft = await enqueueDraft(draftsService);

    await saveNote(queuedDraft, 'late autosave');

    expect(await readStoredDrafts(keyValueStore)).toEqual([queuedDraft]);
  });

  test('clears the error of a failed draft and keeps its localId', async () => {
    const failedDraft = await createFailedDraft(draftsService);

    await saveNote(failedDraft, 'corrected');

    expect(await readStoredDrafts(keyValueStore)).toMatchObject([
      { localId: failedDraft.localId, syncState: 'editing', lastError: null, requestBody: null },
    ]);
  });
});

describe('enqueueDraft', () => {
  test('a second call changes neither the request body nor the queue position', async () => {
    const draft = buildDraft();

    await Promise.all([
      enqueueDraft(draftsService, draft, 'submitted'),
      enqueueDraft(draftsService, draft, 'draft'),
    ]);

    expect(getState().drafts).toMatchObject([
      { queueSequence: 1, requestBody: { status: 'submitted' } },
    ]);
  });

  test('queues nothing if the write fails', async () => {
    failWritesAfter(keyValueStore, 0);

    await expect(enqueueDraft(draftsService)).rejects.toMatchObject(STORAGE_ERROR);

    expect(await draftsService.claimNextDraft()).toBeUndefined();
  });

  test('continues the queue sequence after a launch', async () => {
    await enqueueDraft(draftsService);
    await reloadService();

    expect(await enqueueDraft(draftsService)).toMatchObject({ queueSequence: 2 });
  });
});

describe('reopenDraft', () => {
  test('takes a draft out of the queue under the same localId', async () => {
    const { localId, payload } = await enqueueDraft(draftsService);

    await draftsService.reopenDraft(localId);

    expect(await readStoredDrafts(keyValueStore)).toMatchObject([
      { localId, payload, syncState: 'editing' },
    ]);
  });

  test('does nothing once a retry has claimed the draft', async () => {
    const { localId } = await enqueueDraft(draftsService);

    await Promise.all([draftsService.claimNextDraft(), draftsService.reopenDraft(localId)]);

    expect(getState().drafts).toMatchObject([{ syncState: 'sending' }]);
  });
});

test.each(['reopenDraft', 'deleteDraft'])(
  '%s leaves a draft queued if the write fails',
  async name => {
    const queuedDraft = await enqueueDraft(draftsService);
    failWritesAfter(keyValueStore, 0);

    await expect(draftsService[name](queuedDraft.localId)).rejects.toMatchObject(STORAGE_ERROR);

    expect(getState().drafts).toEqual([queuedDraft]);
  },
);

describe('replaceDraft', () => {
  async function replaceAndCrash({ localId }, writeCount) {
    const restoreWrites = failWritesAfter(keyValueStore, writeCount);
    await draftsService.replaceDraft(localId, null).catch(() => {});
    restoreWrites();
    await reloadService();
  }

  test('moves the values to a new localId on the id and version of the server', async () => {
    const { localId, payload } = await createFailedDraft(draftsService);

    const newDraft = await draftsService.replaceDraft(localId, { id: 'record-1', version: 3 });

    expect(newDraft.localId).not.toBe(localId);
    expect(await readStoredDrafts(keyValueStore)).toMatchObject([
      { payload, syncState: 'editing', serverId: 'record-1', serverVersion: 3 },
    ]);
  });

  test('refuses a queued draft, which the server may have stored already', async () => {
    const { localId } = await enqueueDraft(draftsService);

    await expect(draftsService.replaceDraft(localId, null)).rejects.toThrow('syncState=queued');
  });

  test.each([0, 1, 2])('a crash after %i writes leaves exactly one draft', async writeCount => {
    const failedDraft = await createFailedDraft(draftsService);

    await replaceAndCrash(failedDraft, writeCount);

    expect(getState().drafts).toMatchObject([{ payload: failedDraft.payload }]);
  });

  test.each([0, 1, 2, 3])(
    'a second crash after %i writes leaves exactly one draft',
    async writeCount => {
      await replaceAndCrash(await createFailedDraft(draftsService), 1);
      const failedDraft = await createFailedDraft(draftsService, getState().drafts[0]);

      await replaceAndCrash(failedDraft, writeCount);

      expect(getState().drafts).toMatchObject([{ payload: failedDraft.payload }]);
    },
  );

  test('the copy that a crash leaves is removed with its replacement', async () => {
    await replaceAndCrash(await createFailedDraft(draftsService), 1);

    await draftsService.completeDraft(getState().drafts[0].localId);

    expect(await keyValueStore.getAllKeys()).toEqual([]);
  });
});
