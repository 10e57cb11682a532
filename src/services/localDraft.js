// The record that holds one form on the device until the server confirms it.
import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';
import { officerUpdatePayloadSchema } from './officerUpdateForm';
import { pctReportPayloadSchema } from './pctReportForm';

const DRAFT_SCHEMA_VERSION = 1;

/**
 * @typedef {object} LocalDraft
 * @property {number} schemaVersion
 * @property {string} localId Also the request's idempotency key.
 * @property {'pct_report' | 'officer_update'} kind
 * @property {string | null} affiliateId
 * @property {object} payload The form's raw input, valid or not.
 * @property {string | null} lastSavedAt
 * @property {'editing' | 'queued' | 'sending' | 'failed'} syncState
 * @property {object | null} requestBody Fixed when the draft is queued.
 * @property {number | null} queueSequence
 * @property {string | null} lastError The server's message, while `syncState` is `failed`.
 * @property {{ code: string, fieldErrors?: object, existingId?: string } | null} lastErrorDetails
 * @property {string | null} serverId The server record that the draft edits.
 * @property {number | null} serverVersion
 * @property {string | null} reviewComment The comment of that record, if it was returned.
 * @property {string | null} replacedLocalId The draft whose values this one took over.
 */

/** @returns {LocalDraft} */
export function createLocalDraft({ kind, payload, serverRecord = null, replacedLocalId = null }) {
  return {
    schemaVersion: DRAFT_SCHEMA_VERSION,
    localId: nanoid(),
    kind,
    affiliateId: payload.affiliateId,
    payload,
    lastSavedAt: null,
    syncState: 'editing',
    requestBody: null,
    queueSequence: null,
    lastError: null,
    lastErrorDetails: null,
    serverId: serverRecord?.id ?? null,
    serverVersion: serverRecord?.version ?? null,
    reviewComment: serverRecord?.reviewComment ?? null,
    replacedLocalId,
  };
}

export function isInSyncQueue({ syncState }) {
  return syncState === 'queued' || syncState === 'sending';
}

const storedDraftEntries = {
  schemaVersion: v.literal(DRAFT_SCHEMA_VERSION),
  localId: v.string(),
  lastSavedAt: v.pipe(v.string(), v.isoTimestamp()),
  syncState: v.picklist(['editing', 'queued', 'sending', 'failed']),
};

const storedDraftSchema = v.variant('kind', [
  v.looseObject({
    ...storedDraftEntries,
    kind: v.literal('pct_report'),
    payload: pctReportPayloadSchema,
  }),
  v.looseObject({
    ...storedDraftEntries,
    kind: v.literal('officer_update'),
    payload: officerUpdatePayloadSchema,
  }),
]);

/** Returns the LocalDraft in `text`, or null if `text` does not hold one. */
export function parseLocalDraft(text) {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), storedDraftSchema), text);
  return result.success ? result.output : null;
}
