// Production entry point.
import nodemailer from 'nodemailer';
import { runCommand } from './cli/runCommand.js';
import { loadEnvironment, parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

await runCommand(async () => {
  const config = parseConfig(loadEnvironment());
  const mailTransport = nodemailer.createTransport(config.smtpUrl);
  await startServer({ config, logger: createLogger(), mailTransport });
});
