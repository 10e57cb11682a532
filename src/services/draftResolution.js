// Decides how the user can continue with a draft that the server rejected.
import { isEditable } from '../../server/contract/submissions';

// After these, the same localId or server record would be rejected again whatever the values are.
const RECORD_ERROR_CODES = [
  'not_found',
  'invalid_status',
  'version_conflict',
  'idempotency_conflict',
];

/**
 * `existingRecord` is the server's record that the error names, if it could be loaded.
 * - `canChooseVersion`: that record is editable, so the user keeps either version.
 * - `needsNewRecord`: the values can otherwise be sent only as a new record.
 */
export function getDraftResolution(draft, existingRecord) {
  return {
    canChooseVersion:
      existingRecord?.affiliateId === draft.affiliateId && isEditable(existingRecord),
    needsNewRecord: RECORD_ERROR_CODES.includes(draft.lastErrorDetails.code),
  };
}
