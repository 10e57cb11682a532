// Rules that PCT reports and officer updates share.
import * as v from 'valibot';
import { SUBMISSION_KINDS, SUBMISSION_STATUSES } from './enums.js';
import { ApiError } from './errors.js';
import { idSchema, noteSchema, pageSchema, requireText, timestampSchema } from './fields.js';
import { isSignatureEmpty, signatureSchema } from './signature.js';

export const FILED_STATUSES = ['submitted', 'accepted'];

const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const submissionInputEntries = {
  status: v.picklist(['draft', 'submitted']),
  affiliateId: v.nullish(idSchema),
  signatureSvg: v.nullish(signatureSchema),
  signedAt: v.nullish(timestampSchema),
  version: v.optional(
    v.pipe(versionSchema, v.description('The version that was edited. Required by PUT.')),
  ),
};

export const signatureRequiredCheck = v.forward(
  v.partialCheck(
    [['status'], ['signatureSvg']],
    ({ status, signatureSvg }) => status === 'draft' || !isSignatureEmpty(signatureSvg),
    'signature_required',
  ),
  ['signatureSvg'],
);

export const submissionQuerySchema = v.object({
  status: v.optional(v.picklist(SUBMISSION_STATUSES)),
  affiliateId: v.optional(idSchema),
  authorId: v.optional(idSchema),
  page: pageSchema,
});

export const reviewQueueQuerySchema = v.object({
  kind: v.optional(v.picklist(SUBMISSION_KINDS)),
  page: pageSchema,
});

export const acceptInputSchema = v.object({ version: v.optional(versionSchema) });

export const returnInputSchema = v.object({
  comment: requireText(noteSchema),
  version: v.optional(versionSchema),
});

export function isEditable({ status }) {
  return status === 'draft' || status === 'returned';
}

/** Returns true if the International holds a signed, unreturned copy of the submission. */
export function isFiled({ status }) {
  return FILED_STATUSES.includes(status);
}

export function canAccept({ status }) {
  return status === 'submitted';
}

/** An accepted officer update has changed the directory, so only a report can be taken back. */
export function canReturn({ kind, status }) {
  return status === 'submitted' || (status === 'accepted' && kind === 'pct_report');
}

/**
 * Throws `invalid_status` unless `isAllowed(submission)`, then `version_conflict` if
 * `expectedVersion` is given and stale.
 */
export function assertTransition(submission, isAllowed, expectedVersion) {
  if (!isAllowed(submission)) {
    throw new ApiError('invalid_status', { existingId: submission.id });
  }
  if (expectedVersion !== undefined && expectedVersion !== submission.version) {
    throw new ApiError('version_conflict', { existingId: submission.id });
  }
}
