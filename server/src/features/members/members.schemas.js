import * as v from 'valibot';
import { MEMBER_STATUSES, PCT_CATEGORIES } from '../../../contract/enums.js';
import { dateSchema, idSchema, monthSchema } from '../../../contract/fields.js';
import {
  createNamedSchema,
  createPageSchema,
  integerSchema,
  nullableTextSchema,
} from '../../http/responseSchemas.js';
import { affiliateSummarySchema } from '../affiliates/affiliates.schemas.js';

const memberSummarySchema = createNamedSchema('MemberSummary', {
  id: idSchema,
  memberNumber: v.string(),
  firstName: v.string(),
  lastName: v.string(),
  status: v.picklist(MEMBER_STATUSES),
  paidThrough: dateSchema,
  affiliateId: idSchema,
});

const duesPaymentSchema = createNamedSchema('DuesPayment', {
  id: idSchema,
  memberId: idSchema,
  month: monthSchema,
  amountCents: integerSchema,
});

export const memberPageSchema = createPageSchema('MemberPage', memberSummarySchema);

export const memberSchema = createNamedSchema('Member', {
  ...memberSummarySchema.entries,
  classification: v.string(),
  pctCategory: v.picklist(PCT_CATEGORIES),
  initiationDate: dateSchema,
  phone: nullableTextSchema,
  email: nullableTextSchema,
  affiliate: affiliateSummarySchema,
  duesPayments: v.array(duesPaymentSchema),
});
