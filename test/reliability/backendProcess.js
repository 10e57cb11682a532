import { fork } from 'node:child_process';
import { once } from 'node:events';

const BACKEND_PATH = require.resolve('../../server/test/reliability/backend.js');

/** Starts the real server on a temporary database. Call one operation at a time. */
export async function startBackend() {
  const childProcess = fork(BACKEND_PATH);
  const exitController = new AbortController();
  const exitPromise = once(childProcess, 'exit').then(([exitCode]) =>
    exitController.abort(new Error(`The backend exited with exitCode=${exitCode}`)),
  );

  async function receiveResult() {
    const [message] = await once(childProcess, 'message', { signal: exitController.signal });
    if (message.errorMessage) {
      throw new Error(message.errorMessage);
    }
    return message.result;
  }

  return {
    url: await receiveResult(),
    callOperation(operationName, argument) {
      childProcess.send({ operationName, argument });
      return receiveResult();
    },
    stop() {
      childProcess.disconnect();
      return exitPromise;
    },
  };
}
