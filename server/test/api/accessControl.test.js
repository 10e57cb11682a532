import { expect, test } from 'vitest';
import { createRates } from '../support/factories.js';
import { createSampleRequest, operations, sendRequest } from '../support/operations.js';

// Every request concerns the affiliate of `staff` and `officer`. Submissions are signed.
const CALLERS = ['anonymous', 'staff', 'officer', 'otherOfficer', 'admin'];

// prettier-ignore
const EXPECTED_STATUSES_BY_OPERATION = {
  'GET /health':                    [204, 204, 204, 204, 204],
  'POST /auth/login':               [200, 200, 200, 200, 200],
  'POST /auth/refresh':             [200, 200, 200, 200, 200],
  'POST /auth/logout':              [204, 204, 204, 204, 204],
  'POST /auth/forgot':              [204, 204, 204, 204, 204],
  'POST /auth/set-password':        [204, 204, 204, 204, 204],
  'POST /auth/change-password':     [401, 204, 204, 204, 204],
  'GET /set-password':              [200, 200, 200, 200, 200],
  'POST /set-password':             [200, 200, 200, 200, 200],
  'GET /profile':                   [401, 200, 200, 200, 200],
  'PUT /profile':                   [401, 200, 200, 200, 200],
  'GET /users':                     [401, 403, 200, 403, 200],
  'POST /users':                    [401, 403, 201, 403, 201],
  'GET /users/{id}':                [401, 403, 200, 404, 200],
  'PUT /users/{id}':                [401, 403, 200, 404, 200],
  'POST /users/{id}/deactivate':    [401, 403, 200, 404, 200],
  'POST /users/{id}/reactivate':    [401, 403, 200, 404, 200],
  'POST /users/{id}/invite':        [401, 403, 200, 404, 200],
  'GET /affiliates':                [401, 200, 200, 200, 200],
  'POST /affiliates':               [401, 403, 403, 403, 201],
  'GET /affiliates/{id}':           [401, 200, 200, 200, 200],
  'PUT /affiliates/{id}':           [401, 403, 403, 403, 200],
  'GET /members':                   [401, 200, 200, 403, 200],
  'GET /members/{id}':              [401, 200, 200, 404, 200],
  'GET /pct-rates':                 [401, 200, 200, 200, 200],
  'POST /pct-rates':                [401, 403, 403, 403, 201],
  'DELETE /pct-rates/{id}':         [401, 403, 403, 403, 204],
  'GET /pct-reports':               [401, 200, 200, 403, 200],
  'POST /pct-reports':              [401, 403, 201, 403, 201],
  'GET /pct-reports/{id}':          [401, 200, 200, 404, 200],
  'GET /pct-reports/{id}/pdf':      [401, 200, 200, 404, 200],
  'PUT /pct-reports/{id}':          [401, 403, 200, 404, 200],
  'DELETE /pct-reports/{id}':       [401, 204, 204, 404, 204],
  'GET /officer-updates':           [401, 200, 200, 403, 200],
  'POST /officer-updates':          [401, 403, 201, 403, 201],
  'GET /officer-updates/{id}':      [401, 200, 200, 404, 200],
  'GET /officer-updates/{id}/pdf':  [401, 200, 200, 404, 200],
  'PUT /officer-updates/{id}':      [401, 403, 200, 404, 200],
  'DELETE /officer-updates/{id}':   [401, 204, 204, 404, 204],
  'GET /review-queue':              [401, 403, 403, 403, 200],
  'POST /review/{id}/accept':       [401, 403, 403, 403, 200],
  'POST /review/{id}/return':       [401, 403, 403, 403, 200],
  'GET /pct-roster-counts':         [401, 200, 200, 403, 200],
  'GET /pct-filing-status':         [401, 403, 403, 403, 200],
  'GET /pct-filing-status.csv':     [401, 403, 403, 403, 200],
};

test('the table has one row for each operation in openapi.json', () => {
  const operationNames = operations.map(operation => operation.name);

  expect(Object.keys(EXPECTED_STATUSES_BY_OPERATION).sort()).toEqual(operationNames.sort());
});

test.each(operations)('$name gives each caller the expected status', async operation => {
  await createRates();
  const statuses = [];

  for (const caller of CALLERS) {
    const response = await sendRequest(await createSampleRequest(operation, caller));
    statuses.push(response.status);
  }

  expect(statuses, CALLERS.join(', ')).toEqual(EXPECTED_STATUSES_BY_OPERATION[operation.name]);
});
