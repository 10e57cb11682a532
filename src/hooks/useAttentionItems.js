import { usePermission, useProfile } from '../context/SessionContext';
import { useDrafts } from './useDrafts';
import { useSubmissionList } from './useSubmissions';

/** Returns the affiliate's returned submissions, then the drafts that the user can sign. */
export function useAttentionItems() {
  const hasAffiliate = useProfile().affiliateId !== null;
  const canSign = usePermission('submissions.submit');
  const { drafts } = useDrafts();
  const returnedOptions = { enabled: hasAffiliate };
  const draftOptions = { enabled: hasAffiliate && canSign };
  const queries = [
    useSubmissionList('pct_report', { status: 'returned' }, returnedOptions),
    useSubmissionList('officer_update', { status: 'returned' }, returnedOptions),
    useSubmissionList('pct_report', { status: 'draft' }, draftOptions),
    useSubmissionList('officer_update', { status: 'draft' }, draftOptions),
  ];

  // These are listed under "Waiting to sync" instead.
  const syncingIds = drafts
    .filter(draft => draft.syncState !== 'editing')
    .map(draft => draft.serverId);
  return queries
    .filter(query => query.isEnabled)
    .flatMap(query => query.data?.items ?? [])
    .filter(submission => !syncingIds.includes(submission.id));
}
