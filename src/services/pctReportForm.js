// Converts between the PCT form's raw text and a report.
import * as v from 'valibot';
import { PCT_CATEGORIES } from '../../server/contract/enums';
import { monthSchema } from '../../server/contract/fields';
import { parseDollarsToCents } from '../../server/contract/money';
import { findRate, hasRatesForMonth } from '../../server/contract/pctRates';
import {
  adjustmentCentsSchema,
  createPctReportInputSchema,
  memberCountSchema,
} from '../../server/contract/pctReports';
import {
  calculateLineTotalCents,
  calculateTotalCents,
  countMembers,
} from '../../server/contract/pctTotals';
import { signaturePayloadEntries, UNSIGNED_VALUES } from './signatureValues';

const MEMBER_COUNT_PATTERN = /^(\d*|[1-9]\d{0,2}([,\s]\d{3})+)$/;
// A plus, hyphen, minus or en dash before or after the amount.
const SIGN_PATTERN = /^[\s$]*[+\-\u2212\u2013]|[+\-\u2212\u2013]$/;

export const pctReportPayloadSchema = v.object({
  affiliateId: v.nullable(v.string()),
  month: monthSchema,
  memberCounts: v.object(v.entriesFromList(PCT_CATEGORIES, v.string())),
  adjustmentType: v.picklist(['credit', 'charge']),
  adjustmentAmount: v.string(),
  adjustmentNote: v.string(),
  ...signaturePayloadEntries,
});

export function createPctValues({ affiliateId, month }) {
  return {
    affiliateId,
    month,
    memberCounts: Object.fromEntries(PCT_CATEGORIES.map(category => [category, ''])),
    adjustmentType: 'credit',
    adjustmentAmount: '',
    adjustmentNote: '',
    ...UNSIGNED_VALUES,
  };
}

/** @param {import('./apiTypes').PctReportSummary} report */
export function convertReportToValues(report, { formatMoney }) {
  const { lines, adjustmentCents, adjustmentNote } = report;
  return {
    ...createPctValues(report),
    memberCounts: Object.fromEntries(lines.map(line => [line.category, String(line.memberCount)])),
    adjustmentType: adjustmentCents > 0 ? 'charge' : 'credit',
    adjustmentAmount: adjustmentCents === 0 ? '' : formatMoney(Math.abs(adjustmentCents)),
    adjustmentNote: adjustmentNote ?? '',
  };
}

/** Blank text is 0. Returns null for anything but a whole number. */
function parseMemberCount(text) {
  return MEMBER_COUNT_PATTERN.test(text.trim()) ? Number(text.replace(/\D/g, '')) : null;
}

function parseAdjustmentCents({ adjustmentType, adjustmentAmount }) {
  const cents = adjustmentAmount.trim() === '' ? 0 : parseDollarsToCents(adjustmentAmount);
  return cents && adjustmentType === 'credit' ? -cents : cents;
}

/** Moves a typed or pasted sign out of `text`. Without a sign, `adjustmentType` is null. */
export function splitAdjustmentSign(text) {
  const [signText] = text.match(SIGN_PATTERN) ?? [];
  if (!signText) {
    return { adjustmentType: null, adjustmentAmount: text };
  }
  return {
    adjustmentType: signText.includes('+') ? 'charge' : 'credit',
    adjustmentAmount: text.replace(SIGN_PATTERN, ''),
  };
}

/** Rewrites a valid amount in full, so that the user sees how it was read. */
export function normalizeAdjustmentAmount(text, { formatMoney }) {
  const cents = parseDollarsToCents(text);
  return v.is(adjustmentCentsSchema, cents) ? formatMoney(cents) : text;
}

/** An unreadable count or a missing rate is null. */
export function buildPctLine({ category, memberCountText, month, rates }) {
  return {
    category,
    memberCount: parseMemberCount(memberCountText),
    rateCents: findRate(rates, category, month)?.rateCents ?? null,
  };
}

export function buildPctContent(values, rates) {
  const { affiliateId, month, memberCounts, adjustmentNote } = values;
  return {
    affiliateId,
    month,
    lines: PCT_CATEGORIES.map(category =>
      buildPctLine({ category, memberCountText: memberCounts[category], month, rates }),
    ),
    adjustmentCents: parseAdjustmentCents(values),
    adjustmentNote: adjustmentNote.trim(),
  };
}

/** Returns null if the count is invalid or the rate is missing. */
export function findLineTotalCents(line) {
  return v.is(memberCountSchema, line.memberCount) && line.rateCents !== null
    ? calculateLineTotalCents(line)
    : null;
}

/** Returns null if any figure is invalid, so that a partial sum is never shown as the total. */
export function findPctTotals(content) {
  const isComplete =
    content.lines.every(line => findLineTotalCents(line) !== null) &&
    v.is(adjustmentCentsSchema, content.adjustmentCents);
  return isComplete
    ? { totalCents: calculateTotalCents(content), memberCount: countMembers(content.lines) }
    : null;
}

/** @returns {import('./submissionValidation').FormRules} */
export function createPctFormRules(rates) {
  return {
    buildContent: values => buildPctContent(values, rates),
    createInputSchema: createPctReportInputSchema,
    findReferenceErrors: ({ month }) =>
      hasRatesForMonth(rates, month) ? {} : { month: 'month_without_rates' },
    fieldNameByPath: {
      adjustmentCents: 'adjustmentAmount',
      ...Object.fromEntries(
        PCT_CATEGORIES.map((category, index) => [
          `lines.${index}.memberCount`,
          `memberCounts.${category}`,
        ]),
      ),
    },
  };
}
