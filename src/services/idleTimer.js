// Tracks the time since the user's last touch or keystroke. Timers are suspended in the
// background, so it compares a stored timestamp with the wall clock.
import { readJson, STORAGE_KEYS, writeJson } from './storage';

export const IDLE_TIMEOUT_MS = 30 * 60 * 1000;
const MIN_WRITE_INTERVAL_MS = 5000;

export function createIdleTimer(keyValueStore) {
  let lastActivityAt = 0;
  let lastWriteAt = 0;

  return {
    async loadLastActivity() {
      lastActivityAt = Number(await readJson(keyValueStore, STORAGE_KEYS.lastActivityAt)) || 0;
    },

    recordActivity() {
      lastActivityAt = Date.now();
      if (Math.abs(lastActivityAt - lastWriteAt) >= MIN_WRITE_INTERVAL_MS) {
        lastWriteAt = lastActivityAt;
        // A failed write only makes the timeout come earlier after a relaunch.
        writeJson(keyValueStore, STORAGE_KEYS.lastActivityAt, lastActivityAt).catch(() => {});
      }
    },

    // The absolute value also expires a session whose clock was set back.
    isExpired: () => Math.abs(Date.now() - lastActivityAt) >= IDLE_TIMEOUT_MS,
  };
}
