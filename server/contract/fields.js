// Field schemas shared by every request. Each message is a key of FIELD_MESSAGES.
import * as v from 'valibot';
import { isCalendarDate } from './dates.js';
import {
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PAGE,
  MAX_PHONE_LENGTH,
  MAX_QUERY_LENGTH,
  MIN_NAME_LENGTH,
} from './limits.js';

// PostgreSQL stores neither NUL nor an unpaired surrogate. Tab and line breaks are allowed.
// eslint-disable-next-line no-control-regex
const UNSUPPORTED_CHARACTER_PATTERN = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uD800-\uDFFF]/u;
const PHONE_PATTERN = /^\+?[\d\s()./-]+((x|ext\.?|poste)\s*\d+)?$/i;
const MIN_PHONE_DIGIT_COUNT = 7;

function isEmailAddress(text) {
  return v.RFC_EMAIL_REGEX.test(text) && /\.[a-z][a-z\d-]+$/i.test(text);
}

function isPhoneNumber(text) {
  return PHONE_PATTERN.test(text) && text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
}

/** Returns a schema for trimmed, possibly empty text of at most `maxLength` characters. */
export function createTextSchema(maxLength, lengthCode = 'too_long') {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, lengthCode),
    v.check(text => !UNSUPPORTED_CHARACTER_PATTERN.test(text), 'unsupported_characters'),
  );
}

/** Like `createTextSchema`, without line breaks. */
export function createLineSchema(maxLength, lengthCode) {
  return v.pipe(
    createTextSchema(maxLength, lengthCode),
    v.check(text => !/[\r\n]/.test(text), 'unsupported_characters'),
  );
}

export function requireText(textSchema) {
  return v.pipe(textSchema, v.nonEmpty('required'));
}

/** Returns a schema whose output is null for missing, null or blank input. */
export function allowBlankText(textSchema) {
  return v.nullish(
    v.pipe(
      textSchema,
      v.transform(text => text || null),
    ),
    '',
  );
}

export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const idParamsSchema = v.object({ id: idSchema });

export const dateSchema = v.pipe(
  v.string('date_invalid'),
  v.isoDate('date_invalid'),
  v.check(isCalendarDate, 'date_invalid'),
);

export const monthSchema = v.pipe(
  v.string('month_invalid'),
  v.regex(/^\d{4}-\d\d-01$/, 'month_invalid'),
  v.check(isCalendarDate, 'month_invalid'),
);

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(text => isCalendarDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text))),
);

export const nameSchema = v.pipe(
  createLineSchema(MAX_NAME_LENGTH, 'name_length'),
  v.minLength(MIN_NAME_LENGTH, 'name_length'),
);

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH, 'note_length');

const blankOrEmailSchema = v.pipe(
  createLineSchema(MAX_EMAIL_LENGTH, 'email_invalid'),
  v.toLowerCase(),
  v.check(text => text === '' || isEmailAddress(text), 'email_invalid'),
);

export const emailSchema = v.pipe(blankOrEmailSchema, v.nonEmpty('email_invalid'));

export const optionalEmailSchema = allowBlankText(blankOrEmailSchema);

export const optionalPhoneSchema = allowBlankText(
  v.pipe(
    createLineSchema(MAX_PHONE_LENGTH, 'phone_invalid'),
    v.check(text => text === '' || isPhoneNumber(text), 'phone_invalid'),
  ),
);

export const searchTextSchema = createTextSchema(MAX_QUERY_LENGTH);

/** The `page` query parameter: a string of digits whose output is a number. */
export const pageSchema = v.optional(
  v.pipe(v.string(), v.regex(/^[1-9]\d*$/), v.transform(Number), v.number(), v.maxValue(MAX_PAGE)),
  '1',
);
