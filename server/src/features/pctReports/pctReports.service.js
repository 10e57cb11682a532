import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import { getPreviousMonth } from '../../../contract/dates.js';
import { ApiError } from '../../../contract/errors.js';
import { assertCurrentRates } from '../../../contract/pctRates.js';
import { createPctReportInputSchema } from '../../../contract/pctReports.js';
import { calculateLineTotalCents, calculateTotalCents } from '../../../contract/pctTotals.js';
import { inValues } from '../../db/filters.js';
import { pctLines, pctReports } from '../../db/schema/index.js';
import { acquireTransactionLock } from '../../db/transactions.js';
import { listPctRates } from '../pctRates/pctRates.service.js';

function selectReportId(db, { affiliateId, month }, otherCondition) {
  return db
    .select({ id: pctReports.id })
    .from(pctReports)
    .where(
      and(eq(pctReports.affiliateId, affiliateId), eq(pctReports.month, month), otherCondition),
    );
}

function listLines(db, condition) {
  return db.select().from(pctLines).where(condition).orderBy(pctLines.category);
}

async function assertMonthAvailable(db, { id, affiliateId }, month) {
  // The unique constraint alone would abort the transaction before `existingId` could be read.
  await acquireTransactionLock(db, `pct-report/${affiliateId}/${month}`);
  const [existingReport] = await selectReportId(db, { affiliateId, month });
  if (existingReport && existingReport.id !== id) {
    throw new ApiError('duplicate_month', { existingId: existingReport.id });
  }
}

async function upsertReport(context, sharedColumns, input) {
  const { db } = context;
  const { month, lines, adjustmentCents, adjustmentNote } = input;
  await assertMonthAvailable(db, sharedColumns, month);
  assertCurrentRates(await listPctRates(context), input);

  const totalCents = calculateTotalCents(input);
  const row = { ...sharedColumns, month, adjustmentCents, adjustmentNote, totalCents };
  await db.insert(pctReports).values(row).onConflictDoUpdate({ target: pctReports.id, set: row });
  await db.delete(pctLines).where(eq(pctLines.reportId, row.id));
  await db.insert(pctLines).values(
    lines.map(line => ({
      ...line,
      reportId: row.id,
      lineTotalCents: calculateLineTotalCents(line),
    })),
  );
  return { ...row, lines };
}

async function attachLines({ db }, reports) {
  const reportIds = reports.map(report => report.id);
  const linesByReportId = new Map(reportIds.map(reportId => [reportId, []]));
  for (const line of await listLines(db, inValues(pctLines.reportId, reportIds))) {
    linesByReportId.get(line.reportId).push(line);
  }
  return reports.map(report => ({ ...report, lines: linesByReportId.get(report.id) }));
}

async function loadPreviousLines({ db }, { affiliateId, month }) {
  // A write does not lock the previous report, so one statement reads its status and its lines.
  const previousReportId = selectReportId(
    db,
    { affiliateId, month: getPreviousMonth(month) },
    ne(pctReports.status, 'draft'),
  );
  const lines = await listLines(db, inArray(pctLines.reportId, previousReportId));
  return { previousLines: lines.length > 0 ? lines : null };
}

/** @type {import('../submissions/submissionWrites.service.js').SubmissionKind} */
export const pctReportKind = {
  name: 'pct_report',
  table: pctReports,
  listOrder: [desc(pctReports.month), desc(pctReports.createdAt), desc(pctReports.id)],
  createInputSchema: createPctReportInputSchema,
  upsertRecord: upsertReport,
  attachRelations: attachLines,
  loadDetailFields: loadPreviousLines,
};
