import { beforeEach, describe, expect, test } from 'vitest';
import {
  clients,
  createSubmission,
  OFFICER_UPDATE,
  PCT_REPORT,
  setUpSubmissionTest,
} from '../support/submissions.js';

beforeEach(setUpSubmissionTest);

describe('GET /pct-reports', () => {
  beforeEach(async () => {
    await createSubmission(PCT_REPORT, { month: '2026-04-01', status: 'returned' });
    await createSubmission(PCT_REPORT, { month: '2026-05-01', status: 'draft' });
    await createSubmission(PCT_REPORT, { month: '2026-03-01', status: 'accepted' });
  });

  test('lists the latest month first and names each author', async () => {
    const response = await clients.staff.get('/pct-reports');

    expect(response.body.items).toMatchObject([
      { month: '2026-05-01', authorName: 'Sam Ortiz' },
      { month: '2026-04-01', authorName: 'Dana Walsh' },
      { month: '2026-03-01', authorName: 'Dana Walsh' },
    ]);
  });

  test.each([
    ['status=returned', '2026-04-01'],
    ['month=2026-03-01', '2026-03-01'],
  ])('filters by %s', async (query, expectedMonth) => {
    const response = await clients.officer.get(`/pct-reports?${query}`);

    expect(response.body.items).toMatchObject([{ month: expectedMonth }]);
  });

  test('filters by authorId', async () => {
    const response = await clients.officer.get(`/pct-reports?authorId=${clients.staff.user.id}`);

    expect(response.body.items).toMatchObject([{ authorName: 'Sam Ortiz' }]);
  });
});

describe('paging', () => {
  function createUpdates(updateCount) {
    return Promise.all(Array.from({ length: updateCount }, () => createSubmission(OFFICER_UPDATE)));
  }

  test('reports no further page for exactly 50 records', async () => {
    await createUpdates(50);

    const { body } = await clients.officer.get('/officer-updates');

    expect(body.items).toHaveLength(50);
    expect(body).toMatchObject({ page: 1, hasMore: false });
  });

  test('splits 51 records with the same createdAt without repeating one', async () => {
    await createUpdates(51);

    const { body: firstPage } = await clients.officer.get('/officer-updates');
    const { body: secondPage } = await clients.officer.get('/officer-updates?page=2');

    expect(firstPage.hasMore).toBe(true);
    expect(secondPage).toMatchObject({ items: [expect.anything()], page: 2, hasMore: false });
    expect(firstPage.items).not.toContainEqual(secondPage.items[0]);
  });
});

test.each([
  ['page=0', { page: 'invalid' }],
  ['page=99999999999999999999', { page: 'invalid' }],
  ['status=queued', { status: 'invalid' }],
  ['status=draft&status=returned', { status: 'invalid' }],
  ['month=2026-13-01', { month: 'month_invalid' }],
  ['authorId=7', { authorId: 'invalid' }],
])('reports the invalid parameter in %s', async (query, expectedFieldErrors) => {
  const response = await clients.officer.get(`/pct-reports?${query}`);

  expect(response.body.fieldErrors).toEqual(expectedFieldErrors);
});
