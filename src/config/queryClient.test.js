import { onlineManager } from '@tanstack/react-query';
import { createMemoryKeyValueStore } from '../../test/support/memoryAdapters';
import { failWritesAfter } from '../../test/support/storageFaults';
import { createOfflineCache } from '../services/offlineCache';
import { createQueryClient, OFFLINE_QUERY_OPTIONS, restoreOfflineQueries } from './queryClient';

const RATES_QUERY = { queryKey: ['rates'], queryFn: () => [3500], ...OFFLINE_QUERY_OPTIONS };

let keyValueStore;
let offlineCache;

beforeEach(() => {
  jest.useFakeTimers({ now: 1000 });
  onlineManager.setOnline(true);
  keyValueStore = createMemoryKeyValueStore();
  offlineCache = createOfflineCache(keyValueStore, 'user-1');
});

async function fetchQuery(options) {
  const data = await createQueryClient(offlineCache).fetchQuery(options);
  await jest.advanceTimersByTimeAsync(0);
  return data;
}

test('restores an offline query as stale, with the time of its download', async () => {
  await fetchQuery(RATES_QUERY);
  jest.setSystemTime(2000);
  const queryClient = createQueryClient(offlineCache);

  await restoreOfflineQueries(queryClient, offlineCache);

  expect(queryClient.getQueryState(['rates'])).toMatchObject({
    data: [3500],
    dataUpdatedAt: 1000,
    isInvalidated: true,
  });
});

test('keeps a restored query that no screen has opened for a day', async () => {
  await fetchQuery(RATES_QUERY);
  const queryClient = createQueryClient(offlineCache);
  await restoreOfflineQueries(queryClient, offlineCache);

  await jest.advanceTimersByTimeAsync(86_400_000);

  expect(queryClient.getQueryData(['rates'])).toEqual([3500]);
});

test('writes no other query to the device', async () => {
  await fetchQuery({ queryKey: ['members'], queryFn: () => ['Alex Quinn'] });

  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

test('a query succeeds if its result cannot be written', async () => {
  failWritesAfter(keyValueStore, 0);

  expect(await fetchQuery(RATES_QUERY)).toEqual([3500]);
});

test('a query fails offline instead of pausing', async () => {
  onlineManager.setOnline(false);
  const queryFn = () => Promise.reject(new Error('offline'));

  await expect(fetchQuery({ ...RATES_QUERY, queryFn })).rejects.toThrow('offline');
});
