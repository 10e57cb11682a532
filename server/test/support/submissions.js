// Brings submissions into a given status through the API.
import { createApiClient, readSuccessBody } from './apiClient.js';
import { createAffiliate, createRates } from './factories.js';
import { buildOfficerUpdate, buildPctReport } from './requestBodies.js';

export const PCT_REPORT = { kind: 'pct_report', path: '/pct-reports', buildBody: buildPctReport };

export const OFFICER_UPDATE = {
  kind: 'officer_update',
  path: '/officer-updates',
  buildBody: buildOfficerUpdate,
};

export const SUBMISSION_RESOURCES = [PCT_REPORT, OFFICER_UPDATE];

export const REVIEW_COMMENT = 'Check this against the minutes';

/** One API client per role. `setUpSubmissionTest` assigns them. */
export const clients = { officer: null, staff: null, admin: null };

/** A `beforeEach` hook. Creates the rates, an admin, and Local 214 with an officer and staff. */
export async function setUpSubmissionTest() {
  await createRates();
  const { id: affiliateId } = await createAffiliate({ number: '214' });
  const fullNameByRole = { officer: 'Dana Walsh', staff: 'Sam Ortiz', admin: 'Robin Clarke' };
  for (const [role, fullName] of Object.entries(fullNameByRole)) {
    const email = `${role}@union.example`;
    clients[role] = await createApiClient({ role, fullName, email, affiliateId });
  }
}

/** Returns a record in any `status`. Staff create a draft, and the officer creates the others. */
export async function createSubmission(
  { path, buildBody },
  { status = 'submitted', ...overrides } = {},
) {
  if (status === 'draft') {
    return readSuccessBody(clients.staff.post(path, buildBody({ status, ...overrides })));
  }
  const submission = await readSuccessBody(clients.officer.post(path, buildBody(overrides)));
  if (status === 'accepted') {
    return readSuccessBody(clients.admin.post(`/review/${submission.id}/accept`));
  }
  if (status === 'returned') {
    return readSuccessBody(
      clients.admin.post(`/review/${submission.id}/return`, {
        comment: REVIEW_COMMENT,
      }),
    );
  }
  return submission;
}
