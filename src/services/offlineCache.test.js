import { createMemoryKeyValueStore } from '../../test/support/memoryAdapters';
import { failWritesAfter } from '../../test/support/storageFaults';
import { createOfflineCache } from './offlineCache';

const SMALL_ENTRY = { queryKey: ['directory'], data: { items: ['old'] }, updatedAt: 1000 };
// Three chunks of a character that takes 3 bytes.
const LARGE_ENTRY = { queryKey: ['directory'], data: 'ễ'.repeat(400_000), updatedAt: 2000 };
const RATES_ENTRY = { queryKey: ['rates'], data: { items: [] }, updatedAt: 3000 };
const MANIFEST_KEY = 'users/user-1/cache/manifests/["directory"]';

let keyValueStore;
let cache;

beforeEach(() => {
  keyValueStore = createMemoryKeyValueStore();
  cache = createOfflineCache(keyValueStore, 'user-1');
});

const loadEntries = (userId = 'user-1') => createOfflineCache(keyValueStore, userId).loadEntries();

test.each(['ễ', '"', '\0', '😀', '\ud83d'])(
  'stores 400,000 of %j in values under 500 kB',
  async text => {
    const entry = { ...LARGE_ENTRY, data: text.repeat(400_000) };

    await cache.saveEntry(entry);

    const byteCounts = [...keyValueStore.valueByKey.values()].map(value =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(500_000);
    expect(await loadEntries()).toEqual([entry]);
  },
);

// With one of the two prefixes, a chunk ends between the halves of a surrogate pair.
test.each(['', 'a'])(
  'emoji after the prefix %j survive a store that encodes UTF-8',
  async prefix => {
    const { setItem } = keyValueStore;
    keyValueStore.setItem = (key, value) => setItem(key, Buffer.from(value).toString());
    const entry = { ...LARGE_ENTRY, data: prefix + '😀'.repeat(200_000) };

    await cache.saveEntry(entry);

    expect(await loadEntries()).toEqual([entry]);
  },
);

describe('replacing an entry', () => {
  beforeEach(() => cache.saveEntry(SMALL_ENTRY));

  test.each([0, 1, 2, 3])(
    'a crash after %i of 3 chunks leaves the old entry whole',
    async writeCount => {
      failWritesAfter(keyValueStore, writeCount);

      await expect(cache.saveEntry(LARGE_ENTRY)).rejects.toThrow();

      expect(await loadEntries()).toEqual([SMALL_ENTRY]);
    },
  );

  test('a crash after the manifest leaves the new entry whole', async () => {
    failWritesAfter(keyValueStore, 4);

    await expect(cache.saveEntry(LARGE_ENTRY)).rejects.toThrow();

    expect(await loadEntries()).toEqual([LARGE_ENTRY]);
  });

  test('removes the old chunks, and those that a crash left', async () => {
    const restoreWrites = failWritesAfter(keyValueStore, 2);
    await expect(cache.saveEntry(LARGE_ENTRY)).rejects.toThrow();
    restoreWrites();

    await cache.saveEntry({ ...SMALL_ENTRY, data: 'new' });

    expect(await keyValueStore.getAllKeys()).toEqual([
      MANIFEST_KEY,
      expect.stringContaining('/chunks/'),
    ]);
  });

  test('frees the space of a copy that does not fit', async () => {
    const { setItem, valueByKey } = keyValueStore;
    const oldValueByKey = new Map(valueByKey);
    keyValueStore.setItem = (key, value) =>
      valueByKey.size < 4 ? setItem(key, value) : Promise.reject(new Error('SQLITE_FULL'));

    await expect(cache.saveEntry(LARGE_ENTRY)).rejects.toThrow();

    expect(valueByKey).toEqual(oldValueByKey);
  });

  test('writes only the manifest if the data is unchanged', async () => {
    const setItem = jest.spyOn(keyValueStore, 'setItem');

    await cache.saveEntry({ ...SMALL_ENTRY, updatedAt: 5000 });

    expect(setItem).toHaveBeenCalledTimes(1);
    expect(await loadEntries()).toEqual([{ ...SMALL_ENTRY, updatedAt: 5000 }]);
  });

  test('the last of two parallel saves is kept', async () => {
    await Promise.all([cache.saveEntry(LARGE_ENTRY), cache.saveEntry(SMALL_ENTRY)]);

    expect(await loadEntries()).toEqual([SMALL_ENTRY]);
  });
});

test.each([
  { schemaVersion: 99 },
  { queryKey: null },
  { updatedAt: 'yesterday' },
  { chunkKeys: ['missing'] },
])('skips only the entry whose manifest has %j', async changes => {
  await cache.saveEntry(SMALL_ENTRY);
  await cache.saveEntry(RATES_ENTRY);
  const manifest = JSON.parse(await keyValueStore.getItem(MANIFEST_KEY));

  await keyValueStore.setItem(MANIFEST_KEY, JSON.stringify({ ...manifest, ...changes }));

  expect(await loadEntries()).toEqual([RATES_ENTRY]);
});

test('another user cannot load the entries', async () => {
  await cache.saveEntry(SMALL_ENTRY);

  expect(await loadEntries('user-2')).toEqual([]);
});

describe('deleteCache', () => {
  test('removes an entry whose save is still pending', async () => {
    await Promise.all([cache.saveEntry(SMALL_ENTRY), cache.deleteCache()]);

    expect(await keyValueStore.getAllKeys()).toEqual([]);
  });

  test('ignores later saves', async () => {
    await Promise.all([cache.deleteCache(), cache.saveEntry(SMALL_ENTRY)]);

    expect(await keyValueStore.getAllKeys()).toEqual([]);
  });

  test('keeps the drafts', async () => {
    await keyValueStore.setItem('users/user-1/drafts/draft-1', '{}');

    await cache.deleteCache();

    expect(await keyValueStore.getAllKeys()).toEqual(['users/user-1/drafts/draft-1']);
  });
});
