// What differs between PCT reports and officer updates.
import { randomUUID } from 'node:crypto';
import { getPreviousMonth } from '../../server/contract/dates.js';
import { ApiError } from '../../server/contract/errors.js';
import {
  assertOutgoingPosition,
  assertPositionOpen,
  createOfficerUpdateInputSchema,
  hasIncomingOfficer,
  hasOutgoingOfficer,
} from '../../server/contract/officerUpdates.js';
import { assertCurrentRates } from '../../server/contract/pctRates.js';
import {
  createPctReportInputSchema,
  pctReportQuerySchema,
} from '../../server/contract/pctReports.js';
import { calculateLineTotalCents, calculateTotalCents } from '../../server/contract/pctTotals.js';
import { isFiled, submissionQuerySchema } from '../../server/contract/submissions.js';
import { filterRecords, findRecord } from './queries.js';

const pctReportKind = {
  path: '/pct-reports',
  querySchema: pctReportQuerySchema,
  sortKey: 'month',
  createInputSchema: createPctReportInputSchema,

  buildFields(store, { id, affiliateId }, content) {
    const [existingReport] = filterRecords(store.submissions, {
      affiliateId,
      month: content.month,
    });
    if (existingReport && existingReport.id !== id) {
      throw new ApiError('duplicate_month', { existingId: existingReport.id });
    }
    assertCurrentRates(store.rates, content);
    const lines = content.lines.map(line => ({
      id: randomUUID(),
      reportId: id,
      ...line,
      lineTotalCents: calculateLineTotalCents(line),
    }));
    return { ...content, lines, totalCents: calculateTotalCents(content) };
  },

  getDetailFields(store, { affiliateId, month }) {
    const [report] = filterRecords(store.submissions, {
      affiliateId,
      month: getPreviousMonth(month),
    });
    return { previousLines: report && isFiled(report) ? report.lines : null };
  },
};

const officerUpdateKind = {
  path: '/officer-updates',
  querySchema: submissionQuerySchema,
  sortKey: 'createdAt',
  createInputSchema: createOfficerUpdateInputSchema,

  buildFields(store, { affiliateId }, content) {
    if (!hasOutgoingOfficer(content.changeType)) {
      return { ...content, positionId: null, position: null };
    }
    const position = findRecord(store.officerPositions, content.positionId);
    assertOutgoingPosition(position, { ...content, affiliateId });
    return { ...content, position };
  },

  applyAcceptance(store, update) {
    const { affiliateId, position, title, personName, effectiveDate } = update;
    if (position) {
      // In this store, only an accepted update sets `endDate`.
      assertPositionOpen({ ...position, endedByUpdate: position.endDate !== null }, effectiveDate);
      position.endDate = effectiveDate;
    }
    if (hasIncomingOfficer(update.changeType)) {
      store.officerPositions.push({
        id: randomUUID(),
        affiliateId,
        title,
        personName,
        phone: update.contactPhone,
        email: update.contactEmail,
        startDate: effectiveDate,
        endDate: null,
      });
    }
  },
};

export const KIND_BY_NAME = { pct_report: pctReportKind, officer_update: officerUpdateKind };
