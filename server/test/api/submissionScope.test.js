import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { createAffiliate } from '../support/factories.js';
import {
  clients,
  createSubmission,
  setUpSubmissionTest,
  SUBMISSION_RESOURCES,
} from '../support/submissions.js';

let otherOfficerClient;

beforeEach(async () => {
  await setUpSubmissionTest();
  otherOfficerClient = await createApiClient({ role: 'officer' });
});

describe.each(SUBMISSION_RESOURCES)('scope of $path', resource => {
  const { path, buildBody } = resource;

  test('lists only the records of the caller’s affiliate', async () => {
    const { id } = await createSubmission(resource);
    await otherOfficerClient.post(path, buildBody());

    const response = await clients.staff.get(path);

    expect(response.body.items).toMatchObject([{ id }]);
  });

  test('hides a local’s records from the officers of its council', async () => {
    const council = await createAffiliate({ type: 'district_council' });
    const local = await createAffiliate({ parentCouncilId: council.id });
    const councilClient = await createApiClient({ affiliateId: council.id });
    await clients.admin.post(path, buildBody({ affiliateId: local.id }));

    const response = await councilClient.get(path);

    expect(response.body.items).toEqual([]);
  });

  test('lists the records of every affiliate for an admin', async () => {
    await createSubmission(resource);
    await otherOfficerClient.post(path, buildBody());

    const response = await clients.admin.get(path);

    expect(response.body.items).toHaveLength(2);
  });

  test('honors an admin’s affiliateId filter', async () => {
    const { id, affiliateId } = await createSubmission(resource);
    await otherOfficerClient.post(path, buildBody());

    const response = await clients.admin.get(`${path}?affiliateId=${affiliateId}`);

    expect(response.body.items).toMatchObject([{ id }]);
  });

  test('returns 403 for another affiliate’s id in the query', async () => {
    const response = await clients.officer.get(
      `${path}?affiliateId=${otherOfficerClient.affiliateId}`,
    );

    expect(response.status).toBe(403);
  });

  test('returns 403 for another affiliate’s id in the body', async () => {
    const { affiliateId } = otherOfficerClient;

    const response = await clients.officer.post(path, buildBody({ affiliateId }));

    expect(response.status).toBe(403);
  });

  test.each(['get', 'put', 'delete'])(
    'returns the same 404 to %s for another affiliate’s record as for an unknown id',
    async method => {
      const { id } = await createSubmission(resource, { status: 'draft' });
      const body = method === 'put' ? buildBody({ version: 1 }) : undefined;

      const response = await otherOfficerClient.sendRequest(method, `${path}/${id}`, body);
      const unknownIdResponse = await otherOfficerClient.sendRequest(
        method,
        `${path}/${randomUUID()}`,
        body,
      );

      expect(response.status).toBe(404);
      expect(response.body).toEqual(unknownIdResponse.body);
    },
  );

  test('returns 403 when staff submit a new record', async () => {
    const response = await clients.staff.post(path, buildBody({ status: 'submitted' }));

    expect(response.status).toBe(403);
  });

  test('returns 403 when staff submit their own draft', async () => {
    const { id, version } = await createSubmission(resource, { status: 'draft' });

    const response = await clients.staff.put(
      `${path}/${id}`,
      buildBody({ status: 'submitted', version }),
    );

    expect(response.status).toBe(403);
  });

  test('lets an admin submit for the affiliate in the body', async () => {
    const { affiliateId } = clients.officer;

    const response = await clients.admin.post(path, buildBody({ affiliateId }));

    expect(response.body).toMatchObject({ affiliateId, signerName: 'Robin Clarke' });
  });

  test.each([
    ['missing', undefined],
    ['unknown', randomUUID()],
  ])('rejects an admin’s affiliateId that is %s', async (description, affiliateId) => {
    const response = await clients.admin.post(path, buildBody({ affiliateId }));

    expect(response.body.fieldErrors).toEqual({ affiliateId: 'affiliate_required' });
  });

  test('refuses to move a record to another affiliate', async () => {
    const { id, version } = await createSubmission(resource, { status: 'draft' });
    const { affiliateId } = otherOfficerClient;

    const response = await clients.admin.put(`${path}/${id}`, buildBody({ affiliateId, version }));

    expect(response.body.fieldErrors).toEqual({ affiliateId: 'invalid' });
  });

  test('ignores server-owned fields in the body', async () => {
    const otherUserId = otherOfficerClient.user.id;

    const response = await clients.officer.post(
      path,
      buildBody({
        authorId: otherUserId,
        signerId: otherUserId,
        reviewComment: 'Fine',
        version: 9,
      }),
    );

    const userId = clients.officer.user.id;
    expect(response.body).toMatchObject({
      authorId: userId,
      signerId: userId,
      reviewComment: null,
      version: 1,
    });
  });
});
