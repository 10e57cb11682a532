import { eq, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { ApiError } from '../../../contract/errors.js';
import { assertTransition, canAccept, canReturn } from '../../../contract/submissions.js';
import { fetchPage } from '../../db/paging.js';
import { runInSnapshot, runInTransaction } from '../../db/transactions.js';
import { recordAuditEvent } from '../audit/audit.service.js';
import { officerUpdateKind } from '../officerUpdates/officerUpdates.service.js';
import { pctReportKind } from '../pctReports/pctReports.service.js';
import { notifyDecision } from '../submissions/notifications.service.js';
import {
  findSubmissions,
  getSubmissionInTransaction,
  lockSubmission,
} from '../submissions/submissionReads.service.js';

const KINDS = [pctReportKind, officerUpdateKind];

function selectQueueEntries(db, kinds) {
  const queries = kinds.map(({ table }) =>
    db
      .select({ id: table.id, submittedAt: table.submittedAt })
      .from(table)
      .where(eq(table.status, 'submitted')),
  );
  const query = queries.length === 1 ? queries[0] : unionAll(...queries);
  return query.orderBy(sql`submitted_at, id`);
}

async function countSubmittedByKind(db) {
  const countByKind = {};
  for (const { name, table } of KINDS) {
    countByKind[name] = await db.$count(table, eq(table.status, 'submitted'));
  }
  return countByKind;
}

async function findSubmissionsInOrder(context, kinds, ids) {
  const summaries = [];
  for (const kind of kinds) {
    summaries.push(...(await findSubmissions(context, kind, ids)));
  }
  return summaries.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

/** Returns one page of submitted records, oldest first. */
export function listReviewQueue(context, { kind: kindName, page }) {
  const kinds = KINDS.filter(kind => !kindName || kind.name === kindName);
  return runInSnapshot(context, async snapshot => {
    const entryPage = await fetchPage(selectQueueEntries(snapshot.db, kinds), page);
    const ids = entryPage.items.map(entry => entry.id);
    return {
      ...entryPage,
      items: await findSubmissionsInOrder(snapshot, kinds, ids),
      countByKind: await countSubmittedByKind(snapshot.db),
    };
  });
}

async function lockSubmissionOfAnyKind(context, id) {
  for (const kind of KINDS) {
    const row = await lockSubmission(context, kind, id);
    if (row) {
      return { kind, row };
    }
  }
  throw new ApiError('not_found');
}

async function recordDecision(context, kind, { id, version }, { status, comment = null }) {
  await context.db
    .update(kind.table)
    .set({ status, reviewComment: comment, version: version + 1, updatedAt: new Date() })
    .where(eq(kind.table.id, id));
  await recordAuditEvent(context, { entityType: kind.name, entityId: id, action: status, comment });
  const submission = await getSubmissionInTransaction(context, kind, id);
  await notifyDecision(context, submission);
  return submission;
}

export function acceptSubmission(context, id, { version }) {
  return runInTransaction(context, async transaction => {
    const { kind, row } = await lockSubmissionOfAnyKind(transaction, id);
    assertTransition(row, canAccept, version);
    await kind.applyAcceptance?.(transaction, row);
    return recordDecision(transaction, kind, row, { status: 'accepted' });
  });
}

export function returnSubmission(context, id, { version, comment }) {
  return runInTransaction(context, async transaction => {
    const { kind, row } = await lockSubmissionOfAnyKind(transaction, id);
    assertTransition(row, canReturn, version);
    return recordDecision(transaction, kind, row, { status: 'returned', comment });
  });
}
