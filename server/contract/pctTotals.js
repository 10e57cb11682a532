// The limits keep every total below 2^53, so integer arithmetic on numbers is exact.

const LARGE_CHANGE_PERCENT = 20;
const LARGE_CHANGE_MEMBER_COUNT = 10;

export function calculateLineTotalCents({ memberCount, rateCents }) {
  return memberCount * rateCents;
}

export function calculateTotalCents({ lines, adjustmentCents }) {
  return lines.reduce((sum, line) => sum + calculateLineTotalCents(line), adjustmentCents);
}

export function countMembers(lines) {
  return lines.reduce((sum, line) => sum + line.memberCount, 0);
}

/**
 * Compares each of `lines` with the same category in `previousLines`. A change is large when it
 * exceeds both 20% and 10 members.
 */
export function compareLines(lines, previousLines) {
  return lines.map(({ category, memberCount }) => {
    const previousCount = previousLines.find(line => line.category === category).memberCount;
    const difference = memberCount - previousCount;
    const isLargeChange =
      Math.abs(difference) > LARGE_CHANGE_MEMBER_COUNT &&
      Math.abs(difference) * 100 > previousCount * LARGE_CHANGE_PERCENT;
    return { category, memberCount, previousCount, difference, isLargeChange };
  });
}
