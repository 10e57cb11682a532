// The operations of a random sequence. Each is plain data, so a counterexample prints readably.
import fc from 'fast-check';
import { SUBMISSION_KINDS } from '../../server/contract/enums';
import { REQUEST_FAULTS } from './FaultyNetwork';
import { WRITE_FAULTS } from './FaultyStorage';
import { editForm, submitForm } from './formActions';

const formTarget = fc.oneof(fc.constantFrom(...SUBMISSION_KINDS), fc.nat(3));

const OPERATIONS = {
  edit: {
    weight: 5,
    parameters: {
      target: fc.option(formTarget, { freq: 4 }),
      // Before the autosave, after it, and after the timeout of a request that is in flight.
      pauseMs: fc.constantFrom(0, 300, 500, 20_000),
    },
    async run(simulation, { target, pauseMs }) {
      await editForm(simulation, target);
      jest.advanceTimersByTime(pauseMs);
    },
  },
  submit: {
    weight: 6,
    parameters: { target: formTarget },
    run: (simulation, { target }) => submitForm(simulation, target),
  },
  deliverRequest: {
    weight: 5,
    run: simulation => simulation.completeRequest(),
  },
  loseResponse: {
    weight: 2,
    run: simulation => simulation.completeRequest('lostResponse'),
  },
  failRequest: {
    weight: 3,
    parameters: { fault: fc.constantFrom(...REQUEST_FAULTS) },
    run: (simulation, { fault }) => simulation.completeRequest(fault),
  },
  loseNetwork: {
    weight: 1,
    run: simulation => simulation.setConnected(false),
  },
  restoreNetwork: {
    weight: 4,
    run: simulation => simulation.setConnected(true),
  },
  expireTokens: {
    weight: 1,
    parameters: { isSessionExpired: fc.boolean() },
    run: (simulation, { isSessionExpired }) =>
      simulation.callBackend(isSessionExpired ? 'expireSessions' : 'expireAccessTokens'),
  },
  scheduleWriteFaults: {
    weight: 2,
    parameters: {
      faults: fc.array(fc.option(fc.constantFrom(...WRITE_FAULTS), { freq: 2 }), { maxLength: 6 }),
    },
    run(simulation, { faults }) {
      simulation.storage.scheduledFaults = [...faults];
    },
  },
  relaunch: {
    weight: 1,
    run: simulation => simulation.launchApp(),
  },
  changeUser: {
    weight: 1,
    run: simulation => simulation.changeUser(),
  },
};

const operationArbitrary = fc.oneof(
  ...Object.entries(OPERATIONS).map(([name, { weight, parameters }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), ...parameters }, { noNullPrototype: true }),
  })),
);

export const sequenceArbitrary = fc.array(operationArbitrary, { maxLength: 60, size: 'max' });

export async function runOperation(simulation, operation) {
  await OPERATIONS[operation.name].run(simulation, operation);
  await simulation.waitUntilIdle();
}
