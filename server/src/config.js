// Reads and validates the server's settings.
import dotenv from 'dotenv';
import * as v from 'valibot';
import { CommandError } from './cli/runCommand.js';

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function createUrlSchema(protocols) {
  return v.pipe(
    v.string(),
    v.check(
      text => URL.canParse(text) && protocols.some(protocol => text.startsWith(`${protocol}://`)),
      `must be a URL whose protocol is ${protocols.join(' or ')}`,
    ),
  );
}

function createIntegerSchema(minimum, maximum) {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}

const environmentSchema = v.object(
  {
    DATABASE_URL: createUrlSchema(['postgres', 'postgresql']),
    PUBLIC_URL: createUrlSchema(['https', 'http']),
    SMTP_URL: createUrlSchema(['smtps', 'smtp']),
    MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an e-mail address')),
    HOST: v.optional(v.pipe(v.string(), v.nonEmpty('must not be empty')), '127.0.0.1'),
    PORT: v.optional(createIntegerSchema(0, 65535), '3000'),
    TIME_ZONE: v.optional(
      v.pipe(v.string(), v.check(isTimeZone, 'must be an IANA time zone name')),
      'America/New_York',
    ),
    PCT_DUE_DAY: v.optional(createIntegerSchema(1, 31), '20'),
    TRUST_PROXY: v.optional(createIntegerSchema(0, 10), '0'),
  },
  'is required',
);

/** Returns `process.env` after adding the variables in `server/.env`, if that file exists. */
export function loadEnvironment() {
  dotenv.config({ path: new URL('../.env', import.meta.url), quiet: true });
  return process.env;
}

/** Throws a CommandError that names each invalid setting. Values may be secret, so it omits them. */
function parseSettings(schema, environment) {
  const { success, output, issues } = v.safeParse(schema, environment);
  if (!success) {
    const reasons = issues.map(issue => `${v.getDotPath(issue)} ${issue.message}`);
    throw new CommandError(`Invalid configuration: ${reasons.join('; ')}`);
  }
  return output;
}

/** For a command that needs no other setting. */
export function parseDatabaseUrl(environment) {
  return parseSettings(v.pick(environmentSchema, ['DATABASE_URL']), environment).DATABASE_URL;
}

export function parseConfig(environment) {
  const output = parseSettings(environmentSchema, environment);
  return {
    databaseUrl: output.DATABASE_URL,
    publicUrl: output.PUBLIC_URL.replace(/\/$/, ''),
    smtpUrl: output.SMTP_URL,
    mailFrom: output.MAIL_FROM,
    host: output.HOST,
    port: output.PORT,
    timeZone: output.TIME_ZONE,
    pctDueDay: output.PCT_DUE_DAY,
    trustedProxyCount: output.TRUST_PROXY,
  };
}
