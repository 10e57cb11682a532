import * as v from 'valibot';
import { AFFILIATE_TYPES } from '../../../contract/enums.js';
import { dateSchema, idSchema, monthSchema, timestampSchema } from '../../../contract/fields.js';
import { createNamedSchema, nullableTextSchema } from '../../http/responseSchemas.js';

export const affiliateSummarySchema = createNamedSchema('AffiliateSummary', {
  id: idSchema,
  number: v.string(),
  name: v.string(),
  type: v.picklist(AFFILIATE_TYPES),
});

export const officerPositionSchema = createNamedSchema('OfficerPosition', {
  id: idSchema,
  affiliateId: idSchema,
  title: v.string(),
  personName: v.string(),
  phone: nullableTextSchema,
  email: nullableTextSchema,
  startDate: dateSchema,
  endDate: v.nullable(dateSchema),
});

export const affiliateSchema = createNamedSchema('Affiliate', {
  ...affiliateSummarySchema.entries,
  parentCouncilId: v.nullable(idSchema),
  address: v.string(),
  phone: nullableTextSchema,
  email: nullableTextSchema,
  firstPctMonth: v.nullable(monthSchema),
  updatedAt: timestampSchema,
  officers: v.array(officerPositionSchema),
});

export const affiliateListSchema = createNamedSchema('AffiliateList', {
  items: v.array(affiliateSchema),
});
