// Stores drafts and cached data in an AsyncStorage SQLite database.
/* global TextEncoder */
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// The name determines the file path. Changing it makes installed apps lose their drafts.
const DATABASE_NAME = 'tradehall';
// Android writes a value of about 2 MB without an error and then cannot read it.
const MAX_VALUE_BYTES = 500_000;

const storage = createAsyncStorage(DATABASE_NAME);

async function setItem(key, value) {
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(`Value of key=${key} has ${byteCount} bytes; limit is ${MAX_VALUE_BYTES}`);
  }
  await storage.setItem(key, value);
}

/** @type {import('../../context/DeviceAdaptersContext').KeyValueStore} */
export const keyValueStore = {
  getItem: key => storage.getItem(key),
  setItem,
  removeItem: key => storage.removeItem(key),
  getAllKeys: () => storage.getAllKeys(),
};
