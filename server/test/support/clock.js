import { milliseconds } from 'date-fns/milliseconds';
import { vi } from 'vitest';

/** @param {import('date-fns').Duration} duration */
export function advanceClock(duration) {
  vi.setSystemTime(Date.now() + milliseconds(duration));
}
