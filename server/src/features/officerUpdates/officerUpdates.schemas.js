import * as v from 'valibot';
import { CHANGE_TYPES } from '../../../contract/enums.js';
import { dateSchema, idSchema } from '../../../contract/fields.js';
import { createNamedSchema, nullableTextSchema } from '../../http/responseSchemas.js';
import { officerPositionSchema } from '../affiliates/affiliates.schemas.js';
import {
  submissionDetailEntries,
  submissionSummaryEntries,
} from '../submissions/submissions.schemas.js';

export const officerUpdateSummarySchema = createNamedSchema('OfficerUpdateSummary', {
  kind: v.literal('officer_update'),
  ...submissionSummaryEntries,
  changeType: v.picklist(CHANGE_TYPES),
  title: v.string(),
  positionId: v.nullable(idSchema),
  position: v.pipe(v.nullable(officerPositionSchema), v.description('The outgoing officer.')),
  personName: v.string(),
  effectiveDate: dateSchema,
  contactPhone: nullableTextSchema,
  contactEmail: nullableTextSchema,
  reason: v.string(),
});

export const officerUpdateSchema = createNamedSchema('OfficerUpdate', {
  ...officerUpdateSummarySchema.entries,
  ...submissionDetailEntries,
});
