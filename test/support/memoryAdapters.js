// In-memory implementations of the storage and network parts of DeviceAdapters.

export function createMemoryKeyValueStore() {
  const valueByKey = new Map();
  return {
    valueByKey,
    getItem: async key => valueByKey.get(key) ?? null,
    async setItem(key, value) {
      valueByKey.set(key, value);
    },
    async removeItem(key) {
      valueByKey.delete(key);
    },
    getAllKeys: async () => [...valueByKey.keys()],
  };
}

export function createMemoryTokenStore() {
  let storedTokens = null;
  return {
    loadTokens: async () => storedTokens,
    async saveTokens(tokens) {
      storedTokens = tokens;
    },
    async clearTokens() {
      storedTokens = null;
    },
  };
}

export function createMemoryNetworkMonitor() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}
