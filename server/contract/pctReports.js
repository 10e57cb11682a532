import * as v from 'valibot';
import { PCT_CATEGORIES } from './enums.js';
import { allowBlankText, monthSchema, noteSchema } from './fields.js';
import { MAX_ADJUSTMENT_CENTS, MAX_MEMBER_COUNT } from './limits.js';
import { rateCentsSchema } from './pctRates.js';
import {
  signatureRequiredCheck,
  submissionInputEntries,
  submissionQuerySchema,
} from './submissions.js';

export const memberCountSchema = v.pipe(
  v.number('member_count_range'),
  v.integer('member_count_range'),
  v.minValue(0, 'member_count_range'),
  v.maxValue(MAX_MEMBER_COUNT, 'member_count_range'),
);

export const adjustmentCentsSchema = v.pipe(
  v.number('amount_invalid'),
  v.integer('amount_invalid'),
  v.minValue(-MAX_ADJUSTMENT_CENTS, 'adjustment_range'),
  v.maxValue(MAX_ADJUSTMENT_CENTS, 'adjustment_range'),
);

const lineSchema = v.object({
  category: v.picklist(PCT_CATEGORIES),
  memberCount: memberCountSchema,
  rateCents: rateCentsSchema,
});

function hasEveryCategory(lines) {
  return PCT_CATEGORIES.every(category => lines.some(line => line.category === category));
}

const completeLinesSchema = v.pipe(
  v.array(lineSchema),
  v.length(PCT_CATEGORIES.length, 'lines_incomplete'),
  v.check(hasEveryCategory, 'lines_incomplete'),
);

// `v.array` validates every item before the length, which would report one issue per excess item.
const linesSchema = v.lazy(input =>
  Array.isArray(input) && input.length > PCT_CATEGORIES.length
    ? v.never('lines_incomplete')
    : completeLinesSchema,
);

const adjustmentNoteRequiredCheck = v.forward(
  v.partialCheck(
    [['adjustmentCents'], ['adjustmentNote']],
    ({ adjustmentCents, adjustmentNote }) => adjustmentCents === 0 || Boolean(adjustmentNote),
    'adjustment_note_required',
  ),
  ['adjustmentNote'],
);

/** Returns the schema of a PCT report request that is made on `currentDate`. */
export function createPctReportInputSchema(currentDate) {
  return v.pipe(
    v.object({
      ...submissionInputEntries,
      month: v.pipe(
        monthSchema,
        v.check(month => month <= currentDate, 'month_in_future'),
      ),
      lines: linesSchema,
      adjustmentCents: adjustmentCentsSchema,
      adjustmentNote: allowBlankText(noteSchema),
    }),
    adjustmentNoteRequiredCheck,
    signatureRequiredCheck,
    v.description(
      '`lines` has one entry per category. `month` is not in the future. A nonzero ' +
        '`adjustmentCents` requires `adjustmentNote`. Status `submitted` requires `signatureSvg`.',
    ),
  );
}

export const pctReportQuerySchema = v.object({
  ...submissionQuerySchema.entries,
  month: v.optional(monthSchema),
});
