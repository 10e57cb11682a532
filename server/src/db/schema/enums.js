import { pgEnum } from 'drizzle-orm/pg-core';
import {
  AFFILIATE_TYPES,
  CHANGE_TYPES,
  LANGUAGES,
  MEMBER_STATUSES,
  PCT_CATEGORIES,
  ROLES,
  SUBMISSION_STATUSES,
} from '../../../contract/enums.js';

export const affiliateTypeEnum = pgEnum('affiliate_type', AFFILIATE_TYPES);
export const changeTypeEnum = pgEnum('change_type', CHANGE_TYPES);
export const languageEnum = pgEnum('user_language', LANGUAGES);
export const memberStatusEnum = pgEnum('member_status', MEMBER_STATUSES);
export const pctCategoryEnum = pgEnum('pct_category', PCT_CATEGORIES);
export const roleEnum = pgEnum('user_role', ROLES);
export const submissionStatusEnum = pgEnum('submission_status', SUBMISSION_STATUSES);
