import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createOfficerUpdateInputSchema } from '../../contract/officerUpdates.js';
import { createPctReportInputSchema } from '../../contract/pctReports.js';
import { assertProperty, getFieldErrors } from '../support/contractAssertions.js';
import { buildLines, buildOfficerUpdate, buildPctReport } from '../support/requestBodies.js';

const reportSchema = createPctReportInputSchema('2026-06-10');
const updateSchema = createOfficerUpdateInputSchema('2026-06-10');

function getReportErrors(overrides) {
  return getFieldErrors(reportSchema, buildPctReport(overrides));
}

function getUpdateErrors(overrides) {
  return getFieldErrors(updateSchema, buildOfficerUpdate(overrides));
}

describe('a PCT report on 2026-06-10', () => {
  test.each([
    { month: '2026-06-01' },
    { status: 'draft', signatureSvg: null },
    { adjustmentCents: 1_000_000_000, adjustmentNote: 'Arrears' },
  ])('is valid with %j', overrides => {
    expect(getReportErrors(overrides)).toEqual({});
  });

  test.each([
    [{ month: '2026-07-01' }, { month: 'month_in_future' }],
    [{ month: '2026-05-15' }, { month: 'month_invalid' }],
    [{ status: 'queued' }, { status: 'invalid' }],
    [{ status: 'accepted' }, { status: 'invalid' }],
    [{ signatureSvg: 'M50 50' }, { signatureSvg: 'signature_required' }],
    [
      { adjustmentCents: -2000, adjustmentNote: ' ' },
      { adjustmentNote: 'adjustment_note_required' },
    ],
    [{ adjustmentCents: 0.5, adjustmentNote: 'Rounding' }, { adjustmentCents: 'amount_invalid' }],
    [
      { adjustmentCents: -1_000_000_001, adjustmentNote: 'Credit' },
      { adjustmentCents: 'adjustment_range' },
    ],
  ])('with %j has the errors %j', (overrides, expectedErrors) => {
    expect(getReportErrors(overrides)).toEqual(expectedErrors);
  });

  test.each([-1, 1.5, 100_001, '120'])('is invalid with memberCount=%j', memberCount => {
    expect(getReportErrors({ lines: buildLines({ reduced: memberCount }) })).toEqual({
      'lines.1.memberCount': 'member_count_range',
    });
  });

  test.each([
    ['a missing category', [0, 1, 2]],
    ['a repeated category', [0, 1, 2, 2]],
    ['a fifth line', [0, 1, 2, 3, 3]],
  ])('is invalid with %s', (description, lineIndexes) => {
    const lines = lineIndexes.map(index => buildLines({})[index]);

    expect(getReportErrors({ lines })).toEqual({ lines: 'lines_incomplete' });
  });

  test('has its cross-field errors even while another field has the wrong type', () => {
    expect(getReportErrors({ month: null, adjustmentCents: 100, signatureSvg: null })).toEqual({
      month: 'month_invalid',
      adjustmentNote: 'adjustment_note_required',
      signatureSvg: 'signature_required',
    });
  });
});

describe('an officer update on 2026-06-10', () => {
  test.each(['2025-06-10', '2030-01-01'])('is valid with effectiveDate=%s', effectiveDate => {
    expect(getUpdateErrors({ effectiveDate })).toEqual({});
  });

  test.each([
    [{ effectiveDate: '2025-06-09' }, { effectiveDate: 'effective_date_too_old' }],
    [{ changeType: 'remove' }, { positionId: 'position_required' }],
    [{ changeType: 'replace' }, { positionId: 'position_required' }],
    [{ title: ' ' }, { title: 'required' }],
    [{ reason: '' }, { reason: 'required' }],
    [{ personName: 'C' }, { personName: 'name_length' }],
    [{ contactEmail: 'chris@' }, { contactEmail: 'email_invalid' }],
    [{ signatureSvg: '' }, { signatureSvg: 'signature_required' }],
  ])('with %j has the errors %j', (overrides, expectedErrors) => {
    expect(getUpdateErrors(overrides)).toEqual(expectedErrors);
  });
});

test.each([
  ['a PCT report', reportSchema, getReportErrors],
  ['an officer update', updateSchema, getUpdateErrors],
])(
  'validating %s does not throw for any JSON value in any field',
  (description, schema, getErrors) => {
    assertProperty(
      fc.constantFrom(...Object.keys(schema.entries)),
      fc.jsonValue(),
      (fieldName, value) => {
        expect(() => getErrors({ [fieldName]: value })).not.toThrow();
      },
    );
  },
);
