import { faker } from '@faker-js/faker/locale/en';
import { addDays, addMonths, getPreviousMonth } from '../../contract/dates.js';
import { PCT_CATEGORIES } from '../../contract/enums.js';
import { findRate } from '../../contract/pctRates.js';
import { calculateLineTotalCents, calculateTotalCents } from '../../contract/pctTotals.js';
import { ACTIONS_BY_STATUS, generateSubmission } from './submissions.js';
import { MIN_AGE_DAYS } from './timestamps.js';

export const REPORT_MONTH_COUNT = 12;

// From the previous month backward. Every other report is accepted.
const RECENT_STATUSES_BY_LOCAL = {
  9: ['draft'],
  10: ['returned'],
  17: ['submitted'],
  52: ['missing'],
  88: ['missing', 'missing'],
  131: ['submitted'],
  147: ['missing'],
  214: ['missing', 'submitted', 'returned'],
  305: ['submitted'],
  327: ['missing', 'missing', 'missing', 'missing'],
  383: ['missing'],
  412: ['missing', 'missing', 'missing'],
  502: ['missing', 'returned'],
  560: ['missing', 'missing'],
  593: ['missing', 'missing'],
  1058: ['submitted'],
  1414: ['missing', 'returned'],
};

// Construction employment from January to December, as a percentage of its summer peak.
const SEASONAL_PERCENTAGES = [88, 88, 90, 93, 96, 98, 99, 100, 98, 96, 93, 90];

const NO_ADJUSTMENT = { adjustmentCents: 0, adjustmentNote: null };
const ADJUSTMENTS = [
  { adjustmentCents: -2000, adjustmentNote: 'One member billed twice last month' },
  { adjustmentCents: -7000, adjustmentNote: 'Two members transferred out before last month' },
  { adjustmentCents: 10_500, adjustmentNote: 'Back per-capita for three reinstated members' },
];

const RETURN_COMMENTS = [
  'The apprentice count doesn’t match the training fund’s list. Please check it.',
  'Please recount the retirees. Two of them also appear as full members.',
  'Members who transferred in this month are missing from the full count.',
];

function getSeasonalPercentage(date) {
  return SEASONAL_PERCENTAGES[Number(date.slice(5, 7)) - 1];
}

/** Scales today's roster to the season of `month`. */
function generateLines(local, month, { rates, currentDate }) {
  const seasonalFactor = getSeasonalPercentage(month) / getSeasonalPercentage(currentDate);
  return PCT_CATEGORIES.map(category => {
    const rosterCount = local.members.filter(
      ({ status, pctCategory }) =>
        pctCategory === category && ['active', 'retired'].includes(status),
    ).length;
    const expectedCount = category === 'retiree' ? rosterCount : rosterCount * seasonalFactor;
    return {
      category,
      memberCount: Math.round(expectedCount * faker.number.float({ min: 0.99, max: 1.01 })),
      rateCents: findRate(rates, category, month).rateCents,
    };
  });
}

function generateActions(local, status) {
  if (status === 'draft') {
    return ACTIONS_BY_STATUS.draft;
  }
  return [
    ...(local.actorByRole.staff && faker.datatype.boolean(0.4) ? ACTIONS_BY_STATUS.draft : []),
    ...(status !== 'returned' && faker.datatype.boolean(0.1) ? ACTIONS_BY_STATUS.returned : []),
    ...ACTIONS_BY_STATUS[status],
  ];
}

function generateLastActionDate(month, currentDate) {
  const dayCount = faker.number.int(3);
  return month === getPreviousMonth(currentDate)
    ? addDays(currentDate, -MIN_AGE_DAYS - dayCount)
    : addDays(addMonths(month, 1), 14 + dayCount);
}

function generatePctReport(local, { month, status }, options) {
  const report = generateSubmission({
    kind: 'pct_report',
    local,
    content: {
      month,
      lines: generateLines(local, month, options),
      ...(faker.datatype.boolean(0.15) ? faker.helpers.arrayElement(ADJUSTMENTS) : NO_ADJUSTMENT),
    },
    actions: generateActions(local, status),
    lastActionDate: generateLastActionDate(month, options.currentDate),
    returnComment: faker.helpers.arrayElement(RETURN_COMMENTS),
  });
  const lines = report.lines.map(line => ({
    ...line,
    id: faker.string.uuid(),
    reportId: report.id,
    lineTotalCents: calculateLineTotalCents(line),
  }));
  return { ...report, lines, totalCents: calculateTotalCents(report) };
}

/** Returns the reports of `local`, newest first, each with its `lines` and `auditEvents`. */
export function generatePctReports(local, { rates, currentDate }) {
  return Array.from({ length: REPORT_MONTH_COUNT }, (_, index) => ({
    month: addMonths(currentDate, -1 - index),
    status: RECENT_STATUSES_BY_LOCAL[local.number]?.[index] ?? 'accepted',
  }))
    .filter(filing => filing.status !== 'missing')
    .map(filing => generatePctReport(local, filing, { rates, currentDate }));
}
