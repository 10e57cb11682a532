import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { keyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const database = createAsyncStorage('tradehall');

beforeEach(() => database.clear());

test('writes to the database named tradehall', async () => {
  await keyValueStore.setItem('language', 'fr');

  expect(await database.getItem('language')).toBe('fr');
});

test('reads null for a removed key', async () => {
  await keyValueStore.setItem('language', 'fr');

  await keyValueStore.removeItem('language');

  expect(await keyValueStore.getItem('language')).toBeNull();
});

test('lists the stored keys', async () => {
  await keyValueStore.setItem('draft-1', '{}');
  await keyValueStore.setItem('draft-2', '{}');

  expect(await keyValueStore.getAllKeys()).toEqual(['draft-1', 'draft-2']);
});

test('stores a value of 500,000 bytes', async () => {
  await keyValueStore.setItem('directory', 'a'.repeat(500_000));

  expect(await keyValueStore.getItem('directory')).toHaveLength(500_000);
});

test('rejects a value over 500,000 UTF-8 bytes and keeps the previous one', async () => {
  await keyValueStore.setItem('directory', 'previous');

  await expect(keyValueStore.setItem('directory', 'é'.repeat(250_001))).rejects.toThrow(
    'key=directory has 500002 bytes',
  );
  expect(await keyValueStore.getItem('directory')).toBe('previous');
});
