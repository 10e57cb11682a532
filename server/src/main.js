// Production entry point.
import { runCommand } from './cli/runCommand.js';
import { loadEnvironment, parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { createMailTransport } from './mail/mailTransport.js';
import { startServer } from './server.js';

await runCommand(async () => {
  const config = parseConfig(loadEnvironment());
  const mailTransport = createMailTransport(config.smtpUrl);
  const logger = createLogger();
  // pg-boss does not await the query that records a job's result. If that query loses its
  // connection, the rejection would end the process; the job itself expires and is retried.
  process.on('unhandledRejection', error => logger.error({ error }, 'Unhandled rejection'));
  await startServer({ config, logger, mailTransport });
});
