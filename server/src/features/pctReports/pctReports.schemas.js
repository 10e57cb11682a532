import * as v from 'valibot';
import { PCT_CATEGORIES } from '../../../contract/enums.js';
import { idSchema, monthSchema } from '../../../contract/fields.js';
import {
  createNamedSchema,
  integerSchema,
  nullableTextSchema,
} from '../../http/responseSchemas.js';
import {
  submissionDetailEntries,
  submissionSummaryEntries,
} from '../submissions/submissions.schemas.js';

const pctLineSchema = createNamedSchema('PctLine', {
  id: idSchema,
  reportId: idSchema,
  category: v.picklist(PCT_CATEGORIES),
  memberCount: integerSchema,
  rateCents: integerSchema,
  lineTotalCents: integerSchema,
});

export const pctReportSummarySchema = createNamedSchema('PctReportSummary', {
  kind: v.literal('pct_report'),
  ...submissionSummaryEntries,
  month: monthSchema,
  lines: v.array(pctLineSchema),
  adjustmentCents: integerSchema,
  adjustmentNote: nullableTextSchema,
  totalCents: integerSchema,
});

export const pctReportSchema = createNamedSchema('PctReport', {
  ...pctReportSummarySchema.entries,
  ...submissionDetailEntries,
  previousLines: v.pipe(
    v.nullable(v.array(pctLineSchema)),
    v.description('The lines of the previous month’s report, unless it is a draft.'),
  ),
});
