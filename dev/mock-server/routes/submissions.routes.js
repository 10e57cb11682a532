import { isDeepStrictEqual } from 'node:util';
import { SUBMISSION_KINDS } from '../../../server/contract/enums.js';
import { ApiError, createFieldError } from '../../../server/contract/errors.js';
import { assertTransition, isEditable } from '../../../server/contract/submissions.js';
import { filterRecords, filterVisibleRecords, getPage } from '../queries.js';
import { KIND_BY_NAME } from '../submissionKinds.js';
import {
  getStoredSubmission,
  saveSubmission,
  toSubmissionDetail,
  toSubmissionSummary,
} from '../submissions.js';

function getSubmission(req, kind, id) {
  return toSubmissionDetail(req.store, getStoredSubmission(req, kind, id));
}

/** Saves the request's body at most once for its Idempotency-Key. */
function saveIdempotently(req, kind) {
  const { store, actor, headers, params, body } = req;
  const key = headers['idempotency-key'];
  if (!key) {
    throw createFieldError('idempotency-key', 'required');
  }
  const request = { kind, id: params.id, body };
  const [previousWrite] = filterRecords(store.idempotencyKeys, { userId: actor.id, key });
  if (!previousWrite) {
    const recordId = saveSubmission(req, kind, request).id;
    store.idempotencyKeys.push({ userId: actor.id, key, request, recordId });
    return { recordId, isReplay: false };
  }
  if (!isDeepStrictEqual(previousWrite.request, request)) {
    throw new ApiError('idempotency_conflict', { existingId: previousWrite.recordId });
  }
  return { recordId: previousWrite.recordId, isReplay: true };
}

function createSubmissionRoutes(kind) {
  const { path, querySchema, sortKey } = KIND_BY_NAME[kind];
  return [
    {
      method: 'get',
      path,
      permission: 'submissions.read',
      inputSchema: querySchema,
      handler({ store, actor, input: { page, ...filters } }, res) {
        const submissions = filterVisibleRecords(actor, store.submissions, { ...filters, kind })
          .sort((a, b) => a[sortKey].localeCompare(b[sortKey]))
          .reverse();
        res.json(getPage(submissions.map(toSubmissionSummary), page));
      },
    },
    {
      method: 'post',
      path,
      permission: 'submissions.draft',
      handler(req, res) {
        const { recordId, isReplay } = saveIdempotently(req, kind);
        res.status(isReplay ? 200 : 201).json(getSubmission(req, kind, recordId));
      },
    },
    {
      method: 'get',
      path: `${path}/:id`,
      permission: 'submissions.read',
      handler: (req, res) => res.json(getSubmission(req, kind, req.params.id)),
    },
    {
      method: 'put',
      path: `${path}/:id`,
      permission: 'submissions.draft',
      handler(req, res) {
        res.json(getSubmission(req, kind, saveIdempotently(req, kind).recordId));
      },
    },
    {
      method: 'delete',
      path: `${path}/:id`,
      permission: 'submissions.draft',
      handler(req, res) {
        const { store, params } = req;
        assertTransition(getSubmission(req, kind, params.id), isEditable);
        store.submissions = store.submissions.filter(submission => submission.id !== params.id);
        res.sendStatus(204);
      },
    },
  ];
}

export const submissionRoutes = SUBMISSION_KINDS.flatMap(createSubmissionRoutes);
