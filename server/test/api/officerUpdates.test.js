import { beforeEach, describe, expect, test, vi } from 'vitest';
import { signInUser } from '../support/apiClient.js';
import { createAffiliate, createOfficerPosition } from '../support/factories.js';
import { buildOfficerUpdate } from '../support/requestBodies.js';
import {
  clients,
  createSubmission,
  OFFICER_UPDATE,
  setUpSubmissionTest,
} from '../support/submissions.js';

let position;

beforeEach(async () => {
  await setUpSubmissionTest();
  position = await createOfficerPosition({
    affiliateId: clients.officer.affiliateId,
    title: 'President',
    personName: 'Pat Nguyen',
    startDate: '2026-01-15',
  });
});

function createUpdate(overrides) {
  return createSubmission(OFFICER_UPDATE, {
    changeType: 'replace',
    positionId: position.id,
    title: 'President',
    personName: 'Chris Dubois',
    ...overrides,
  });
}

async function listOfficersOn(date) {
  vi.setSystemTime(`${date}T16:00:00Z`);
  const staffClient = await signInUser(clients.staff.user);
  const response = await staffClient.get(`/affiliates/${staffClient.affiliateId}`);
  return response.body.officers;
}

describe('POST /officer-updates', () => {
  test('returns the outgoing position with a replacement', async () => {
    const update = await createUpdate({ changeType: 'replace' });

    expect(update.position).toEqual(position);
  });

  test('ignores positionId in an addition', async () => {
    const update = await createUpdate({ changeType: 'add', positionId: position.id });

    expect(update).toMatchObject({ positionId: null, position: null });
  });

  test('rejects a position of another affiliate', async () => {
    const { id: positionId } = await createOfficerPosition({
      affiliateId: (await createAffiliate()).id,
    });

    const response = await clients.officer.post(
      '/officer-updates',
      buildOfficerUpdate({ changeType: 'remove', positionId }),
    );

    expect(response.body.fieldErrors).toEqual({ positionId: 'position_required' });
  });

  test('rejects a removal whose personName is not the outgoing officer', async () => {
    const response = await clients.officer.post(
      '/officer-updates',
      buildOfficerUpdate({ changeType: 'remove', positionId: position.id, personName: 'Lee Park' }),
    );

    expect(response.body.fieldErrors).toEqual({ personName: 'invalid' });
  });

  test('rejects a removal whose title is not the position’s', async () => {
    const response = await clients.officer.post(
      '/officer-updates',
      buildOfficerUpdate({
        changeType: 'remove',
        positionId: position.id,
        personName: 'Pat Nguyen',
        title: 'Trustee',
      }),
    );

    expect(response.body.fieldErrors).toEqual({ title: 'invalid' });
  });

  test('accepts a removal whose title differs from the position’s only in case', async () => {
    const update = await createUpdate({
      changeType: 'remove',
      personName: 'Pat Nguyen',
      title: 'PRESIDENT',
    });

    expect(update).toMatchObject({ status: 'submitted', position: { title: 'President' } });
  });

  test('rejects an effectiveDate before the position’s startDate', async () => {
    const response = await clients.officer.post(
      '/officer-updates',
      buildOfficerUpdate({
        changeType: 'remove',
        positionId: position.id,
        effectiveDate: '2026-01-14',
      }),
    );

    expect(response.body.fieldErrors).toEqual({ effectiveDate: 'effective_date_before_start' });
  });
});

describe('the directory', () => {
  test.each(['draft', 'submitted', 'returned'])('is unchanged by a %s update', async status => {
    await createUpdate({ status });

    expect(await listOfficersOn('2026-06-10')).toEqual([position]);
  });

  test('lists an officer once when the same addition is accepted twice', async () => {
    await createUpdate({ changeType: 'add', title: 'Auditor', status: 'accepted' });
    await createUpdate({ changeType: 'add', title: 'Auditor', status: 'accepted' });

    const officers = await listOfficersOn('2026-06-10');

    expect(officers.map(officer => officer.title)).toEqual(['President', 'Auditor']);
  });

  test('gains an officer with contact details when an addition is accepted', async () => {
    await createUpdate({
      status: 'accepted',
      changeType: 'add',
      title: 'Trustee',
      effectiveDate: '2026-06-01',
      contactPhone: '312-555-0142',
      contactEmail: 'chris@union.example',
    });

    expect(await listOfficersOn('2026-06-10')).toMatchObject([
      position,
      {
        title: 'Trustee',
        personName: 'Chris Dubois',
        startDate: '2026-06-01',
        phone: '312-555-0142',
        email: 'chris@union.example',
      },
    ]);
  });

  test.each([
    ['two people with one title', { title: 'President', personName: 'Chris Dubois' }],
    ['one person with two titles', { title: 'Picnic Chair', personName: 'Pat Nguyen' }],
  ])('allows %s', async (description, values) => {
    await createUpdate({ status: 'accepted', changeType: 'add', ...values });

    expect(await listOfficersOn('2026-06-10')).toHaveLength(2);
  });

  test('loses the officer on the effectiveDate of an accepted removal', async () => {
    await createUpdate({
      status: 'accepted',
      changeType: 'remove',
      personName: 'Pat Nguyen',
      effectiveDate: '2026-06-10',
    });

    expect(await listOfficersOn('2026-06-10')).toEqual([]);
  });

  test.each([
    ['Pat Nguyen', '2026-06-10'],
    ['Pat Nguyen', '2026-06-30'],
    ['Chris Dubois', '2026-07-01'],
  ])(
    'lists %s on %s after a replacement dated 2026-07-01 is accepted',
    async (personName, date) => {
      await createUpdate({ status: 'accepted', effectiveDate: '2026-07-01' });

      expect(await listOfficersOn(date)).toMatchObject([{ title: 'President', personName }]);
    },
  );
});

describe('position_ended', () => {
  test('rejects a second update even if the first is dated in the future', async () => {
    await createUpdate({ status: 'accepted', effectiveDate: '2026-09-01' });
    const { id } = await createUpdate({ effectiveDate: '2026-06-01' });

    const response = await clients.admin.post(`/review/${id}/accept`);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('position_ended');
  });

  test('rejects an update that would extend an expired term', async () => {
    const { id: positionId } = await createOfficerPosition({
      affiliateId: position.affiliateId,
      endDate: '2026-03-01',
    });
    const { id } = await createUpdate({ positionId, effectiveDate: '2026-06-01' });

    expect((await clients.admin.post(`/review/${id}/accept`)).body.code).toBe('position_ended');
  });

  test('rejects all but one of 5 replacements that are accepted in parallel', async () => {
    const updates = await Promise.all(Array.from({ length: 5 }, () => createUpdate()));

    const responses = await Promise.all(
      updates.map(({ id }) => clients.admin.post(`/review/${id}/accept`)),
    );

    expect(responses.filter(response => response.body.code === 'position_ended')).toHaveLength(4);
    expect(await listOfficersOn('2026-06-10')).toMatchObject([{ personName: 'Chris Dubois' }]);
  });
});
