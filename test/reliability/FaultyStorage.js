// A device's key-value store and keychain, in which any write can fail or end the app's process.
import { createMemoryKeyValueStore, createMemoryTokenStore } from '../support/memoryAdapters';

export const WRITE_FAULTS = ['writeFailure', 'crashBeforeWrite', 'crashAfterWrite'];

export class FaultyStorage {
  keyValueStore = createMemoryKeyValueStore();
  tokenStore = createMemoryTokenStore();
  /** One entry for each of the next writes: a name from WRITE_FAULTS, or null for no fault. */
  scheduledFaults = [];

  constructor(countEvent) {
    this.countEvent = countEvent;
  }

  /** Returns the adapters of `appProcess`, which write nothing once it is terminated. */
  createAdapters(appProcess) {
    const { keyValueStore, tokenStore } = this;
    const injectFaults =
      writeValue =>
      (...args) =>
        this.runWrite(appProcess, () => writeValue(...args));
    return {
      keyValueStore: {
        ...keyValueStore,
        setItem: injectFaults(keyValueStore.setItem),
        removeItem: injectFaults(keyValueStore.removeItem),
      },
      tokenStore: {
        ...tokenStore,
        saveTokens: injectFaults(tokenStore.saveTokens),
        clearTokens: injectFaults(tokenStore.clearTokens),
      },
    };
  }

  async runWrite(appProcess, writeValue) {
    if (appProcess.isTerminated) {
      throw new Error('The process is terminated');
    }
    const fault = this.scheduledFaults.shift();
    if (!fault) {
      return writeValue();
    }
    this.countEvent(fault);
    if (fault !== 'writeFailure') {
      appProcess.terminate();
    }
    if (fault === 'crashAfterWrite') {
      await writeValue();
    }
    throw new Error(`Injected fault=${fault}`);
  }
}
