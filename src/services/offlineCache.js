// Stores one user's query results on the device. Android cannot read back a large value, so an
// entry is a set of chunks plus a manifest. Writing the manifest last makes replacement atomic.
import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';
import { createTaskQueue } from '../utils/createTaskQueue';
import { getUserKeyPrefix, listKeys, readJson, removeKey, writeJson } from './storage';

// Increase this when a cached response changes shape. Older entries are then downloaded again.
const CACHE_SCHEMA_VERSION = 1;
// A UTF-16 code unit takes at most 3 bytes, so a chunk stays below 500 kB.
const CHUNK_LENGTH = 160_000;

const manifestSchema = v.object({
  schemaVersion: v.literal(CACHE_SCHEMA_VERSION),
  queryKey: v.array(v.unknown()),
  updatedAt: v.number(),
  chunkKeys: v.array(v.string()),
});
const chunksSchema = v.array(v.string());

/** @typedef {{ queryKey: unknown[], data: unknown, updatedAt: number }} CacheEntry */

export function createOfflineCache(keyValueStore, userId) {
  const keyPrefix = getUserKeyPrefix(userId, 'cache');
  const runStorageTask = createTaskQueue();
  const savedEntryByName = new Map();
  let isDeleted = false;

  function removeKeys(keys) {
    return Promise.all(keys.map(key => removeKey(keyValueStore, key)));
  }

  async function removeKeysByPrefix(prefix, retainedKeys = []) {
    const keys = await listKeys(keyValueStore, prefix);
    await removeKeys(keys.filter(key => !retainedKeys.includes(key)));
  }

  function writeManifest({ queryKey, updatedAt }, chunkKeys) {
    const manifest = { schemaVersion: CACHE_SCHEMA_VERSION, queryKey, updatedAt, chunkKeys };
    return writeJson(keyValueStore, `${keyPrefix}manifests/${JSON.stringify(queryKey)}`, manifest);
  }

  // Each chunk is a JSON string, which escapes a surrogate pair that the split divides.
  async function writeChunksAndManifest(entry, chunkKeyPrefix) {
    const text = JSON.stringify(entry.data);
    const chunkKeys = [];
    try {
      for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
        const chunkKey = chunkKeyPrefix + nanoid();
        await writeJson(keyValueStore, chunkKey, text.slice(start, start + CHUNK_LENGTH));
        chunkKeys.push(chunkKey);
      }
      await writeManifest(entry, chunkKeys);
    } catch (error) {
      // On a nearly full device, a partial copy would take the space that drafts need.
      await removeKeys(chunkKeys);
      throw error;
    }
    return chunkKeys;
  }

  async function writeEntry(entry) {
    const name = JSON.stringify(entry.queryKey);
    const savedEntry = savedEntryByName.get(name);
    if (savedEntry?.data === entry.data) {
      await writeManifest(entry, savedEntry.chunkKeys);
      return;
    }
    const chunkKeyPrefix = `${keyPrefix}chunks/${name}/`;
    const chunkKeys = await writeChunksAndManifest(entry, chunkKeyPrefix);
    savedEntryByName.set(name, { data: entry.data, chunkKeys });
    await removeKeysByPrefix(chunkKeyPrefix, chunkKeys);
  }

  async function readEntry(manifestKey) {
    const manifest = await readJson(keyValueStore, manifestKey);
    const { queryKey, updatedAt, chunkKeys } = v.parse(manifestSchema, manifest);
    const chunks = await Promise.all(chunkKeys.map(key => readJson(keyValueStore, key)));
    return { queryKey, updatedAt, data: JSON.parse(v.parse(chunksSchema, chunks).join('')) };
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
      return runStorageTask(() => removeKeysByPrefix(keyPrefix));
    },
  };
}
