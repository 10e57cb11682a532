// One user's drafts. Operations run one at a time, so each sees the result of the previous one.
import { createStore } from '../utils/createStore';
import { createTaskQueue } from '../utils/createTaskQueue';
import { createDraftStorage } from './draftStorage';
import { createLocalDraft, isInSyncQueue } from './localDraft';

/**
 * @typedef {object} DraftsState
 * @property {boolean} isLoaded
 * @property {import('./localDraft').LocalDraft[]} drafts
 * @property {string[]} recoveredIds Drafts that were being edited at launch and are still unopened.
 * @property {string[]} unsavedIds Drafts whose latest values are only in memory.
 * @property {number} unreadableCount
 */

const EDITING_FIELDS = {
  syncState: 'editing',
  requestBody: null,
  queueSequence: null,
  lastError: null,
  lastErrorDetails: null,
};

export function createDraftsService(keyValueStore, userId) {
  const storage = createDraftStorage(keyValueStore, userId);
  const store = createStore({
    isLoaded: false,
    drafts: [],
    recoveredIds: [],
    unsavedIds: [],
    unreadableCount: 0,
  });
  const runTask = createTaskQueue();

  function findDraft(localId) {
    return store.getState().drafts.find(draft => draft.localId === localId);
  }

  /** Puts `draft` in memory in place of `localId`. A null `draft` only removes. */
  function publishDraft(localId, draft, { isSaved = true } = {}) {
    const { drafts, unsavedIds } = store.getState();
    store.updateState({
      drafts: drafts.filter(other => other.localId !== localId).concat(draft ?? []),
      unsavedIds: unsavedIds.filter(id => id !== localId).concat(isSaved ? [] : localId),
    });
  }

  async function writeAndPublishDraft(draft) {
    await storage.writeDraft(draft);
    publishDraft(draft.localId, draft);
  }

  function applyPayload(draft, payload) {
    const lastSavedAt = new Date().toISOString();
    return { ...draft, ...EDITING_FIELDS, payload, affiliateId: payload.affiliateId, lastSavedAt };
  }

  function isQueued(localId) {
    const draft = findDraft(localId);
    return Boolean(draft) && isInSyncQueue(draft);
  }

  async function loadDrafts() {
    if (store.getState().isLoaded) {
      return;
    }
    const { drafts: storedDrafts, unreadableCount } = await storage.readDrafts();
    // A crash inside replaceDraft leaves both the old draft and its replacement.
    const replacedIds = storedDrafts.map(draft => draft.replacedLocalId);
    const drafts = storedDrafts.filter(draft => !replacedIds.includes(draft.localId));
    const recoveredIds = drafts
      .filter(draft => draft.syncState === 'editing')
      .map(draft => draft.localId);
    store.updateState({ isLoaded: true, drafts, recoveredIds, unreadableCount });
  }

  /** If the write fails, the values stay available in memory and the promise rejects. */
  async function saveDraft(draft, payload) {
    if (isQueued(draft.localId)) {
      return;
    }
    const editedDraft = applyPayload(draft, payload);
    try {
      await writeAndPublishDraft(editedDraft);
    } catch (error) {
      publishDraft(draft.localId, editedDraft, { isSaved: false });
      throw error;
    }
  }

  async function enqueueDraft(draft, payload, requestBody) {
    if (isQueued(draft.localId)) {
      return;
    }
    const sequences = store.getState().drafts.map(other => other.queueSequence ?? 0);
    await writeAndPublishDraft({
      ...applyPayload(draft, payload),
      syncState: 'queued',
      requestBody,
      queueSequence: Math.max(0, ...sequences) + 1,
    });
  }

  /** Takes a draft out of the queue. It keeps its localId, so it still cannot be filed twice. */
  async function reopenDraft(localId) {
    const draft = findDraft(localId);
    if (draft?.syncState === 'queued') {
      await writeAndPublishDraft({ ...draft, ...EDITING_FIELDS });
    }
  }

  /** Moves the values to a new localId that edits `serverRecord`, or creates a record if null. */
  async function replaceDraft(localId, serverRecord) {
    const { kind, payload, syncState, replacedLocalId } = findDraft(localId) ?? {};
    // Until the server has rejected a draft, a second idempotency key could file it twice.
    if (syncState !== 'failed') {
      throw new Error(`Cannot replace localId=${localId} with syncState=${syncState}`);
    }
    const newDraft = applyPayload(
      createLocalDraft({ kind, payload, serverRecord, replacedLocalId: localId }),
      payload,
    );
    await removeReplacedDraft(replacedLocalId);
    await storage.writeDraft(newDraft);
    publishDraft(localId, newDraft);
    // If this fails, the new draft hides the old one until removeReplacedDraft succeeds.
    await storage.removeDraft(localId).catch(() => {});
    return newDraft;
  }

  async function removeReplacedDraft(replacedLocalId) {
    if (replacedLocalId) {
      await storage.removeDraft(replacedLocalId);
    }
  }

  async function deleteDraft(localId) {
    await removeReplacedDraft(findDraft(localId)?.replacedLocalId);
    await storage.removeDraft(localId);
    publishDraft(localId, null);
  }

  /**
   * Removes a draft that the server has confirmed. A failed removal must not block the queue: the
   * stored copy is sent again after the next launch, and the server treats that as a replay.
   */
  function completeDraft(localId) {
    return deleteDraft(localId).catch(() => publishDraft(localId, null));
  }

  /**
   * Marks the first draft in the queue as `sending` and returns it. That state is never stored,
   * so after a crash the draft is `queued` again.
   */
  function claimNextDraft() {
    const [draft] = store
      .getState()
      .drafts.filter(isInSyncQueue)
      .sort((a, b) => a.queueSequence - b.queueSequence);
    if (draft) {
      publishDraft(draft.localId, { ...draft, syncState: 'sending' });
    }
    return draft;
  }

  function releaseDraft(localId) {
    if (isQueued(localId)) {
      publishDraft(localId, { ...findDraft(localId), syncState: 'queued' });
    }
  }

  async function failDraft(localId, { serverMessage = null, code, fieldErrors, existingId }) {
    if (isQueued(localId)) {
      await writeAndPublishDraft({
        ...findDraft(localId),
        syncState: 'failed',
        lastError: serverMessage,
        lastErrorDetails: { code, fieldErrors, existingId },
      });
    }
  }

  const serializeCalls =
    operation =>
    (...args) =>
      runTask(() => operation(...args));

  return {
    store,
    findDraft,
    loadDrafts: serializeCalls(loadDrafts),
    saveDraft: serializeCalls(saveDraft),
    enqueueDraft: serializeCalls(enqueueDraft),
    reopenDraft: serializeCalls(reopenDraft),
    replaceDraft: serializeCalls(replaceDraft),
    deleteDraft: serializeCalls(deleteDraft),
    completeDraft: serializeCalls(completeDraft),
    claimNextDraft: serializeCalls(claimNextDraft),
    releaseDraft: serializeCalls(releaseDraft),
    failDraft: serializeCalls(failDraft),
    markDraftOpened(localId) {
      store.updateState({
        recoveredIds: store.getState().recoveredIds.filter(id => id !== localId),
      });
    },
  };
}
