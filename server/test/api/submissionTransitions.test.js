import { beforeEach, describe, expect, test } from 'vitest';
import {
  clients,
  createSubmission,
  REVIEW_COMMENT,
  setUpSubmissionTest,
  SUBMISSION_RESOURCES,
} from '../support/submissions.js';

beforeEach(setUpSubmissionTest);

describe.each(SUBMISSION_RESOURCES)('PUT on $path', resource => {
  const { path, buildBody } = resource;

  test.each([
    ['draft', 'draft'],
    ['draft', 'submitted'],
    ['returned', 'draft'],
    ['returned', 'submitted'],
  ])('changes %s to %s and increments the version', async (initialStatus, status) => {
    const { id, version } = await createSubmission(resource, { status: initialStatus });

    const response = await clients.officer.put(`${path}/${id}`, buildBody({ status, version }));

    expect(response.body).toMatchObject({ id, status, version: version + 1 });
  });

  test.each(['submitted', 'accepted'])('returns 409 invalid_status for status %s', async status => {
    const { id, version } = await createSubmission(resource, { status });

    const response = await clients.officer.put(`${path}/${id}`, buildBody({ version }));

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({ code: 'invalid_status', existingId: id });
  });

  test('requires the version that was edited', async () => {
    const { id } = await createSubmission(resource, { status: 'draft' });

    const response = await clients.officer.put(`${path}/${id}`, buildBody());

    expect(response.body.fieldErrors).toEqual({ version: 'required' });
  });

  test('returns 409 version_conflict for a stale version', async () => {
    const { id } = await createSubmission(resource, { status: 'draft' });
    await clients.staff.put(`${path}/${id}`, buildBody({ status: 'draft', version: 1 }));

    const response = await clients.officer.put(`${path}/${id}`, buildBody({ version: 1 }));

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({ code: 'version_conflict', existingId: id });
  });

  test('applies one of 10 parallel edits of the same version', async () => {
    const { id, version } = await createSubmission(resource, { status: 'draft' });
    const body = buildBody({ status: 'draft', version });

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => clients.staff.put(`${path}/${id}`, body)),
    );

    expect(responses.filter(response => response.status === 200)).toHaveLength(1);
    expect(responses.filter(response => response.body.code === 'version_conflict')).toHaveLength(9);
  });

  test('keeps the staff member as author when an officer signs the draft', async () => {
    const { id, version } = await createSubmission(resource, { status: 'draft' });

    const response = await clients.officer.put(`${path}/${id}`, buildBody({ version }));

    expect(response.body).toMatchObject({ authorName: 'Sam Ortiz', signerName: 'Dana Walsh' });
  });

  test('keeps the review comment when a returned record becomes a draft', async () => {
    const { id, version } = await createSubmission(resource, { status: 'returned' });

    const response = await clients.staff.put(
      `${path}/${id}`,
      buildBody({ status: 'draft', version }),
    );

    expect(response.body.reviewComment).toBe(REVIEW_COMMENT);
  });

  test('clears the review comment on the next submission', async () => {
    const { id, version } = await createSubmission(resource, { status: 'returned' });

    const response = await clients.officer.put(`${path}/${id}`, buildBody({ version }));

    expect(response.body.reviewComment).toBeNull();
  });
});

describe.each(SUBMISSION_RESOURCES)('DELETE on $path', resource => {
  test.each(['draft', 'returned'])('deletes a record with status %s', async status => {
    const { id } = await createSubmission(resource, { status });

    const response = await clients.officer.delete(`${resource.path}/${id}`);

    expect(response.status).toBe(204);
    expect((await clients.officer.get(`${resource.path}/${id}`)).status).toBe(404);
  });

  test.each(['submitted', 'accepted'])(
    'returns invalid_status for status %s, even to an admin',
    async status => {
      const { id } = await createSubmission(resource, { status });

      const response = await clients.admin.delete(`${resource.path}/${id}`);

      expect(response.body.code).toBe('invalid_status');
    },
  );
});
