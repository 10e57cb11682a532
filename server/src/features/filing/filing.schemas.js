import * as v from 'valibot';
import { FILING_STATUSES, PCT_CATEGORIES } from '../../../contract/enums.js';
import { dateSchema, idSchema, monthSchema, timestampSchema } from '../../../contract/fields.js';
import { createNamedSchema, integerSchema } from '../../http/responseSchemas.js';
import { affiliateSummarySchema } from '../affiliates/affiliates.schemas.js';

const rosterCountSchema = createNamedSchema('RosterCount', {
  category: v.picklist(PCT_CATEGORIES),
  memberCount: integerSchema,
});

export const rosterCountListSchema = createNamedSchema('RosterCountList', {
  items: v.array(rosterCountSchema),
});

const filingStatusItemSchema = createNamedSchema('FilingStatusItem', {
  affiliateId: idSchema,
  affiliate: affiliateSummarySchema,
  status: v.pipe(
    v.picklist(FILING_STATUSES),
    v.description(
      'A draft counts as `missing`. `reportId`, `totalCents`, `memberCount` and `submittedAt` ' +
        'are null exactly when the status is `missing`.',
    ),
  ),
  reportId: v.nullable(idSchema),
  totalCents: v.nullable(integerSchema),
  memberCount: v.nullable(integerSchema),
  submittedAt: v.pipe(
    v.nullable(timestampSchema),
    v.description('When the server received the report’s latest submission.'),
  ),
  daysLate: v.pipe(
    v.nullable(integerSchema),
    v.description(
      'Calendar days in TIME_ZONE from `dueDate` to today for a missing report, and otherwise to ' +
        'the report’s first submission for this month, so a correction after a return is not ' +
        'late. 0 if on time or not yet due. Null if the affiliate does not owe the month.',
    ),
  ),
  lastFiledMonth: v.pipe(
    v.nullable(monthSchema),
    v.description(
      'The affiliate’s latest month with a submitted or accepted report, which may be after ' +
        '`month`. Null if it has none.',
    ),
  ),
});

export const filingStatusSchema = createNamedSchema('FilingStatus', {
  month: monthSchema,
  dueDate: dateSchema,
  totalCents: v.pipe(
    integerSchema,
    v.description('The sum of the submitted and accepted reports.'),
  ),
  countByStatus: v.strictObject(v.entriesFromList(FILING_STATUSES, integerSchema)),
  items: v.pipe(
    v.array(filingStatusItemSchema),
    v.description(
      'Each affiliate that owes the month or sent a report for it, in natural number order.',
    ),
  ),
});
