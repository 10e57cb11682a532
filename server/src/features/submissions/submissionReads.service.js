// Reads that are the same for every kind of submission. See SubmissionKind for `kind`.
// A row and its relations are separate queries, so each read needs a snapshot or the row's lock.
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { assertRecordVisible, resolveAffiliateScope } from '../../../contract/permissions.js';
import { eqIfPresent, inValues } from '../../db/filters.js';
import { fetchTablePage } from '../../db/paging.js';
import { affiliates, users } from '../../db/schema/index.js';
import { runInSnapshot } from '../../db/transactions.js';
import { affiliateSummaryColumns } from '../affiliates/affiliates.service.js';
import { listAuditEvents } from '../audit/audit.service.js';

/** PostgreSQL formats a page's timestamps much faster than Node parses and serializes Dates. */
function selectIsoTimestamp(column) {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function selectSubmissions(db, { name, table }, otherColumns) {
  const { signatureSvg, ...summaryColumns } = getTableColumns(table);
  return db
    .select({
      kind: sql`${name}::text`,
      ...summaryColumns,
      signedAt: selectIsoTimestamp(table.signedAt),
      submittedAt: selectIsoTimestamp(table.submittedAt),
      createdAt: selectIsoTimestamp(table.createdAt),
      updatedAt: selectIsoTimestamp(table.updatedAt),
      affiliate: affiliateSummaryColumns,
      // For a join, PostgreSQL would hash every user instead of looking up one page of authors.
      authorName: sql`(select ${users.fullName} from ${users} where ${users.id} = ${table.authorId})`,
      ...otherColumns,
    })
    .from(table)
    .innerJoin(affiliates, eq(affiliates.id, table.affiliateId));
}

/** Returns the summaries of `ids`, unordered. The caller provides the scope and the snapshot. */
export async function findSubmissions(context, kind, ids) {
  const rows = await selectSubmissions(context.db, kind).where(inValues(kind.table.id, ids));
  return kind.attachRelations(context, rows);
}

/** Each of `filters` names a column of the kind's table and the value that it must have. */
export function listSubmissions(context, kind, { page, affiliateId, ...filters }) {
  const { table, listOrder } = kind;
  const condition = and(
    eqIfPresent(table.affiliateId, resolveAffiliateScope(context.actor, affiliateId)),
    ...Object.entries(filters).map(([column, value]) => eqIfPresent(table[column], value)),
  );
  return runInSnapshot(context, async snapshot => {
    const { db } = snapshot;
    const pageOptions = { table, condition, order: listOrder, page };
    const result = await fetchTablePage(db, selectSubmissions(db, kind), pageOptions);
    return { ...result, items: await kind.attachRelations(snapshot, result.items) };
  });
}

/** Like `getSubmission`, in a snapshot or in a transaction that holds the row's lock. */
export async function getSubmissionInTransaction(context, kind, id) {
  const { table } = kind;
  const [row] = await selectSubmissions(context.db, kind, {
    signatureSvg: table.signatureSvg,
  }).where(eq(table.id, id));
  assertRecordVisible(context.actor, row);
  const [submission] = await kind.attachRelations(context, [row]);
  return {
    ...submission,
    ...(await kind.loadDetailFields?.(context, submission)),
    auditEvents: await listAuditEvents(context, id),
  };
}

/** Returns one submission with its signature and history, or throws `not_found`. */
export function getSubmission(context, kind, id) {
  return runInSnapshot(context, snapshot => getSubmissionInTransaction(snapshot, kind, id));
}

/** Returns the row of `id`, or undefined, and locks it until the transaction ends. */
export async function lockSubmission({ db }, { name, table }, id) {
  const [row] = await db.select().from(table).where(eq(table.id, id)).for('update');
  return row && { ...row, kind: name };
}
