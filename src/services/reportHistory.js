// Derives what Home, the form and the chart need from one affiliate's reports.
import { addMonths, getPreviousMonth } from '../../server/contract/dates';
import { getFilingStatus, isReportOwed } from '../../server/contract/filing';
import { countMembers } from '../../server/contract/pctTotals';
import { isInSyncQueue } from './localDraft';

const MONTHS_PER_YEAR = 12;

function listYearEndingIn(lastMonth) {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addMonths(lastMonth, index + 1 - MONTHS_PER_YEAR),
  );
}

function isSigned(report) {
  return report.status !== 'draft';
}

export function isDraftForMonth(draft, affiliateId, month) {
  return (
    draft.kind === 'pct_report' &&
    draft.affiliateId === affiliateId &&
    draft.payload.month === month
  );
}

export function findSignedReport(reports, month) {
  return reports.find(report => report.month === month && isSigned(report));
}

export function findLatestSignedReport(reports) {
  return reports.filter(isSigned).sort((a, b) => b.month.localeCompare(a.month))[0];
}

/** Returns the 12 months up to the latest signed report. A month without one has a null count. */
export function buildMemberTrend(reports) {
  const latestReport = findLatestSignedReport(reports);
  if (!latestReport) {
    return [];
  }
  return listYearEndingIn(latestReport.month).map(month => {
    const report = findSignedReport(reports, month);
    return { month, memberCount: report ? countMembers(report.lines) : null };
  });
}

/**
 * Returns the owed months of the past year that still need work, oldest first. Each has the
 * server's draft (`report`) and this device's `draft`, if they exist. A queued month needs none.
 */
export function listUnfiledMonths({ affiliate, reports, drafts, currentDate }) {
  return listYearEndingIn(getPreviousMonth(currentDate)).flatMap(month => {
    const report = reports.find(item => item.month === month);
    const monthDrafts = drafts.filter(draft => isDraftForMonth(draft, affiliate.id, month));
    const isUnfiled =
      isReportOwed(affiliate, month) &&
      getFilingStatus(report?.status) === 'missing' &&
      !monthDrafts.some(isInSyncQueue);
    return isUnfiled ? [{ month, report, draft: monthDrafts[0] }] : [];
  });
}
