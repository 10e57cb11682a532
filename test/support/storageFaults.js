// Faults for the in-memory key-value store.

/** Rejects every write after the next `writeCount`. Returns a function that ends the fault. */
export function failWritesAfter(keyValueStore, writeCount) {
  const { setItem, removeItem } = keyValueStore;
  let remainingCount = writeCount;
  const limitWrites =
    writeValue =>
    (...args) => {
      remainingCount -= 1;
      return remainingCount < 0 ? Promise.reject(new Error('SQLITE_FULL')) : writeValue(...args);
    };
  keyValueStore.setItem = limitWrites(setItem);
  keyValueStore.removeItem = limitWrites(removeItem);
  return () => Object.assign(keyValueStore, { setItem, removeItem });
}

/** Makes each `setItem` take `durationMs`. */
export function delayWrites(keyValueStore, durationMs) {
  const { setItem } = keyValueStore;
  keyValueStore.setItem = async (key, value) => {
    await new Promise(resolve => setTimeout(resolve, durationMs));
    await setItem(key, value);
  };
}
