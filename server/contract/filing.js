import * as v from 'valibot';
import { addMonths, getDateInMonth } from './dates.js';
import { idSchema, monthSchema } from './fields.js';

export const filingStatusQuerySchema = v.object({ month: monthSchema });

export const rosterCountsQuerySchema = v.object({ affiliateId: v.optional(idSchema) });

/** Returns day `dueDay` of the month after `month`, or that month's last day if it is shorter. */
export function getDueDate(month, dueDay) {
  return getDateInMonth(addMonths(month, 1), dueDay);
}

export function isReportOwed({ firstPctMonth }, month) {
  return firstPctMonth !== null && firstPctMonth <= month;
}

/** `reportStatus` is null or undefined if there is no report. A draft counts as missing. */
export function getFilingStatus(reportStatus) {
  return !reportStatus || reportStatus === 'draft' ? 'missing' : reportStatus;
}
