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
  await startServer({ config, logger, mailTransport });
});
