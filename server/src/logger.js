import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import pino from 'pino';

function getStackFrames({ stack, message }) {
  return stack.slice(stack.indexOf(message) + message.length).trim();
}

/** Returns the loggable part of `error`. Database errors quote bound values, so it omits those. */
export function serializeError(error) {
  if (error instanceof DrizzleQueryError) {
    return {
      type: 'DrizzleQueryError',
      query: error.query,
      stack: getStackFrames(error),
      cause: serializeError(error.cause),
    };
  }
  if (error instanceof pg.DatabaseError) {
    const { code, routine, table, constraint } = error;
    return { type: 'DatabaseError', code, routine, table, constraint };
  }
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** Log an error as `logger.error({ error }, 'Description')`, so that `serializeError` applies. */
export function createLogger(destination) {
  return pino({ serializers: { error: serializeError } }, destination);
}
