import * as v from 'valibot';
import {
  buildPositionValues,
  convertUpdateToValues,
  createOfficerUpdateValues,
  CUSTOM_TITLE_OPTION,
  hasTermEnded,
  listTitleOptions,
  officerUpdateFormRules,
  officerUpdatePayloadSchema,
} from './officerUpdateForm';
import { isSignatureCurrent, signContent } from './signatureValues';
import { validateSubmission } from './submissionValidation';

const CURRENT_DATE = '2026-06-10';
const AFFILIATE_ID = '0b0f6f0e-5c1d-4a57-9d4b-000000000214';
const POSITION = {
  id: '0b0f6f0e-5c1d-4a57-9d4b-000000000001',
  affiliateId: AFFILIATE_ID,
  title: 'President',
  personName: 'Elena Cruz',
  startDate: '2026-01-15',
  endDate: null,
};

function buildValues(overrides) {
  return {
    ...createOfficerUpdateValues({
      affiliateId: AFFILIATE_ID,
      effectiveDate: CURRENT_DATE,
      position: POSITION,
    }),
    personName: 'Chris Dubois',
    reason: 'Elected.',
    ...overrides,
  };
}

function applyChangeType(values, changeType) {
  const changedValues = { ...values, changeType };
  return { ...changedValues, ...buildPositionValues(changedValues, values.position) };
}

function validateValues(values) {
  const options = { status: 'draft', currentDate: CURRENT_DATE };
  return validateSubmission(officerUpdateFormRules, values, options);
}

test('a replacement sends only the fields of the API', () => {
  const { requestBody } = validateValues(buildValues({ contactEmail: ' Chris@Mail.example ' }));

  expect(requestBody).toEqual({
    status: 'draft',
    affiliateId: AFFILIATE_ID,
    changeType: 'replace',
    title: 'President',
    positionId: POSITION.id,
    personName: 'Chris Dubois',
    effectiveDate: CURRENT_DATE,
    contactPhone: null,
    contactEmail: 'chris@mail.example',
    reason: 'Elected.',
  });
});

test('a removal names the outgoing officer and ignores the hidden name and contacts', () => {
  const values = buildValues({ personName: 'C', contactPhone: '12', contactEmail: 'chris@' });

  expect(validateValues(applyChangeType(values, 'remove')).requestBody).toMatchObject({
    personName: 'Elena Cruz',
    contactPhone: null,
    contactEmail: null,
  });
});

test('an addition ignores the hidden outgoing officer', () => {
  const values = buildValues({ changeType: 'add', effectiveDate: '2026-01-14' });

  const { requestBody } = validateValues(values);

  expect(requestBody.effectiveDate).toBe('2026-01-14');
  expect(requestBody).not.toHaveProperty('positionId');
});

test.each([
  ['personName', 'name_length', { personName: ' C ' }],
  ['personName', 'name_length', { personName: 'C'.repeat(101) }],
  ['title', 'required', { titleOption: CUSTOM_TITLE_OPTION, title: ' ' }],
  ['title', 'too_long', { titleOption: CUSTOM_TITLE_OPTION, title: 'T'.repeat(101) }],
  ['positionId', 'position_required', { positionId: null, position: null }],
  ['positionId', 'position_required', { position: { ...POSITION, affiliateId: POSITION.id } }],
  ['effectiveDate', 'effective_date_before_start', { effectiveDate: '2026-01-14' }],
  ['effectiveDate', 'effective_date_too_old', { changeType: 'add', effectiveDate: '2025-06-09' }],
  ['contactPhone', 'phone_invalid', { contactPhone: '555' }],
  ['contactEmail', 'email_invalid', { contactEmail: 'chris@' }],
  ['reason', 'required', { reason: ' ' }],
  ['reason', 'note_length', { reason: 'r'.repeat(2001) }],
])('%s gets the error %s (case %#)', (fieldName, code, overrides) => {
  expect(validateValues(buildValues(overrides)).fieldErrors).toEqual({ [fieldName]: code });
});

test('a year that is out of range is a field error, and its draft stays readable', () => {
  const values = buildValues({ effectiveDate: '2206-06-10' });

  expect(validateValues(values).fieldErrors).toEqual({ effectiveDate: 'date_invalid' });
  expect(v.is(officerUpdatePayloadSchema, values)).toBe(true);
});

test('a typed standard title is sent in its standard spelling', () => {
  const values = buildValues({ titleOption: CUSTOM_TITLE_OPTION, title: ' vice president' });

  expect(validateValues(values).requestBody.title).toBe('Vice President');
});

test('a signature still covers the values after they are stored and read back', () => {
  const { buildContent } = officerUpdateFormRules;
  const values = buildValues();
  const storedText = JSON.stringify({
    ...values,
    ...signContent(buildContent(values), 'M1 1L9 9'),
  });

  const storedValues = v.parse(officerUpdatePayloadSchema, JSON.parse(storedText));

  expect(isSignatureCurrent(storedValues, buildContent(storedValues))).toBe(true);
});

test.each(['add', 'remove', 'replace'])('a reopened %s sends the same body', changeType => {
  const { requestBody } = validateValues(applyChangeType(buildValues(), changeType));
  const update = { ...requestBody, position: requestBody.positionId ? POSITION : null };

  expect(validateValues(convertUpdateToValues(update)).requestBody).toEqual(requestBody);
});

test('a reopened removal that becomes a replacement has a blank incoming name', () => {
  const values = convertUpdateToValues(
    buildValues({ changeType: 'remove', personName: 'Elena Cruz' }),
  );

  expect(applyChangeType(values, 'replace').personName).toBe('');
});

test('a reopened addition keeps its free-text title editable', () => {
  const update = buildValues({ changeType: 'add', title: 'Organizer', position: null });

  expect(convertUpdateToValues(update)).toMatchObject({
    titleOption: CUSTOM_TITLE_OPTION,
    title: 'Organizer',
  });
});

test('a title that only the affiliate uses is listed once, after the standard titles', () => {
  const positions = [{ title: 'Organizer' }, { title: 'Organizer' }, { title: 'President' }];

  expect(listTitleOptions(positions, '').slice(-3)).toEqual([
    'Delegate',
    'Organizer',
    CUSTOM_TITLE_OPTION,
  ]);
});

test.each([
  [null, false],
  ['2026-06-10', false],
  ['2026-06-09', true],
])('hasTermEnded with endDate=%s on 2026-06-10 is %s', (endDate, expected) => {
  expect(hasTermEnded({ ...POSITION, endDate }, '2026-06-10')).toBe(expected);
});
