/** The local time at the start of each app test: Wednesday, June 10, 2026, 9:30 AM. */
export const TEST_START_TIME = new Date(2026, 5, 10, 9, 30);

const TIMER_FUNCTIONS = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/** Starts `Date` at TEST_START_TIME. Timers stay real, because tests make real HTTP requests. */
export function startTestClock() {
  jest.useFakeTimers({ now: TEST_START_TIME, advanceTimers: true, doNotFake: TIMER_FUNCTIONS });
}
