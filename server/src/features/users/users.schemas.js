import * as v from 'valibot';
import { LANGUAGES, ROLES, USER_STATUSES } from '../../../contract/enums.js';
import { idSchema, timestampSchema } from '../../../contract/fields.js';
import { createNamedSchema, createPageSchema } from '../../http/responseSchemas.js';
import { affiliateSummarySchema } from '../affiliates/affiliates.schemas.js';

export const profileSchema = createNamedSchema('Profile', {
  id: idSchema,
  authUid: v.string(),
  email: v.string(),
  fullName: v.string(),
  role: v.picklist(ROLES),
  affiliateId: v.nullable(idSchema),
  affiliate: v.nullable(affiliateSummarySchema),
  active: v.boolean(),
  status: v.picklist(USER_STATUSES),
  language: v.picklist(LANGUAGES),
  createdAt: timestampSchema,
});

export const profilePageSchema = createPageSchema('ProfilePage', profileSchema);
