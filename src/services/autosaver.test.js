import {
  buildDraft,
  enqueueDraft,
  loadDraftsService,
  readStoredDrafts,
} from '../../test/support/draftFactories';
import { createMemoryKeyValueStore } from '../../test/support/memoryAdapters';
import { delayWrites, failWritesAfter } from '../../test/support/storageFaults';
import { createAutosaver } from './autosaver';

let keyValueStore;
let draftsService;
let draft;
let autosaver;

beforeEach(async () => {
  jest.useFakeTimers();
  keyValueStore = createMemoryKeyValueStore();
  draftsService = await loadDraftsService(keyValueStore);
  draft = buildDraft();
  autosaver = createAutosaver(draftsService, draft);
});

const typeNote = adjustmentNote => autosaver.scheduleSave({ ...draft.payload, adjustmentNote });
const getSaveStatus = () => autosaver.store.getState().saveStatus;
const submitForm = () =>
  autosaver.runFinalOperation(payload =>
    enqueueDraft(draftsService, { ...draft, payload }, 'draft'),
  );

async function readNotesAfter(elapsedMs) {
  await jest.advanceTimersByTimeAsync(elapsedMs);
  const drafts = await readStoredDrafts(keyValueStore);
  return drafts.map(({ payload }) => payload.adjustmentNote);
}

describe('timing', () => {
  test('saves 500 ms after the last change', async () => {
    typeNote('a');
    await jest.advanceTimersByTimeAsync(400);
    typeNote('ab');

    expect(await readNotesAfter(499)).toEqual([]);
    expect(getSaveStatus()).toBe('saving');
    expect(await readNotesAfter(1)).toEqual(['ab']);
    expect(getSaveStatus()).toBe('saved');
  });

  test('saves every 2 s during continuous input', async () => {
    const storedNotes = new Set();

    for (let typedAtMs = 0; typedAtMs < 6000; typedAtMs += 100) {
      typeNote(`typed at ${typedAtMs}`);
      (await readNotesAfter(100)).forEach(note => storedNotes.add(note));
    }

    expect([...storedNotes]).toEqual(['typed at 1900', 'typed at 3900', 'typed at 5900']);
  });

  test('flushSave saves at once', async () => {
    typeNote('a');

    autosaver.flushSave();

    expect(await readNotesAfter(0)).toEqual(['a']);
  });

  test('keeps a value that is typed again while two earlier saves are pending', async () => {
    delayWrites(keyValueStore, 100);
    for (const note of ['a', 'ab']) {
      typeNote(note);
      autosaver.flushSave();
    }
    typeNote('a');
    await jest.advanceTimersByTimeAsync(100);

    autosaver.flushSave();

    expect(await readNotesAfter(1000)).toEqual(['a']);
  });
});

describe('content', () => {
  test('an untouched form creates no draft', async () => {
    autosaver.scheduleSave({ ...draft.payload });
    autosaver.flushSave();

    expect(await readNotesAfter(5000)).toEqual([]);
    expect(getSaveStatus()).toBe('untouched');
  });

  test.each([
    ['pct_report', { affiliateId: null, adjustmentAmount: ' 12,,x', adjustmentNote: '\0\ud83d' }],
    ['officer_update', { personName: ' ', contactEmail: 'chris@', reason: 'x'.repeat(5000) }],
  ])('keeps the invalid input of a %s as it was typed', async (kind, invalidValues) => {
    draft = buildDraft({ kind });
    const payload = { ...draft.payload, ...invalidValues };

    createAutosaver(draftsService, draft).scheduleSave(payload);
    await jest.advanceTimersByTimeAsync(500);

    expect(await readStoredDrafts(keyValueStore)).toMatchObject([{ payload }]);
  });

  test('detects a change in a values object that is mutated in place', async () => {
    draft.payload.adjustmentNote = 'a';

    autosaver.scheduleSave(draft.payload);

    expect(await readNotesAfter(500)).toEqual(['a']);
  });
});

describe('after a failed write', () => {
  let restoreWrites;

  beforeEach(async () => {
    restoreWrites = failWritesAfter(keyValueStore, 0);
    typeNote('a');
    await jest.advanceTimersByTimeAsync(500);
  });

  test('shows the failure while the user keeps typing', () => {
    typeNote('ab');

    expect(getSaveStatus()).toBe('failed');
  });

  test('flushSave retries', async () => {
    restoreWrites();

    autosaver.flushSave();

    expect(await readNotesAfter(0)).toEqual(['a']);
    expect(getSaveStatus()).toBe('saved');
  });

  test('a reopened form still shows the failure', () => {
    autosaver = createAutosaver(draftsService, draftsService.findDraft(draft.localId));

    expect(getSaveStatus()).toBe('failed');
  });
});

describe('runFinalOperation', () => {
  test('queues a change that the autosave has not written yet', async () => {
    typeNote('a');

    await submitForm();
    await jest.advanceTimersByTimeAsync(5000);

    expect(await readStoredDrafts(keyValueStore)).toMatchObject([
      { syncState: 'queued', payload: { adjustmentNote: 'a' } },
    ]);
  });

  test('no later save recreates a discarded draft', async () => {
    typeNote('a');
    await autosaver.runFinalOperation(() => draftsService.deleteDraft(draft.localId));

    typeNote('ab');
    autosaver.flushSave();

    expect(await readNotesAfter(5000)).toEqual([]);
  });

  test('no later save recreates a confirmed draft', async () => {
    await submitForm();
    await draftsService.completeDraft(draft.localId);

    typeNote('a');

    expect(await readNotesAfter(5000)).toEqual([]);
  });

  test('saving resumes if the operation fails', async () => {
    const restoreWrites = failWritesAfter(keyValueStore, 0);
    await expect(submitForm()).rejects.toMatchObject({ code: 'storage_failed' });
    restoreWrites();

    typeNote('a');

    expect(await readNotesAfter(500)).toEqual(['a']);
  });
});
