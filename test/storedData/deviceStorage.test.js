// Opens the storage of every released format with the current services.
import { startMockServer } from '../../dev/mock-server/mockServer';
import { languageChoiceStore, restoreLanguageChoice } from '../../src/config/languageChoice';
import { createAppServices } from '../../src/services/appServices';
import { createOfflineCache } from '../../src/services/offlineCache';
import { createSubmissionsService } from '../../src/services/submissions.service';
import { createSyncService } from '../../src/services/sync.service';
import { startTestClock } from '../support/clock';
import { buildRequestBody, loadDraftsService, readStoredDrafts } from '../support/draftFactories';
import { createMemoryKeyValueStore, createMemoryTokenStore } from '../support/memoryAdapters';
import { listValues, readFixtures } from './fixtureFiles';

describe.each(readFixtures())('$fileName', ({ valueByKey }) => {
  const { profile, lastUser, lastActivityAt, language } = valueByKey;
  const drafts = listValues(valueByKey, '/drafts/');
  const queuedDrafts = drafts.filter(draft => draft.syncState === 'queued');
  let mockServer;
  let keyValueStore;

  beforeEach(async () => {
    startTestClock();
    jest.setSystemTime(lastActivityAt);
    mockServer = await startMockServer();
    mockServer.store.affiliates.push(profile.affiliate);
    Object.assign(mockServer.getUser('officer'), {
      id: profile.id,
      affiliateId: profile.affiliateId,
    });
    keyValueStore = createMemoryKeyValueStore();
    for (const [key, value] of Object.entries(valueByKey)) {
      await keyValueStore.setItem(key, JSON.stringify(value));
    }
  });

  afterEach(async () => {
    await mockServer.stop();
    jest.useRealTimers();
  });

  async function restoreSession() {
    const tokenStore = createMemoryTokenStore();
    await tokenStore.saveTokens(mockServer.createSession('officer'));
    const { sessionService } = createAppServices({
      apiBaseUrl: mockServer.url,
      tokenStore,
      keyValueStore,
    });
    await sessionService.restoreSession();
    return sessionService.store.getState();
  }

  function addEditedRecord({ kind, serverId, serverVersion, payload }) {
    const record = mockServer.addSubmission('officer', kind, { month: payload.month });
    Object.assign(record, { id: serverId, version: serverVersion, status: 'returned' });
    if (payload.position) {
      mockServer.store.officerPositions.push(payload.position);
    }
  }

  test('restores the session', async () => {
    expect(await restoreSession()).toMatchObject({ status: 'signedIn', profile, lastUser });
  });

  test('restores the language', async () => {
    await restoreLanguageChoice(keyValueStore);

    expect(languageChoiceStore.getState().choice).toBe(language);
  });

  test('loads every draft with all its values', async () => {
    const expectedDrafts = drafts.map(draft => ({ ...draft, schemaVersion: expect.any(Number) }));

    expect(await readStoredDrafts(keyValueStore, profile.id)).toMatchObject(expectedDrafts);
  });

  test('a stored signature still covers the stored values', async () => {
    const storedDrafts = await readStoredDrafts(keyValueStore, profile.id);
    const signedDrafts = storedDrafts.filter(draft => draft.requestBody);

    expect(signedDrafts.map(draft => buildRequestBody(draft, 'submitted'))).toMatchObject(
      drafts.flatMap(draft => draft.requestBody ?? []),
    );
  });

  test('loads every cache entry', async () => {
    const expectedEntries = listValues(valueByKey, '/manifests/').map(manifest => ({
      queryKey: manifest.queryKey,
      updatedAt: manifest.updatedAt,
      data: JSON.parse(manifest.chunkKeys.map(key => valueByKey[key]).join('')),
    }));

    expect(await createOfflineCache(keyValueStore, profile.id).loadEntries()).toEqual(
      expectedEntries,
    );
  });

  test('the server confirms the queued drafts in order, with their keys and bodies', async () => {
    queuedDrafts.filter(draft => draft.serverId).forEach(addEditedRecord);
    const { apiClient } = await restoreSession();
    const onConfirmed = jest.fn();

    await createSyncService({
      draftsService: await loadDraftsService(keyValueStore, profile.id),
      submissionsService: createSubmissionsService(apiClient),
      onConfirmed,
      onRejected: jest.fn(),
    }).startSync();

    expect(
      mockServer.requests.map(({ headers, body }) => [headers['idempotency-key'], body]),
    ).toEqual(queuedDrafts.map(draft => [draft.localId, draft.requestBody]));
    expect(onConfirmed).toHaveBeenCalledTimes(queuedDrafts.length);
  });
});
