import { useQuery } from '@tanstack/react-query';
import { OFFLINE_QUERY_OPTIONS } from '../config/queryClient';
import { useServices } from '../context/ServicesContext';
import { getSubmissionKey, getSubmissionListKey, REVIEW_QUEUE_QUERY_KEY } from './submissionCache';
import { usePagedQuery } from './usePagedQuery';

/** The server's submissions of one kind, kept for offline use. `filters` are query parameters. */
export function useSubmissionList(kind, filters = {}, { enabled = true } = {}) {
  const { submissionsService } = useServices();
  return usePagedQuery({
    queryKey: getSubmissionListKey(kind, filters),
    fetchPage: (page, signal) =>
      submissionsService.listSubmissions(kind, { ...filters, page }, signal),
    enabled,
    ...OFFLINE_QUERY_OPTIONS,
  });
}

export function useSubmission(kind, id, { enabled = true } = {}) {
  const { submissionsService } = useServices();
  return useQuery({
    queryKey: getSubmissionKey(kind, id),
    queryFn: ({ signal }) => submissionsService.getSubmission(kind, id, signal),
    staleTime: 0,
    enabled,
  });
}

/** `kind` is undefined for both kinds. */
export function useReviewQueue(kind) {
  const { reviewService } = useServices();
  return usePagedQuery({
    queryKey: [...REVIEW_QUEUE_QUERY_KEY, { kind }],
    fetchPage: (page, signal) => reviewService.listReviewQueue({ kind, page }, signal),
  });
}
