import { getFormatters } from '../../server/contract/formatters';
import { buildLines, SIGNATURE_SVG } from '../../server/test/support/requestBodies';
import { AFFILIATE_ID, RATES } from '../../test/support/draftFactories';
import {
  buildPctContent,
  convertReportToValues,
  createPctFormRules,
  createPctValues,
  findPctTotals,
  splitAdjustmentSign,
} from './pctReportForm';
import { signContent } from './signatureValues';
import { validateSubmission } from './submissionValidation';

function buildValues({ full = '120', ...overrides } = {}) {
  const values = createPctValues({ affiliateId: AFFILIATE_ID, month: '2026-05-01' });
  return { ...values, memberCounts: { ...values.memberCounts, full }, ...overrides };
}

function buildSignedValues() {
  return buildValues(signContent(buildPctContent(buildValues(), RATES), SIGNATURE_SVG));
}

function findTotals(overrides) {
  return findPctTotals(buildPctContent(buildValues(overrides), RATES));
}

function validateValues(values, { status = 'draft', rates = RATES } = {}) {
  return validateSubmission(createPctFormRules(rates), values, {
    status,
    currentDate: '2026-06-10',
  });
}

describe('a member count', () => {
  test.each([
    ['', 0],
    [' 120 ', 120],
    ['1,200', 1200],
    ['1 200', 1200],
    ['100000', 100_000],
  ])('of "%s" is %i', (full, memberCount) => {
    expect(findTotals({ full })).toEqual({ memberCount, totalCents: memberCount * 3500 });
  });

  test.each(['12.5', '1,20', '-1', '1e3', 'ten', '100001'])(
    'of "%s" gives an error and no total',
    full => {
      expect(validateValues(buildValues({ full })).fieldErrors).toEqual({
        'memberCounts.full': 'member_count_range',
      });
      expect(findTotals({ full })).toBeNull();
    },
  );
});

describe('an adjustment', () => {
  test.each([
    ['credit', '20,50', -2050],
    ['charge', '$1,234.50', 123_450],
    ['credit', '0', 0],
  ])(
    'of type %s and amount "%s" is %i cents',
    (adjustmentType, adjustmentAmount, expectedCents) => {
      expect(findTotals({ full: '', adjustmentType, adjustmentAmount }).totalCents).toBe(
        expectedCents,
      );
    },
  );

  test.each([
    ['1.234', 'amount_invalid'],
    ['10000000.01', 'adjustment_range'],
  ])('of "%s" gives %s', (adjustmentAmount, expectedCode) => {
    const { fieldErrors } = validateValues(
      buildValues({ adjustmentAmount, adjustmentNote: 'Refund' }),
    );

    expect(fieldErrors).toEqual({ adjustmentAmount: expectedCode });
  });

  test.each([
    ['-20', 'credit'],
    ['−20', 'credit'],
    ['$-20', 'credit'],
    ['20-', 'credit'],
    ['+20', 'charge'],
    ['20', null],
  ])('typed as "%s" selects %s', (text, adjustmentType) => {
    expect(splitAdjustmentSign(text)).toEqual({ adjustmentType, adjustmentAmount: '20' });
  });

  test.each(['en', 'es', 'fr'])(
    'of a returned report reopens unchanged in language %s',
    language => {
      const report = {
        affiliateId: AFFILIATE_ID,
        month: '2026-05-01',
        lines: buildLines({ full: 1200 }),
        adjustmentCents: -123_456_789,
        adjustmentNote: 'Refund',
      };

      const values = convertReportToValues(report, getFormatters(language));

      expect(buildPctContent(values, RATES)).toEqual(report);
    },
  );
});

test.each([
  ['2026-07-01', 'month_in_future'],
  ['1999-12-01', 'month_without_rates'],
])('the month %s gives %s', (month, expectedCode) => {
  expect(validateValues(buildValues({ month })).fieldErrors.month).toBe(expectedCode);
});

describe('a signature', () => {
  test('is sent with the values that it covers', () => {
    expect(
      validateValues(buildSignedValues(), { status: 'submitted' }).requestBody.signatureSvg,
    ).toBe(SIGNATURE_SVG);
  });

  test('is not sent with a draft', () => {
    expect(validateValues(buildSignedValues()).requestBody).not.toHaveProperty('signatureSvg');
  });

  test('does not cover a changed rate', () => {
    const rates = [...RATES, { category: 'full', rateCents: 3600, effectiveFrom: '2026-05-01' }];

    const { fieldErrors } = validateValues(buildSignedValues(), { status: 'submitted', rates });

    expect(fieldErrors).toEqual({ signatureSvg: 'signature_required' });
  });
});
