import { beforeEach, describe, expect, test } from 'vitest';
import { updateUserRow } from '../support/factories.js';
import { SIGNATURE_SVG } from '../support/requestBodies.js';
import {
  clients,
  createSubmission,
  setUpSubmissionTest,
  SUBMISSION_RESOURCES,
} from '../support/submissions.js';
import { TEST_START_TIME } from '../support/testServer.js';

const UNSIGNED_FIELDS = {
  signatureSvg: null,
  signerId: null,
  signerName: null,
  signerEmail: null,
  signedAt: null,
  submittedAt: null,
};

beforeEach(setUpSubmissionTest);

describe.each(SUBMISSION_RESOURCES)('signatures on $path', resource => {
  const { path, buildBody } = resource;

  test('records the device’s signedAt and the server’s time of receipt', async () => {
    const response = await clients.officer.post(
      path,
      buildBody({ signedAt: '2026-06-08T09:30:00-10:00' }),
    );

    expect(response.body).toMatchObject({
      signedAt: '2026-06-08T19:30:00.000Z',
      submittedAt: TEST_START_TIME,
    });
  });

  test('keeps the signer’s name and e-mail address after the account changes', async () => {
    const { id } = await createSubmission(resource);
    await updateUserRow(clients.officer.user, {
      fullName: 'Dana Reyes',
      email: 'reyes@union.example',
    });

    const response = await clients.admin.get(`${path}/${id}`);

    expect(response.body).toMatchObject({
      signatureSvg: SIGNATURE_SVG,
      signerName: 'Dana Walsh',
      signerEmail: 'officer@union.example',
    });
  });

  test('requires a signature to submit', async () => {
    const response = await clients.officer.post(path, buildBody({ signatureSvg: undefined }));

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toEqual({ signatureSvg: 'signature_required' });
  });

  test('does not reuse the stored signature when a returned record is resubmitted', async () => {
    const { id, version } = await createSubmission(resource, { status: 'returned' });

    const response = await clients.officer.put(
      `${path}/${id}`,
      buildBody({ signatureSvg: undefined, version }),
    );

    expect(response.body.fieldErrors).toEqual({ signatureSvg: 'signature_required' });
  });

  test('discards a signature that is sent with a draft', async () => {
    const response = await clients.staff.post(
      path,
      buildBody({ status: 'draft', signatureSvg: SIGNATURE_SVG }),
    );

    expect(response.body).toMatchObject(UNSIGNED_FIELDS);
  });

  test('clears the signature when a returned record becomes a draft', async () => {
    const { id, version } = await createSubmission(resource, { status: 'returned' });

    const response = await clients.staff.put(
      `${path}/${id}`,
      buildBody({ status: 'draft', version }),
    );

    expect(response.body).toMatchObject(UNSIGNED_FIELDS);
  });

  test('omits the signature from the list', async () => {
    await createSubmission(resource);

    const response = await clients.officer.get(path);

    expect(response.body.items[0]).not.toHaveProperty('signatureSvg');
  });
});
