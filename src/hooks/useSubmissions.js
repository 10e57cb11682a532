import { useEffect } from 'react';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { OFFLINE_QUERY_OPTIONS } from '../config/queryClient';
import { useServices } from '../context/ServicesContext';
import {
  getSubmissionKey,
  getSubmissionListKey,
  invalidateLists,
  REVIEW_QUEUE_QUERY_KEY,
} from './submissionCache';
import { usePagedQuery } from './usePagedQuery';

/** The server's submissions of one kind, kept for offline use. `filters` are query parameters. */
export function useSubmissionList(kind, filters, { enabled = true } = {}) {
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

/**
 * Like useSubmission, for a record that was opened from a list's `summary`. Either can be stale:
 * an older cached record is withheld, and the lists are refetched if they are behind.
 */
export function useListedSubmission(kind, id, summary) {
  const queryClient = useQueryClient();
  const { data, error, isEnabled, refetch } = useSubmission(kind, id);
  const versionDifference = data && summary ? data.version - summary.version : 0;
  const isDeleted = error?.code === 'not_found';

  useEffect(() => {
    if (isDeleted || versionDifference > 0) {
      invalidateLists(queryClient, kind);
    }
  }, [isDeleted, kind, queryClient, versionDifference]);

  return { data: versionDifference < 0 ? undefined : data, error, isEnabled, refetch };
}

/** `kind` is undefined for both kinds. */
export function useReviewQueue(kind) {
  const { reviewService } = useServices();
  return usePagedQuery({
    queryKey: [...REVIEW_QUEUE_QUERY_KEY, { kind }],
    fetchPage: (page, signal) => reviewService.listReviewQueue({ kind, page }, signal),
  });
}
