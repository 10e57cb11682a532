import { SUBMISSION_KINDS } from '../../../server/contract/enums.js';
import {
  acceptInputSchema,
  returnInputSchema,
  reviewQueueQuerySchema,
} from '../../../server/contract/submissions.js';
import { filterRecords, getPage } from '../queries.js';
import {
  acceptSubmission,
  returnSubmission,
  toSubmissionDetail,
  toSubmissionSummary,
} from '../submissions.js';

function createDecisionRoute(path, inputSchema, applyDecision) {
  return {
    method: 'post',
    path,
    permission: 'submissions.review',
    inputSchema,
    handler({ store, actor, params, input }, res) {
      res.json(toSubmissionDetail(store, applyDecision({ store, actor }, params.id, input)));
    },
  };
}

export const reviewRoutes = [
  {
    method: 'get',
    path: '/review-queue',
    permission: 'submissions.review',
    inputSchema: reviewQueueQuerySchema,
    handler({ store, input }, res) {
      const queue = filterRecords(store.submissions, { status: 'submitted' })
        .sort((a, b) => a.submittedAt.localeCompare(b.submittedAt))
        .map(toSubmissionSummary);
      const countByKind = Object.fromEntries(
        SUBMISSION_KINDS.map(kind => [kind, filterRecords(queue, { kind }).length]),
      );
      res.json({ ...getPage(filterRecords(queue, { kind: input.kind }), input.page), countByKind });
    },
  },
  createDecisionRoute('/review/:id/accept', acceptInputSchema, acceptSubmission),
  createDecisionRoute('/review/:id/return', returnInputSchema, returnSubmission),
];
