import { randomUUID } from 'node:crypto';
import { is, sql, Table } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { MAX_BODY_BYTES } from '../../contract/limits.js';
import * as schema from '../../src/db/schema/index.js';
import { createRates } from '../support/factories.js';
import { createSampleRequest, operations, sendRequest } from '../support/operations.js';
import { createMutation, listFieldMutations } from '../support/requestMutations.js';
import { testServer } from '../support/testServer.js';

const operationsWithId = operations.filter(({ path }) => path.includes('{id}'));
const operationsWithQuery = operations.filter(({ queryNames }) => queryNames.length > 0);
const operationsWithBody = operations.filter(({ mediaType }) => mediaType);
const operationsWithJson = operations.filter(({ mediaType }) => mediaType === 'application/json');
const submissionOperations = operations.filter(({ bodyNames }) =>
  bodyNames.includes('signatureSvg'),
);

beforeEach(async () => {
  await createRates();
});

/** Returns every row and job as text, except rate limits, which count rejected requests too. */
async function dumpDatabase() {
  const tables = Object.values(schema).filter(
    value => is(value, Table) && value !== schema.rateLimits,
  );
  const queries = [...tables, sql`pgboss.job`].map(table => sql`select t::text from ${table} t`);
  const { rows } = await testServer.db.execute(sql.join(queries, sql` union all `));
  return rows
    .map(row => row.t)
    .sort()
    .join('\n');
}

/** Sends each mutation, and fails if a rejected one changed the database. Returns the statuses. */
async function sendMutations(operation, mutations) {
  const results = [];
  let request = await createSampleRequest(operation);
  let expectedDump = await dumpDatabase();
  for (const { description, mutate } of mutations) {
    await testServer.db.delete(schema.rateLimits);
    const { status } = await sendRequest(mutate(request));
    results.push({ description, status });
    if (status >= 400) {
      expect(await dumpDatabase(), description).toBe(expectedDump);
    } else if (operation.method !== 'get') {
      // An accepted write would make the following requests fail as duplicates.
      request = await createSampleRequest(operation);
      expectedDump = await dumpDatabase();
    }
  }
  return results;
}

async function expectStatus(operation, mutations, expectedStatus) {
  const results = await sendMutations(operation, mutations);
  expect(results.filter(({ status }) => status !== expectedStatus)).toEqual([]);
}

test.each([...operationsWithQuery, ...operationsWithBody])(
  '$name gives no 5xx or partial write for any value of any field',
  async operation => {
    const request = await createSampleRequest(operation);
    const declaredNames = [...operation.queryNames, ...operation.bodyNames];
    expect(Object.keys({ ...request.query, ...request.body }).sort()).toEqual(declaredNames.sort());

    const results = await sendMutations(operation, listFieldMutations(request));

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  },
);

test.each(operationsWithId)('$name rejects a malformed id', async operation => {
  const ids = ['1', 'undefined', '%00', '%E0%A4%A', '%ED%A0%80', 'f'.repeat(3000)];

  await expectStatus(
    operation,
    ids.map(id => createMutation(['id'], id)),
    400,
  );
});

test.each(operationsWithId)('$name returns 404 for an unknown id', async operation => {
  await expectStatus(operation, [createMutation(['id'], randomUUID())], 404);
});

test.each(operationsWithQuery)('$name rejects a repeated query key', async operation => {
  const { query } = await createSampleRequest(operation);
  const mutations = Object.entries(query).map(([key, value]) =>
    createMutation(['query', key], [value, value]),
  );

  await expectStatus(operation, mutations, 400);
});

test.each(operationsWithJson)('$name rejects malformed JSON and scalar bodies', async operation => {
  const bodies = [
    '{"status":',
    "{'a':1}",
    '{"a":"\u0000"}',
    'null',
    '"text"',
    '1',
    '['.repeat(50_000),
  ];

  await expectStatus(
    operation,
    bodies.map(body => createMutation(['body'], body)),
    400,
  );
});

test.each(operationsWithBody)(
  '$name gives no 5xx or partial write for a body of another shape or encoding',
  async operation => {
    const deepArray = '['.repeat(50_000) + ']'.repeat(50_000);

    const results = await sendMutations(operation, [
      createMutation(['body'], undefined),
      createMutation(['body'], '[]'),
      createMutation(['body'], `{"${operation.bodyNames[0]}":${deepArray}}`),
      createMutation(['body'], '{"__proto__":{"role":"admin"},"toString":1,"toJSON":1}'),
      createMutation(['headers', 'Content-Type'], `${operation.mediaType}; charset=unknown`),
      createMutation(['headers', 'Content-Encoding'], 'gzip'),
    ]);

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  },
);

test.each(operationsWithBody)('$name rejects a body over 256 kB', async operation => {
  await expectStatus(
    operation,
    [createMutation(['body', 'padding'], 'x'.repeat(MAX_BODY_BYTES))],
    413,
  );
});

test.each(operationsWithBody)('$name stores no undeclared field', async operation => {
  const marker = randomUUID();
  const extraFields = {
    id: marker,
    authorId: marker,
    authUid: marker,
    passwordHash: marker,
    reviewComment: marker,
  };
  const request = await createSampleRequest(operation);

  const response = await sendRequest({ ...request, body: { ...request.body, ...extraFields } });

  expect(response.ok).toBe(true);
  expect(await dumpDatabase()).not.toContain(marker);
});

test.each(submissionOperations)('$name rejects markup as a signature', async operation => {
  const signatures = [
    '<svg><path d="M0 0L90 90"/></svg>',
    'M0 0L90 90"/><script>alert(1)</script>',
  ];

  await expectStatus(
    operation,
    signatures.map(signature => createMutation(['body', 'signatureSvg'], signature)),
    400,
  );
});

test.each(submissionOperations)(
  '$name rejects an empty or oversized Idempotency-Key',
  async operation => {
    const keys = ['', 'k'.repeat(5000)];

    await expectStatus(
      operation,
      keys.map(key => createMutation(['headers', 'Idempotency-Key'], key)),
      400,
    );
  },
);
