// Writes that are the same for every kind of submission.
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { createFieldError } from '../../../contract/errors.js';
import {
  assertPermission,
  assertRecordVisible,
  resolveAffiliateId,
} from '../../../contract/permissions.js';
import { assertTransition, isEditable } from '../../../contract/submissions.js';
import { parseInput } from '../../../contract/validation.js';
import { runInTransaction } from '../../db/transactions.js';
import { assertAffiliateExists } from '../affiliates/affiliates.service.js';
import { recordAuditEvent } from '../audit/audit.service.js';
import { runIdempotentWrite } from './idempotency.service.js';
import { notifyDraftReady } from './notifications.service.js';
import { getSubmissionInTransaction, lockSubmission } from './submissionReads.service.js';

/**
 * @typedef {object} SubmissionKind What differs between PCT reports and officer updates.
 * @property {'pct_report' | 'officer_update'} name
 * @property {import('drizzle-orm/pg-core').PgTable} table
 * @property {import('drizzle-orm').SQL[]} listOrder
 * @property {(currentDate: string) => object} createInputSchema
 * @property {(context, sharedColumns, input) => Promise<object>} upsertRecord Checks the kind's own
 *   rules, writes the row whose id is `sharedColumns.id`, and resolves to the stored values.
 * @property {(context, rows) => Promise<object[]>} attachRelations
 * @property {(context, submission) => Promise<object>} [loadDetailFields]
 * @property {(context, row) => Promise<void>} [applyAcceptance]
 */

/** A draft has no signature. Submitting records the signer and clears the review comment. */
function buildStatusColumns(actor, { status, signatureSvg, signedAt }) {
  const now = new Date();
  if (status === 'draft') {
    return {
      status,
      updatedAt: now,
      signatureSvg: null,
      signerId: null,
      signerName: null,
      signerEmail: null,
      signedAt: null,
      submittedAt: null,
    };
  }
  return {
    status,
    updatedAt: now,
    signatureSvg,
    signerId: actor.id,
    signerName: actor.fullName,
    signerEmail: actor.email,
    signedAt: signedAt ? new Date(signedAt) : now,
    submittedAt: now,
    reviewComment: null,
  };
}

async function prepareInsert(context, input) {
  const affiliateId = resolveAffiliateId(context.actor, input.affiliateId);
  await assertAffiliateExists(context, affiliateId);
  return { id: randomUUID(), affiliateId, authorId: context.actor.id, version: 1 };
}

function prepareUpdate(context, row, input) {
  assertRecordVisible(context.actor, row);
  const affiliateId = resolveAffiliateId(context.actor, input.affiliateId ?? row.affiliateId);
  if (affiliateId !== row.affiliateId) {
    throw createFieldError('affiliateId', 'invalid');
  }
  if (input.version === undefined) {
    throw createFieldError('version', 'required');
  }
  assertTransition(row, isEditable, input.version);
  return { id: row.id, affiliateId, authorId: row.authorId, version: row.version + 1 };
}

async function writeSubmission(context, kind, { id, body }) {
  const { actor, currentDate } = context;
  if (body?.status === 'submitted') {
    assertPermission(actor, 'submissions.submit');
  }
  const input = parseInput(kind.createInputSchema(currentDate), body);
  const previousRow = id && (await lockSubmission(context, kind, id));
  const identityColumns = id
    ? prepareUpdate(context, previousRow, input)
    : await prepareInsert(context, input);
  const sharedColumns = { ...identityColumns, ...buildStatusColumns(actor, input) };
  const record = await kind.upsertRecord(context, sharedColumns, input);
  await recordAuditEvent(context, {
    entityType: kind.name,
    entityId: record.id,
    action: input.status === 'draft' ? 'drafted' : 'submitted',
    details: record,
  });
  if (record.status === 'draft' && previousRow?.status !== 'draft') {
    await notifyDraftReady(context, await getSubmissionInTransaction(context, kind, record.id));
  }
  return record.id;
}

/**
 * Creates a submission, or updates it if `id` is given. `body` is validated only after the replay
 * check, so that a retry succeeds even if the date, the rates or the user's role have changed.
 */
export function saveSubmission(context, kind, { id, body, idempotencyKey }) {
  return runInTransaction(context, async transaction => {
    const { recordId, isReplay } = await runIdempotentWrite(
      transaction,
      { key: idempotencyKey, request: { kind: kind.name, id, body } },
      () => writeSubmission(transaction, kind, { id, body }),
    );
    if (isReplay) {
      await lockSubmission(transaction, kind, recordId);
    }
    return { submission: await getSubmissionInTransaction(transaction, kind, recordId), isReplay };
  });
}

export function deleteSubmission(context, kind, id) {
  return runInTransaction(context, async transaction => {
    const row = await lockSubmission(transaction, kind, id);
    assertRecordVisible(context.actor, row);
    assertTransition(row, isEditable);
    await transaction.db.delete(kind.table).where(eq(kind.table.id, id));
    await recordAuditEvent(transaction, { entityType: kind.name, entityId: id, action: 'deleted' });
  });
}
