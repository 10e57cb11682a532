import {
  enqueueDraft,
  loadDraftsService,
  readStoredDrafts,
} from '../../test/support/draftFactories';
import { createMemoryKeyValueStore } from '../../test/support/memoryAdapters';
import { failWritesAfter } from '../../test/support/storageFaults';
import { RequestError } from './httpClient';
import { createSyncService } from './sync.service';

const REPORT = { kind: 'pct_report', id: 'record-1' };
const TIMEOUT_ERROR = new RequestError({ code: 'timeout' });
const FORBIDDEN_ERROR = new RequestError({ code: 'forbidden', status: 403 });

let keyValueStore;
let draftsService;
let syncService;
let listeners;
let requests;
let firstId;
let secondId;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listSentIds = () => requests.map(request => request.draft.localId);
const listSyncStates = () => [firstId, secondId].map(id => draftsService.findDraft(id)?.syncState);

async function startSyncService() {
  const sendDraft = draft =>
    new Promise((resolve, reject) => requests.push({ draft, resolve, reject }));
  syncService = createSyncService({
    draftsService,
    submissionsService: { sendDraft },
    ...listeners,
  });
  syncService.startSync();
  await flushPromises();
}

async function resolveLastRequest(body) {
  requests.at(-1).resolve(body);
  await flushPromises();
}

async function rejectLastRequest(error) {
  requests.at(-1).reject(error);
  await flushPromises();
}

async function measureRetryDelayMs() {
  await rejectLastRequest(TIMEOUT_ERROR);
  const failedAt = Date.now();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - failedAt;
}

// Each test starts with two queued drafts, and the request of the first in flight.
beforeEach(async () => {
  jest.useFakeTimers();
  keyValueStore = createMemoryKeyValueStore();
  draftsService = await loadDraftsService(keyValueStore);
  listeners = { onConfirmed: jest.fn(), onRejected: jest.fn() };
  requests = [];
  firstId = (await enqueueDraft(draftsService)).localId;
  secondId = (await enqueueDraft(draftsService)).localId;
  await startSyncService();
});

describe('outcomes', () => {
  test('the record confirms the draft', async () => {
    await resolveLastRequest(REPORT);

    expect(syncService.store.getState().submissionByLocalId).toEqual({ [firstId]: REPORT });
    expect(listeners.onConfirmed.mock.calls).toMatchObject([[{ localId: firstId }, REPORT]]);
  });

  test('a confirmed draft is deleted from the device', async () => {
    await resolveLastRequest(REPORT);

    expect(await readStoredDrafts(keyValueStore)).toMatchObject([{ localId: secondId }]);
  });

  test.each([
    '',
    null,
    'OK',
    { id: 'guest' },
    { kind: 'pct_report' },
    { ...REPORT, kind: 'officer_update' },
  ])('a 2xx with the body %j confirms nothing', async body => {
    await resolveLastRequest(body);

    expect(listSyncStates()).toEqual(['queued', 'queued']);
    expect(syncService.store.getState().submissionByLocalId).toEqual({});
  });

  test.each([
    ...[401, 408, 429, 500, 503].map(status => ({ status })),
    { code: 'timeout' },
    { code: 'offline' },
  ])('after %j the draft stays queued and the queue waits', async error => {
    await rejectLastRequest(new RequestError(error));

    expect(listSyncStates()).toEqual(['queued', 'queued']);
    expect(listSentIds()).toEqual([firstId]);
  });

  test.each([400, 403, 404, 409, 413])(
    'after a %i the draft fails and the queue continues',
    async status => {
      await rejectLastRequest(new RequestError({ status }));

      expect(listSyncStates()).toEqual(['failed', 'sending']);
      expect(listeners.onRejected).toHaveBeenCalledTimes(1);
    },
  );

  test('a failed draft stores the message and the details of the server', async () => {
    const message = 'A report for this month already exists.';
    const details = { code: 'duplicate_month', existingId: 'record-1' };

    await rejectLastRequest(new RequestError({ status: 409, message, ...details }));

    const [storedDraft] = await readStoredDrafts(keyValueStore);
    expect(storedDraft).toMatchObject({ lastError: message, lastErrorDetails: details });
  });
});

