import createPrettyStream from 'pino-pretty';
import { createLogger } from '../src/logger.js';

function formatMessage({ msg, req, res, responseTime }) {
  if (!req) {
    return msg;
  }
  const outcome = res?.statusCode ? `${res.statusCode} ${responseTime} ms` : msg;
  return `${req.method} ${req.path} ${outcome}`;
}

/** Returns a logger that writes each request to `outputStream` as one short line. */
export function createConsoleLogger(outputStream) {
  return createLogger(
    createPrettyStream({
      destination: outputStream,
      translateTime: 'SYS:HH:MM:ss',
      ignore: 'pid,hostname,req,res,responseTime,userId,err',
      singleLine: true,
      messageFormat: formatMessage,
    }),
  );
}
