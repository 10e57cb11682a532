import { serializeError } from '../logger.js';

/** A failure that the operator can correct. It is printed as one line, without a stack trace. */
export class CommandError extends Error {}

/** Runs the body of an entry point, and exits with code 1 if it throws. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    const isUsageError =
      error instanceof CommandError || error.code?.startsWith?.('ERR_PARSE_ARGS');
    console.error(isUsageError ? error.message : serializeError(error));
    process.exit(1);
  }
}
