// The layout of the device's key-value store. Changing a key or a value's shape needs a migration.

export const STORAGE_KEYS = {
  language: 'language',
  /** `{ id, email }` of the user who last signed in. */
  lastUser: 'lastUser',
  /** The signed-in user's Profile. */
  profile: 'profile',
  /** Milliseconds since the epoch. */
  lastActivityAt: 'lastActivityAt',
};

/** `area` is `drafts`, `quarantine` or `cache`. */
export function getUserKeyPrefix(userId, area) {
  return `users/${userId}/${area}/`;
}

export class StorageError extends Error {
  constructor(description, cause) {
    super(`Cannot ${description}`, { cause });
    this.name = 'StorageError';
    this.code = 'storage_failed';
  }
}

/** Resolves to null if the value is absent or unreadable. */
export async function readJson(keyValueStore, key) {
  try {
    return JSON.parse(await keyValueStore.getItem(key));
  } catch {
    return null;
  }
}

export async function writeJson(keyValueStore, key, value) {
  await keyValueStore.setItem(key, JSON.stringify(value)).catch(error => {
    throw new StorageError(`write key=${key}`, error);
  });
}

export async function removeKey(keyValueStore, key) {
  await keyValueStore.removeItem(key).catch(error => {
    throw new StorageError(`remove key=${key}`, error);
  });
}

export async function listKeys(keyValueStore, prefix) {
  const keys = await keyValueStore.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}
