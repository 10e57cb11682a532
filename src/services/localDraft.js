// The record that holds one form on the device until the server confirms it.
import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';
import { timestampSchema } from '../../server/contract/fields';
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

// The parts of a request body that the app reads. The server validates the rest.
const officerUpdateBodySchema = v.looseObject({ status: v.string() });
const pctReportBodySchema = v.looseObject({
  status: v.string(),
  lines: v.array(v.looseObject({ memberCount: v.number(), rateCents: v.number() })),
  adjustmentCents: v.number(),
});

const errorDetailsSchema = v.object({
  code: v.string(),
  // These come from a response, and a malformed one is no reason to quarantine the user's values.
  fieldErrors: v.fallback(v.optional(v.record(v.string(), v.string())), undefined),
  existingId: v.fallback(v.optional(v.string()), undefined),
});

function createStoredDraftSchema(kind, payloadSchema, requestBodySchema) {
  const editingEntries = {
    schemaVersion: v.literal(DRAFT_SCHEMA_VERSION),
    localId: v.string(),
    kind: v.literal(kind),
    affiliateId: v.nullable(v.string()),
    payload: payloadSchema,
    lastSavedAt: timestampSchema,
    syncState: v.literal('editing'),
    requestBody: v.null(),
    queueSequence: v.null(),
    lastError: v.nullable(v.string()),
    lastErrorDetails: v.null(),
    serverId: v.nullable(v.string()),
    serverVersion: v.nullable(v.number()),
    reviewComment: v.nullable(v.string()),
    replacedLocalId: v.nullable(v.string()),
  };
  const queuedEntries = {
    ...editingEntries,
    syncState: v.literal('queued'),
    requestBody: requestBodySchema,
    queueSequence: v.number(),
  };
  const failedEntries = {
    ...queuedEntries,
    syncState: v.literal('failed'),
    lastErrorDetails: errorDetailsSchema,
  };
  return v.variant('syncState', [
    v.object(editingEntries),
    v.object(queuedEntries),
    v.object(failedEntries),
  ]);
}

const storedDraftSchema = v.variant('kind', [
  createStoredDraftSchema('pct_report', pctReportPayloadSchema, pctReportBodySchema),
  createStoredDraftSchema('officer_update', officerUpdatePayloadSchema, officerUpdateBodySchema),
]);

/** Returns the LocalDraft in `text`, or null if `text` does not hold one. */
export function parseLocalDraft(text) {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), storedDraftSchema), text);
  return result.success ? result.output : null;
}
