// Stores one user's query results on the device. Android cannot read back a large value, so an
// entry is a set of chunks plus a manifest. Writing the manifest last makes replacement atomic.
import { nanoid } from 'nanoid/non-secure';
import { createTaskQueue } from '../utils/createTaskQueue';
import { getUserKeyPrefix, listKeys, readJson, removeKey, writeJson } from './storage';

// Increase this when a cached response changes shape. Older entries are then downloaded again.
const CACHE_SCHEMA_VERSION = 1;
// A UTF-16 code unit takes at most 3 bytes, so a chunk stays below 500 kB.
const CHUNK_LENGTH = 160_000;

/** @typedef {{ queryKey: unknown[], data: unknown, updatedAt: number }} CacheEntry */

export function createOfflineCache(keyValueStore, userId) {
  const keyPrefix = getUserKeyPrefix(userId, 'cache');
  const runStorageTask = createTaskQueue();
  const savedEntryByName = new Map();
  let isDeleted = false;

  // Each chunk is a JSON string, which escapes a surrogate pair that the split divides.
  async function writeChunks(chunkKeyPrefix, data) {
    const text = JSON.stringify(data);
    const chunkKeys = [];
    for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
      const chunkKey = chunkKeyPrefix + nanoid();
      await writeJson(keyValueStore, chunkKey, text.slice(start, start + CHUNK_LENGTH));
      chunkKeys.push(chunkKey);
    }
    return chunkKeys;
  }

  async function removeKeys(prefix, retainedKeys = []) {
    const keys = await listKeys(keyValueStore, prefix);
    const obsoleteKeys = keys.filter(key => !retainedKeys.includes(key));
    await Promise.all(obsoleteKeys.map(key => removeKey(keyValueStore, key)));
  }

  async function writeEntry({ queryKey, data, updatedAt }) {
    const name = JSON.stringify(queryKey);
    const chunkKeyPrefix = `${keyPrefix}chunks/${name}/`;
    const savedEntry = savedEntryByName.get(name);
    const chunkKeys =
      savedEntry?.data === data ? savedEntry.chunkKeys : await writeChunks(chunkKeyPrefix, data);
    const manifest = { schemaVersion: CACHE_SCHEMA_VERSION, queryKey, updatedAt, chunkKeys };
    await writeJson(keyValueStore, `${keyPrefix}manifests/${name}`, manifest);
    savedEntryByName.set(name, { data, chunkKeys });
    await removeKeys(chunkKeyPrefix, chunkKeys);
  }

  async function readEntry(manifestKey) {
    const { schemaVersion, queryKey, updatedAt, chunkKeys } = await readJson(
      keyValueStore,
      manifestKey,
    );
    const chunks = await Promise.all(chunkKeys.map(key => readJson(keyValueStore, key)));
    if (schemaVersion !== CACHE_SCHEMA_VERSION || chunks.includes(null)) {
      throw new Error(`Unusable cache entry at key=${manifestKey}`);
    }
    return { queryKey, updatedAt, data: JSON.parse(chunks.join('')) };
  }

  return {
    /** @param {CacheEntry} entry */
    saveEntry: entry => runStorageTask(() => (isDeleted ? undefined : writeEntry(entry))),

    /** @returns {Promise<CacheEntry[]>} The readable entries. */
    async loadEntries() {
      const manifestKeys = await listKeys(keyValueStore, `${keyPrefix}manifests/`);
      const entries = await Promise.all(manifestKeys.map(key => readEntry(key).catch(() => null)));
      return entries.filter(Boolean);
    },

    /** Removes every entry, and ignores later calls of `saveEntry`. */
    deleteCache() {
      isDeleted = true;
      return runStorageTask(() => removeKeys(keyPrefix));
    },
  };
}
