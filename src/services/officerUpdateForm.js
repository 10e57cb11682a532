// Converts between the officer update form's raw values and an update.
import * as v from 'valibot';
import { CHANGE_TYPES } from '../../server/contract/enums';
import { dateSchema } from '../../server/contract/fields';
import { signaturePayloadEntries } from './signatureValues';

export const officerUpdatePayloadSchema = v.object({
  affiliateId: v.nullable(v.string()),
  changeType: v.picklist(CHANGE_TYPES),
  title: v.string(),
  positionId: v.nullable(v.string()),
  personName: v.string(),
  effectiveDate: dateSchema,
  contactPhone: v.string(),
  contactEmail: v.string(),
  reason: v.string(),
  ...signaturePayloadEntries,
});
