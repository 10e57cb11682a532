import { createContext } from '../../src/context.js';

/** The system time at the start of each test: noon on June 10, 2026 in the default TIME_ZONE. */
export const TEST_START_TIME = '2026-06-10T16:00:00.000Z';

/** The running server of the current test file. setup.js assigns its properties. */
export const testServer = {
  db: null,
  jobQueue: null,
  config: null,
  logger: null,
  httpServer: null,
  logLines: [],
};

/** Returns a context for calling a service directly. */
export function createTestContext(actor) {
  return createContext(testServer, actor);
}
