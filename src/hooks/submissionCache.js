// Query keys of submissions, and cache updates after a write. The cached lists are edited before
// they are refetched, so they are correct even if the connection drops right after the write.
import { canAccept } from '../../server/contract/submissions';

export const REVIEW_QUEUE_QUERY_KEY = ['reviewQueue'];
export const FILING_STATUS_QUERY_KEY = ['filingStatus'];

export const getSubmissionListKey = (kind, filters) => ['submissionList', kind, filters];
export const getSubmissionKey = (kind, id) => ['submission', kind, id];

export function matchesFilters(submission, filters) {
  return Object.entries(filters).every(
    ([name, value]) => value === undefined || submission[name] === value,
  );
}

function replaceItem({ pages, pageParams }, id, newItems) {
  const [firstPage, ...otherPages] = pages.map(page => ({
    ...page,
    items: page.items.filter(item => item.id !== id),
  }));
  return {
    pageParams,
    pages: [{ ...firstPage, items: [...newItems, ...firstPage.items] }, ...otherPages],
  };
}

export function invalidateLists(queryClient, kind) {
  for (const queryKey of [
    getSubmissionListKey(kind, {}),
    REVIEW_QUEUE_QUERY_KEY,
    FILING_STATUS_QUERY_KEY,
  ]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

function removeFromReviewQueue(queryClient, { kind, id }) {
  const queries = queryClient
    .getQueriesData({ queryKey: REVIEW_QUEUE_QUERY_KEY })
    .filter(([, data]) => data);
  const items = queries.flatMap(([, data]) => data.pages).flatMap(page => page.items);
  if (!items.some(item => item.id === id)) {
    return;
  }
  for (const [queryKey, data] of queries) {
    const pages = data.pages.map(page => ({
      ...page,
      countByKind: { ...page.countByKind, [kind]: Math.max(0, page.countByKind[kind] - 1) },
    }));
    queryClient.setQueryData(queryKey, replaceItem({ ...data, pages }, id, []));
  }
}

function updateLists(queryClient, { kind, id }, summary) {
  const listKey = getSubmissionListKey(kind, {});
  for (const [queryKey, data] of queryClient.getQueriesData({ queryKey: listKey })) {
    const [, , filters] = queryKey;
    if (data) {
      const newItems = summary && matchesFilters(summary, filters) ? [summary] : [];
      queryClient.setQueryData(queryKey, replaceItem(data, id, newItems));
    }
  }
  if (!summary || !canAccept(summary)) {
    removeFromReviewQueue(queryClient, { kind, id });
  }
  invalidateLists(queryClient, kind);
}

export function cacheSubmission(queryClient, submission) {
  const { signatureSvg, auditEvents, previousLines, ...summary } = submission;
  queryClient.setQueryData(getSubmissionKey(submission.kind, submission.id), submission);
  updateLists(queryClient, submission, summary);
}

export function removeCachedSubmission(queryClient, { kind, id }) {
  queryClient.removeQueries({ queryKey: getSubmissionKey(kind, id) });
  updateLists(queryClient, { kind, id }, null);
}

export function invalidateSubmission(queryClient, { kind, id }) {
  queryClient.invalidateQueries({ queryKey: getSubmissionKey(kind, id) });
  invalidateLists(queryClient, kind);
}
