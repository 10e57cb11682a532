import { formatReportTotal } from '../../utils/submissionText';

/** Returns a report's total, or the person that an officer update names. */
export function describeSubmission(i18n, { kind, totalCents, personName }) {
  return kind === 'pct_report' ? formatReportTotal(i18n, totalCents) : personName;
}
