import { useSubmissionList } from './useSubmissions';

/** The query of one affiliate's PCT reports. It has no data while `affiliateId` is null. */
export function useAffiliateReports(affiliateId) {
  return useSubmissionList('pct_report', { affiliateId }, { enabled: affiliateId !== null });
}
