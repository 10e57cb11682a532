// Starts and stops one server process: the database pool, the job workers and the HTTP listener.
import { once } from 'node:events';
import { createApp } from './app.js';
import { CommandError } from './cli/runCommand.js';
import { openDatabase, runWithAdvisoryLock } from './db/database.js';
import { assertDatabaseMigrated } from './db/migrations.js';
import { createHttpServer } from './http/httpServer.js';
import { startJobQueue, startWorkers } from './jobs/jobQueue.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

async function startHttpServer(app, { host, port }) {
  const httpServer = createHttpServer(app).listen(port, host);
  await once(httpServer, 'listening').catch(error => {
    throw new CommandError(`Cannot listen on HOST=${host}, PORT=${port}: ${error.code}`);
  });
  return httpServer;
}

/** Lets running requests finish, for at most SHUTDOWN_TIMEOUT_MS. */
async function stopHttpServer(httpServer) {
  // A keep-alive connection that becomes idle after close() would otherwise stay open.
  const idleCheck = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

/** Serves requests until SIGINT or SIGTERM. Resolves to the port once it is listening. */
export async function startServer({ config, logger, mailTransport }) {
  await assertDatabaseMigrated(config.databaseUrl);
  // pg-boss does not await the query that records a job's result. If that query loses its
  // connection, the rejection would end the process; the job itself expires and is retried.
  process.on('unhandledRejection', error => logger.error({ error }, 'Unhandled rejection'));
  const db = openDatabase(config.databaseUrl, logger);
  // Two processes that create the same pg-boss queue at once would deadlock.
  const jobQueue = await runWithAdvisoryLock(config.databaseUrl, 'job-queue-setup', () =>
    startJobQueue({ db, logger }),
  );
  const httpServer = await startHttpServer(createApp({ db, jobQueue, config, logger }), config);
  await startWorkers({ db, jobQueue, config, logger, mailTransport });

  async function stopServer(signal) {
    if (!httpServer.listening) {
      return;
    }
    logger.info({ signal }, 'Shutting down');
    await stopHttpServer(httpServer);
    await jobQueue.stop({ timeout: SHUTDOWN_TIMEOUT_MS });
    // Exiting rolls back the transaction of a blocked request. Ending the pool would wait for it.
    process.exit(0);
  }
  process.on('SIGINT', stopServer);
  process.on('SIGTERM', stopServer);

  const { port } = httpServer.address();
  logger.info({ host: config.host, port }, 'Listening');
  return port;
}
