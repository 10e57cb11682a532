// Valid form values whose free text identifies the form and the edit, on the device and the server.
import { addMonths } from '../../server/contract/dates';
import { buildReportValues, buildUpdateValues, signValues } from '../support/draftFactories';

export const FIRST_MONTH = '2010-01-01';
// The server rejects a date that is over a year old by its own clock.
const EFFECTIVE_DATE = '2199-01-01';

export function buildValues({ formIndex, revision, kind, user: { affiliateId } }) {
  const label = JSON.stringify({ formIndex, revision });
  const month = addMonths(FIRST_MONTH, formIndex);
  return signValues(
    kind,
    kind === 'pct_report'
      ? buildReportValues({ affiliateId, month, adjustmentNote: label })
      : buildUpdateValues({ affiliateId, effectiveDate: EFFECTIVE_DATE, reason: label }),
  );
}

/** Returns the `{ formIndex, revision }` of form values, a request body or a server record. */
export function parseLabel({ adjustmentNote, reason }) {
  return JSON.parse(adjustmentNote ?? reason);
}