describe('order and retries', () => {
  test('a draft that is reopened and submitted again moves to the end', async () => {
    await rejectLastRequest(TIMEOUT_ERROR);
    await draftsService.reopenDraft(firstId);
    await enqueueDraft(draftsService, draftsService.findDraft(firstId));

    await jest.advanceTimersToNextTimerAsync();
    await resolveLastRequest(REPORT);

    expect(listSentIds()).toEqual([firstId, secondId, firstId]);
  });

  test('retries the first draft after a delay that doubles from 2 s to 60 s', async () => {
    for (const expectedDelayMs of [2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]) {
      expect(await measureRetryDelayMs()).toBe(expectedDelayMs);
    }
    expect(listSentIds()).toEqual(Array(8).fill(firstId));
  });

  test('a confirmation resets the delay to 2 s', async () => {
    await measureRetryDelayMs();
    await resolveLastRequest(REPORT);

    expect(await measureRetryDelayMs()).toBe(2000);
  });

  test('processQueue replaces the retry timer with an immediate attempt', async () => {
    await rejectLastRequest(TIMEOUT_ERROR);

    syncService.processQueue();
    await flushPromises();

    expect(listSentIds()).toEqual([firstId, firstId]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('10 triggers during a hanging request cause one further attempt', async () => {
    Array.from({ length: 10 }, syncService.processQueue);

    await rejectLastRequest(TIMEOUT_ERROR);
    await rejectLastRequest(TIMEOUT_ERROR);

    expect(listSentIds()).toEqual([firstId, firstId]);
  });
});

describe('a discard during the request', () => {
  beforeEach(() => draftsService.deleteDraft(firstId));

  test('does not hide that the server stored the draft', async () => {
    await resolveLastRequest(REPORT);

    expect(listeners.onConfirmed).toHaveBeenCalledTimes(1);
  });

  test.each([TIMEOUT_ERROR, FORBIDDEN_ERROR])('is final after the error $code', async error => {
    await rejectLastRequest(error);
    await jest.advanceTimersToNextTimerAsync();

    expect(listSentIds()).toEqual([firstId, secondId]);
    expect(await readStoredDrafts(keyValueStore)).toMatchObject([{ localId: secondId }]);
    expect(listeners.onRejected).not.toHaveBeenCalled();
  });
});

describe('when storage writes fail', () => {
  beforeEach(() => {
    failWritesAfter(keyValueStore, 0);
  });

  test('a confirmed draft does not block the queue', async () => {
    await resolveLastRequest(REPORT);

    expect(listSyncStates()).toEqual([undefined, 'sending']);
    expect(listeners.onConfirmed).toHaveBeenCalledTimes(1);
  });

  test('a rejected draft stays queued, as the next launch would find it', async () => {
    await rejectLastRequest(FORBIDDEN_ERROR);

    expect(listSyncStates()).toEqual(['queued', 'queued']);
  });
});

describe('after stopSync', () => {
  test('neither the retry timer nor a trigger sends anything', async () => {
    await rejectLastRequest(TIMEOUT_ERROR);

    syncService.stopSync();
    syncService.processQueue();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listSentIds()).toEqual([firstId]);
  });

  test('the next sign-in repeats the request', async () => {
    syncService.stopSync();

    await startSyncService();

    expect(listSentIds()).toEqual([firstId, firstId]);
  });

  test('a response that arrives after the next sign-in is ignored', async () => {
    syncService.stopSync();
    await startSyncService();

    requests[0].resolve(REPORT);
    await flushPromises();

    expect(listSyncStates()).toEqual(['sending', 'queued']);
  });
});
