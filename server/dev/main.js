// Development entry point: the real server on a seeded database, with mail printed to the console.
import accounts from '../../dev/accounts.json' with { type: 'json' };
import { formatLogins } from '../../dev/formatLogins.js';
import { runCommand } from '../src/cli/runCommand.js';
import { parseConfig } from '../src/config.js';
import { startServer } from '../src/server.js';
import { createConsoleLogger } from './consoleLogger.js';
import { createConsoleMailTransport } from './consoleMailTransport.js';
import { loadDevEnvironment } from './environment.js';
import { prepareDatabase } from './prepareDatabase.js';

await runCommand(async () => {
  const config = parseConfig(loadDevEnvironment());
  const logger = createConsoleLogger(process.stdout);
  const mailTransport = createConsoleMailTransport(process.stdout);
  await prepareDatabase({ config, logger });
  const port = await startServer({ config, logger, mailTransport });
  console.log(`\nAPI: http://${config.host}:${port}\n\n${formatLogins(accounts)}\n`);
});
