// Drives the real session, drafts, autosave and sync services against the real server through
// random sequences of operations and faults. SEQUENCE_COUNT and SEQUENCE_SEED select the sequences.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import accounts from '../../dev/accounts.json';
import { isInSyncQueue } from '../../src/services/localDraft';
import { TEST_START_TIME } from '../support/clock';
import { startBackend } from './backendProcess';
import { REQUEST_FAULTS } from './FaultyNetwork';
import { WRITE_FAULTS } from './FaultyStorage';
import { FIRST_MONTH } from './formContent';
import { assertEverySubmissionStored, assertInvariants } from './invariants';
import { runOperation, sequenceArbitrary } from './operations';
import { Simulation } from './Simulation';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 100);
const SEQUENCE_SEED = Number(process.env.SEQUENCE_SEED ?? 1);
// Shrinking a counterexample runs several hundred more sequences.
const TEST_TIMEOUT_MS = (SEQUENCE_COUNT + 500) * 2000;
const MAX_REQUESTS_PER_QUEUE = 200;
const EXPECTED_EVENTS = [
  ...REQUEST_FAULTS,
  ...WRITE_FAULTS,
  'networkLossInFlight',
  'responseLostAfterCommit',
  'replay',
  'idempotencyConflict',
  'expiredAccessToken',
  'expiredSession',
  'relaunch',
  'changeUser',
  'stored pct_report',
  'stored officer_update',
];

let backend;

beforeAll(async () => {
  backend = await startBackend();
  await backend.callOperation('createRates', { effectiveFrom: FIRST_MONTH });
  jest.useFakeTimers({ now: TEST_START_TIME, doNotFake: ['nextTick', 'setImmediate'] });
});

afterAll(async () => {
  jest.useRealTimers();
  await backend?.stop();
});

/** Ends the faults, and lets each user's queue run on its own triggers until it is empty. */
async function drainQueues(simulation) {
  simulation.storage.scheduledFaults = [];
  if (!simulation.network.isConnected) {
    simulation.setConnected(true);
  }
  await drainQueue(simulation);
  // A confirmed draft whose removal failed is replayed only after a launch.
  await simulation.launchApp();
  for (let index = 0; index < simulation.users.length; index += 1) {
    await simulation.changeUser();
    await drainQueue(simulation);
  }
  await simulation.refreshServerState();
}

async function drainQueue(simulation) {
  for (let count = 0; simulation.app.listDrafts().some(isInSyncQueue); count += 1) {
    assert(count < MAX_REQUESTS_PER_QUEUE, 'The queue makes no progress');
    await simulation.completeRequest();
  }
}

async function runSequence(operations, countEvent) {
  const { password } = accounts.officer;
  const users = await backend.callOperation('createOfficerAndStaff', password);
  const simulation = new Simulation({ backend, users, password, countEvent });
  await simulation.launchApp();
  for (const operation of operations) {
    countEvent(operation.name);
    await runOperation(simulation, operation);
    await assertInvariants(simulation);
  }
  await drainQueues(simulation);
  await assertInvariants(simulation);
  await assertEverySubmissionStored(simulation);
  simulation.serverState.events.forEach(event => countEvent(`stored ${event.entityType}`));
}

test(
  `loses no draft and stores each submission once in ${SEQUENCE_COUNT} random sequences`,
  async () => {
    const countByEvent = {};
    const countEvent = name => {
      countByEvent[name] = (countByEvent[name] ?? 0) + 1;
    };

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, operations => runSequence(operations, countEvent)),
      { seed: SEQUENCE_SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true },
    );

    console.info(Object.fromEntries(Object.entries(countByEvent).sort()));
    expect(EXPECTED_EVENTS.filter(name => !countByEvent[name])).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
