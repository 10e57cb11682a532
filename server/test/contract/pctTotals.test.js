import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_ADJUSTMENT_CENTS, MAX_MEMBER_COUNT, MAX_RATE_CENTS } from '../../contract/limits.js';
import { calculateTotalCents, compareLines, countMembers } from '../../contract/pctTotals.js';
import { assertProperty } from '../support/contractAssertions.js';
import { buildLines } from '../support/requestBodies.js';

describe('calculateTotalCents', () => {
  test('gives 425,000 for 120 members at 3,500 cents and 10 at 500', () => {
    const lines = buildLines({ full: 120, retiree: 10 });

    expect(calculateTotalCents({ lines, adjustmentCents: 0 })).toBe(425_000);
  });

  test('equals BigInt arithmetic for every report within the limits', () => {
    const lineArbitrary = fc.record({
      memberCount: fc.nat(MAX_MEMBER_COUNT),
      rateCents: fc.nat(MAX_RATE_CENTS),
    });

    assertProperty(
      fc.array(lineArbitrary, { minLength: 4, maxLength: 4 }),
      fc.integer({ min: -MAX_ADJUSTMENT_CENTS, max: MAX_ADJUSTMENT_CENTS }),
      (lines, adjustmentCents) => {
        const expectedCents = lines.reduce(
          (sum, line) => sum + BigInt(line.memberCount) * BigInt(line.rateCents),
          BigInt(adjustmentCents),
        );
        expect(BigInt(calculateTotalCents({ lines, adjustmentCents }))).toBe(expectedCents);
      },
    );
  });

  test('gives a safe integer when every value is at its limit', () => {
    const lines = Array(4).fill({ memberCount: MAX_MEMBER_COUNT, rateCents: MAX_RATE_CENTS });

    expect(calculateTotalCents({ lines, adjustmentCents: MAX_ADJUSTMENT_CENTS })).toSatisfy(
      Number.isSafeInteger,
    );
  });
});

test('countMembers sums every category', () => {
  expect(countMembers(buildLines({ full: 120, reduced: 3, retiree: 10 }))).toBe(133);
});

describe('compareLines', () => {
  test.each([
    [120, 1200, true],
    [100, 120, false],
    [100, 121, true],
    [100, 80, false],
    [100, 79, true],
    [20, 30, false],
    [20, 31, true],
    [0, 10, false],
    [0, 11, true],
  ])(
    'a change from %i to %i members has isLargeChange=%s',
    (previousCount, memberCount, expected) => {
      const [comparison] = compareLines(
        buildLines({ full: memberCount }),
        buildLines({ full: previousCount }),
      );

      expect(comparison.isLargeChange).toBe(expected);
    },
  );

  test('pairs the lines by category, not by index', () => {
    const [comparison] = compareLines(
      buildLines({ full: 112 }),
      buildLines({ full: 120 }).reverse(),
    );

    expect(comparison).toMatchObject({ category: 'full', previousCount: 120, difference: -8 });
  });
});
