// Runs the production entry point as a child process, for tests and benchmarks.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { loadDevEnvironment } from './environment.js';
import { startSmtpServer } from './smtpServer.js';

const ENTRY_POINT_PATH = fileURLToPath(new URL('../src/main.js', import.meta.url));
const LOOPBACK_HOST = '127.0.0.1';

/** Appends the output of `childProcess` to `logLines`. Resolves to its port once it listens. */
function waitForPort(childProcess, logLines) {
  return new Promise((resolve, reject) => {
    for (const input of [childProcess.stdout, childProcess.stderr]) {
      createInterface({ input }).on('line', line => {
        logLines.push(line);
        if (line.includes('"msg":"Listening"')) {
          resolve(JSON.parse(line).port);
        }
      });
    }
    childProcess.on('close', exitCode => {
      reject(new Error(`Server exited with exitCode=${exitCode}:\n${logLines.join('\n')}`));
    });
  });
}

/**
 * Starts a server on the migrated database at `databaseUrl`. Unless `environment` overrides them,
 * it listens on a free loopback port and mails to its own SMTP server, whatever `.env` sets.
 * `stop()` sends SIGTERM, and resolves once the process has exited.
 */
export async function startServerProcess({ databaseUrl, environment }) {
  const smtpServer = await startSmtpServer();
  const childProcess = spawn(process.execPath, [ENTRY_POINT_PATH], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...loadDevEnvironment(),
      DATABASE_URL: databaseUrl,
      HOST: LOOPBACK_HOST,
      PORT: '0',
      SMTP_URL: smtpServer.url,
      ...environment,
    },
  });
  const exitPromise = once(childProcess, 'close').finally(() => smtpServer.stop());
  const logLines = [];
  const port = await waitForPort(childProcess, logLines);

  async function stop() {
    childProcess.kill('SIGTERM');
    await exitPromise;
  }

  return { url: `http://${LOOPBACK_HOST}:${port}`, childProcess, logLines, stop };
}
