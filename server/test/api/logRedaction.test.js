import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { anonymousClient } from '../support/apiClient.js';
import { createRates } from '../support/factories.js';
import { createSampleRequest, operations, sendRequest } from '../support/operations.js';
import { testServer } from '../support/testServer.js';

const SECRET_FIELD_PATTERN = /^q$|token|password|signature|email/i;

beforeEach(async () => {
  await createRates();
});

/** Returns the secret values of `request` that occur in the log. */
function findLoggedSecrets({ client, query, body }) {
  const secrets = Object.entries({ ...client.tokens, ...query, ...body })
    .filter(([name]) => SECRET_FIELD_PATTERN.test(name))
    .map(([, value]) => value);
  const logText = testServer.logLines.join().toLowerCase();
  return [...secrets, '$argon2'].filter(secret => logText.includes(secret.toLowerCase()));
}

async function failQueries(tableName) {
  const table = sql.identifier(tableName);
  await testServer.db.execute(sql`alter table ${table} rename to unavailable`);
  onTestFinished(() => testServer.db.execute(sql`alter table unavailable rename to ${table}`));
}

/** PostgreSQL quotes the whole row in the error of a violated check. */
async function failWrites(tableName) {
  const table = sql.identifier(tableName);
  await testServer.db.execute(
    sql`alter table ${table} add constraint reject_all check (false) not valid`,
  );
  onTestFinished(() => testServer.db.execute(sql`alter table ${table} drop constraint reject_all`));
}

describe.each([
  ['GET /members', failQueries, 'members'],
  ['GET /users', failQueries, 'affiliates'],
  ['GET /set-password', failQueries, 'password_tokens'],
  ['POST /set-password', failWrites, 'users'],
  ['POST /auth/login', failWrites, 'rate_limits'],
  ['POST /auth/refresh', failWrites, 'sessions'],
  ['POST /auth/set-password', failWrites, 'users'],
  ['POST /auth/change-password', failWrites, 'users'],
  ['POST /pct-reports', failWrites, 'pct_reports'],
  ['POST /officer-updates', failWrites, 'audit_events'],
])('the log of %s', (operationName, injectFault, tableName) => {
  const operation = operations.find(({ name }) => name === operationName);

  test('has the path and no secret', async () => {
    const request = await createSampleRequest(operation);

    await sendRequest(request);

    expect(testServer.logLines.join()).toContain(`"path":"${operation.path}"`);
    expect(findLoggedSecrets(request)).toEqual([]);
  });

  test('has the error and no secret after a database error', async () => {
    const request = await createSampleRequest(operation);
    await injectFault(tableName);

    await sendRequest(request);

    expect(testServer.logLines.join()).toContain('"type":"DatabaseError"');
    expect(findLoggedSecrets(request)).toEqual([]);
  });
});

test('the log omits a value that PostgreSQL quotes in its error message', async () => {
  const error = await testServer.db.execute(sql`select ${'Quinn'}::integer`).catch(cause => cause);

  testServer.logger.error({ error }, 'Query failed');

  expect(testServer.logLines.join()).toContain('"code":"22P02"');
  expect(testServer.logLines.join()).not.toContain('Quinn');
});

test('the log omits a body that the JSON parser quotes in its error message', async () => {
  await anonymousClient.post('/auth/login', '{"password":trowel}', {
    'Content-Type': 'application/json',
  });

  expect(testServer.logLines.join()).toContain('"statusCode":400');
  expect(testServer.logLines.join()).not.toContain('trowel');
});
