// Stores submissions of both kinds. `context` is `{ store, actor }`.
import { randomUUID } from 'node:crypto';
import { createFieldError } from '../../server/contract/errors.js';
import { assertPermission, resolveAffiliateId } from '../../server/contract/permissions.js';
import {
  assertTransition,
  canAccept,
  canReturn,
  isEditable,
} from '../../server/contract/submissions.js';
import { parseInput } from '../../server/contract/validation.js';
import {
  filterRecords,
  getAffiliateSummary,
  getCurrentDate,
  getRecord,
  getVisibleRecord,
} from './queries.js';
import { KIND_BY_NAME } from './submissionKinds.js';

export function toSubmissionSummary(submission) {
  return { ...submission, signatureSvg: undefined, auditEvents: undefined };
}

export function toSubmissionDetail(store, submission) {
  return { ...submission, ...KIND_BY_NAME[submission.kind].getDetailFields?.(store, submission) };
}

function buildEmptySubmission({ store, actor }, kind, requestedAffiliateId) {
  const affiliateId = resolveAffiliateId(actor, requestedAffiliateId);
  return {
    kind,
    id: randomUUID(),
    affiliateId,
    affiliate: getAffiliateSummary(store, affiliateId),
    authorId: actor.id,
    authorName: actor.fullName,
    version: 0,
    reviewComment: null,
    createdAt: new Date().toISOString(),
    auditEvents: [],
  };
}

export function getStoredSubmission({ store, actor }, kind, id) {
  return getVisibleRecord(actor, filterRecords(store.submissions, { kind }), id);
}

function getEditableSubmission(context, kind, { id, version }) {
  const submission = getStoredSubmission(context, kind, id);
  if (version === undefined) {
    throw createFieldError('version', 'required');
  }
  assertTransition(submission, isEditable, version);
  return submission;
}

function buildSignatureFields(actor, { status, signatureSvg, signedAt }) {
  const submittedAt = new Date().toISOString();
  const signatureFields = {
    signatureSvg,
    signerId: actor.id,
    signerName: actor.fullName,
    signerEmail: actor.email,
    signedAt: signedAt ?? submittedAt,
    submittedAt,
  };
  return status === 'draft'
    ? Object.fromEntries(Object.keys(signatureFields).map(key => [key, null]))
    : { ...signatureFields, reviewComment: null };
}

function applyChange(actor, submission, fields) {
  const updatedAt = new Date().toISOString();
  Object.assign(submission, fields, { version: submission.version + 1, updatedAt });
  submission.auditEvents.push({
    id: submission.version,
    action: fields.status === 'draft' ? 'drafted' : fields.status,
    actorName: actor.fullName,
    comment: fields.reviewComment ?? null,
    createdAt: updatedAt,
  });
}

/** Creates a submission, or updates it if `id` is given. */
export function saveSubmission({ store, actor }, kind, { id, body }) {
  if (body?.status === 'submitted') {
    assertPermission(actor, 'submissions.submit');
  }
  const { createInputSchema, buildFields } = KIND_BY_NAME[kind];
  const input = parseInput(createInputSchema(getCurrentDate()), body);
  const { status, affiliateId, version, signatureSvg, signedAt, ...content } = input;
  const submission = id
    ? getEditableSubmission({ store, actor }, kind, { id, version })
    : buildEmptySubmission({ store, actor }, kind, affiliateId);
  applyChange(actor, submission, {
    status,
    ...buildFields(store, submission, content),
    ...buildSignatureFields(actor, { status, signatureSvg, signedAt }),
  });
  if (!id) {
    store.submissions.push(submission);
  }
  return submission;
}

export function acceptSubmission({ store, actor }, id, { version }) {
  const submission = getRecord(store.submissions, id);
  assertTransition(submission, canAccept, version);
  KIND_BY_NAME[submission.kind].applyAcceptance?.(store, submission);
  applyChange(actor, submission, { status: 'accepted' });
  return submission;
}

export function returnSubmission({ store, actor }, id, { version, comment }) {
  const submission = getRecord(store.submissions, id);
  assertTransition(submission, canReturn, version);
  applyChange(actor, submission, { status: 'returned', reviewComment: comment });
  return submission;
}
