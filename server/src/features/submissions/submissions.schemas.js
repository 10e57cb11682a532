import * as v from 'valibot';
import { SUBMISSION_STATUSES } from '../../../contract/enums.js';
import { idSchema, timestampSchema } from '../../../contract/fields.js';
import {
  createNamedSchema,
  integerSchema,
  nullableTextSchema,
} from '../../http/responseSchemas.js';
import { affiliateSummarySchema } from '../affiliates/affiliates.schemas.js';

export const idempotencyHeadersSchema = v.object({
  'idempotency-key': v.pipe(
    v.string(),
    v.regex(/^[!-~]{1,200}$/),
    v.description('The same key and body return the stored record with status 200.'),
  ),
});

const auditEventSchema = createNamedSchema('AuditEvent', {
  id: integerSchema,
  action: v.picklist(['drafted', 'submitted', 'returned', 'accepted']),
  actorName: v.string(),
  comment: nullableTextSchema,
  createdAt: timestampSchema,
});

export const submissionSummaryEntries = {
  id: idSchema,
  affiliateId: idSchema,
  affiliate: affiliateSummarySchema,
  authorId: idSchema,
  authorName: v.string(),
  status: v.picklist(SUBMISSION_STATUSES),
  version: integerSchema,
  reviewComment: nullableTextSchema,
  signerId: v.nullable(idSchema),
  signerName: nullableTextSchema,
  signerEmail: nullableTextSchema,
  signedAt: v.nullable(timestampSchema),
  submittedAt: v.nullable(timestampSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

export const submissionDetailEntries = {
  signatureSvg: nullableTextSchema,
  auditEvents: v.array(auditEventSchema),
};
