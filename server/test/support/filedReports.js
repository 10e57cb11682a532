// Files PCT reports through the API, so that each has its lines and audit events.
import { createApiClient, readSuccessBody } from './apiClient.js';
import { createAffiliate } from './factories.js';
import { buildPctReport } from './requestBodies.js';

/**
 * Creates an affiliate with one report in `status`. Unless `reportOverrides` change them, the
 * report is for May 2026, with 130 members and a total of 425,000 cents.
 */
export async function createAffiliateWithReport({
  affiliate,
  status = 'submitted',
  ...reportOverrides
} = {}) {
  const { id: affiliateId } = await createAffiliate(affiliate);
  const officerClient = await createApiClient({ role: 'officer', affiliateId });
  const report = await readSuccessBody(
    officerClient.post(
      '/pct-reports',
      buildPctReport({ status: status === 'draft' ? 'draft' : 'submitted', ...reportOverrides }),
    ),
  );
  const decision = { accepted: 'accept', returned: 'return' }[status];
  if (!decision) {
    return { officerClient, report };
  }
  const adminClient = await createApiClient({ role: 'admin', fullName: 'Morgan Reyes' });
  const reviewedReport = await readSuccessBody(
    adminClient.post(`/review/${report.id}/${decision}`, {
      comment: 'Check the retirees',
    }),
  );
  return { officerClient, report: reviewedReport };
}
