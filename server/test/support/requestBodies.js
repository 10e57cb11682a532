// Valid request bodies, so that a test states only the values that matter to it.
import { PCT_CATEGORIES } from '../../contract/enums.js';

export const SIGNATURE_SVG = 'M60 150Q90 60 120 150L200 90L260 160';

export const RATE_CENTS_BY_CATEGORY = { full: 3500, reduced: 2000, apprentice: 1800, retiree: 500 };

/** A category that `memberCounts` omits has 0 members. */
export function buildLines(memberCounts, rateCentsByCategory = RATE_CENTS_BY_CATEGORY) {
  return PCT_CATEGORIES.map(category => ({
    category,
    memberCount: memberCounts[category] ?? 0,
    rateCents: rateCentsByCategory[category],
  }));
}

export function buildPctReport(overrides) {
  return {
    status: 'submitted',
    month: '2026-05-01',
    lines: buildLines({ full: 120, retiree: 10 }),
    adjustmentCents: 0,
    signatureSvg: SIGNATURE_SVG,
    ...overrides,
  };
}

export function buildOfficerUpdate(overrides) {
  return {
    status: 'submitted',
    changeType: 'add',
    title: 'Auditor',
    personName: 'Chris Dubois',
    effectiveDate: '2026-06-01',
    reason: 'Elected at the May meeting',
    signatureSvg: SIGNATURE_SVG,
    ...overrides,
  };
}
