import * as v from 'valibot';
import { PCT_CATEGORIES } from '../../server/contract/enums';
import { createRateFormSchema, createRateFormValues } from './rateForm';

const schema = createRateFormSchema(
  PCT_CATEGORIES.map(category => ({ category, rateCents: 100, effectiveFrom: '2025-01-01' })),
);

function parseValues(overrides) {
  const { output, issues = [] } = v.safeParse(schema, {
    ...createRateFormValues('2026-07-01'),
    ...overrides,
  });
  return { output, errors: issues.map(issue => [v.getDotPath(issue), issue.message]) };
}

test.each([
  ['35', 3500],
  ['19.99', 1999],
  ['20,5', 2050],
  ['1 234,50 $', 123_450],
  ['$10,000.00', 1_000_000],
  ['0', 0],
  [' ', undefined],
])('reads the amount %j as %s cents', (full, expectedCents) => {
  expect(parseValues({ full })).toMatchObject({ output: { full: expectedCents }, errors: [] });
});

test.each([
  ['abc', 'amount_invalid'],
  ['-5', 'amount_invalid'],
  ['35.555', 'amount_invalid'],
  ['10000.01', 'rate_range'],
])('rejects the amount %j with %s', (full, expectedCode) => {
  expect(parseValues({ full }).errors).toEqual([['full', expectedCode]]);
});

test('requires each category that has no rate in the month, even while another is invalid', () => {
  const values = { effectiveFrom: '2024-12-01', full: 'abc', reduced: '20', apprentice: '0' };

  expect(parseValues(values).errors).toEqual([
    ['full', 'amount_invalid'],
    ['retiree', 'rates:form.amountRequired'],
  ]);
});
