import { and, desc, eq, inArray, isNotNull, lte, min, ne, or, sql, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { countDaysBetween } from '../../../contract/dates.js';
import { FILING_STATUSES } from '../../../contract/enums.js';
import { getDueDate, getFilingStatus, isReportOwed } from '../../../contract/filing.js';
import { FILED_STATUSES, isFiled } from '../../../contract/submissions.js';
import { getDateInTimeZone } from '../../context.js';
import { affiliates, auditEvents, pctLines, pctReports } from '../../db/schema/index.js';
import { affiliateSummaryColumns } from '../affiliates/affiliates.service.js';

const numberCollator = new Intl.Collator('en', { numeric: true });

/** Returns the condition that joins an affiliate to its report for `month`, unless it is a draft. */
export function buildSignedReportCondition(month) {
  return and(
    eq(pctReports.affiliateId, affiliates.id),
    eq(pctReports.month, month),
    ne(pctReports.status, 'draft'),
  );
}

// Each of the three correlated subqueries is one index lookup, however long the history is.

function selectMemberCount(db) {
  return db
    .select({ memberCount: sum(pctLines.memberCount) })
    .from(pctLines)
    .where(eq(pctLines.reportId, pctReports.id));
}

function selectFirstSubmittedAt(db, month) {
  return db
    .select({ createdAt: min(auditEvents.createdAt) })
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.entityId, pctReports.id),
        eq(auditEvents.action, 'submitted'),
        // A returned report can be resubmitted for another month.
        eq(sql`${auditEvents.details} ->> 'month'`, month),
      ),
    );
}

function selectLastFiledMonth(db) {
  const filedReports = alias(pctReports, 'filed_reports');
  return db
    .select({ month: filedReports.month })
    .from(filedReports)
    .where(
      and(
        eq(filedReports.affiliateId, affiliates.id),
        inArray(filedReports.status, FILED_STATUSES),
      ),
    )
    .orderBy(desc(filedReports.month))
    .limit(1);
}

function listFilingRows(db, month) {
  return db
    .select({
      affiliate: affiliateSummaryColumns,
      firstPctMonth: affiliates.firstPctMonth,
      reportId: pctReports.id,
      reportStatus: pctReports.status,
      totalCents: pctReports.totalCents,
      submittedAt: pctReports.submittedAt,
      memberCount: sql`${selectMemberCount(db)}`.mapWith(Number),
      firstSubmittedAt: sql`${selectFirstSubmittedAt(db, month)}`.mapWith(auditEvents.createdAt),
      lastFiledMonth: sql`${selectLastFiledMonth(db)}`.mapWith(pctReports.month),
    })
    .from(affiliates)
    .leftJoin(pctReports, buildSignedReportCondition(month))
    .where(or(lte(affiliates.firstPctMonth, month), isNotNull(pctReports.id)))
    .orderBy(affiliates.type, affiliates.number);
}

function countDaysLate({ config, currentDate }, dueDate, submittedAt) {
  const endDate = submittedAt ? getDateInTimeZone(submittedAt, config.timeZone) : currentDate;
  return Math.max(0, countDaysBetween(dueDate, endDate));
}

function countItemsByStatus(items) {
  return Object.fromEntries(
    FILING_STATUSES.map(status => [status, items.filter(item => item.status === status).length]),
  );
}

export async function getMonthFilingStatus(context, month) {
  const dueDate = getDueDate(month, context.config.pctDueDay);
  const rows = await listFilingRows(context.db, month);
  const items = rows
    .map(({ firstPctMonth, reportStatus, firstSubmittedAt, ...row }) => ({
      ...row,
      affiliateId: row.affiliate.id,
      status: getFilingStatus(reportStatus),
      daysLate: isReportOwed({ firstPctMonth }, month)
        ? countDaysLate(context, dueDate, firstSubmittedAt ?? row.submittedAt)
        : null,
    }))
    .sort((a, b) => numberCollator.compare(a.affiliate.number, b.affiliate.number));
  return {
    month,
    dueDate,
    totalCents: items.filter(isFiled).reduce((total, item) => total + item.totalCents, 0),
    countByStatus: countItemsByStatus(items),
    items,
  };
}
