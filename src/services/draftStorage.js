// Reads and writes one user's drafts. Each has its own key, so one bad value affects no other.
import { parseLocalDraft } from './localDraft';
import { getUserKeyPrefix, listKeys, removeKey, writeJson } from './storage';

export function createDraftStorage(keyValueStore, userId) {
  const draftKeyPrefix = getUserKeyPrefix(userId, 'drafts');
  const quarantineKeyPrefix = getUserKeyPrefix(userId, 'quarantine');

  const writeDraft = draft => writeJson(keyValueStore, draftKeyPrefix + draft.localId, draft);
  const removeDraft = localId => removeKey(keyValueStore, draftKeyPrefix + localId);

  async function readOrQuarantineDraft(key) {
    const text = await keyValueStore.getItem(key);
    const draft = parseLocalDraft(text);
    // Under any other key, a draft could be neither updated nor removed.
    if (draft && key === draftKeyPrefix + draft.localId) {
      return draft;
    }
    await keyValueStore.setItem(key.replace(draftKeyPrefix, quarantineKeyPrefix), text);
    await keyValueStore.removeItem(key);
    return null;
  }

  /** A value that the store fails to return stays at its key, and is read again at next launch. */
  async function readDrafts() {
    const keys = await listKeys(keyValueStore, draftKeyPrefix);
    const results = await Promise.all(
      keys.map(key => readOrQuarantineDraft(key).catch(() => null)),
    );
    const drafts = results.filter(Boolean);
    return { drafts, unreadableCount: keys.length - drafts.length };
  }

  return { readDrafts, writeDraft, removeDraft };
}
