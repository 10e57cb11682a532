import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import {
  emailSchema,
  nameSchema,
  noteSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  timestampSchema,
} from '../../contract/fields.js';
import { getFieldError } from '../support/contractAssertions.js';

describe('nameSchema', () => {
  test.each(['Li', 'Đặng Thị Nguyễn', '𠮷田', 'n'.repeat(100)])('accepts %s', name => {
    expect(v.parse(nameSchema, name)).toBe(name);
  });

  test.each([' L ', 'n'.repeat(101)])('rejects the length of %j', name => {
    expect(getFieldError(nameSchema, name)).toBe('name_length');
  });

  test.each(['Pat\nNguyen', 'Pat\0', 'Pat\uD800'])('rejects the characters of %j', name => {
    expect(getFieldError(nameSchema, name)).toBe('unsupported_characters');
  });
});

describe('noteSchema', () => {
  test('trims the text and keeps its line breaks', () => {
    expect(v.parse(noteSchema, ' First\n\tSecond\n')).toBe('First\n\tSecond');
  });

  test('accepts 2,000 characters and rejects 2,001', () => {
    expect(getFieldError(noteSchema, 'n'.repeat(2000))).toBeUndefined();
    expect(getFieldError(noteSchema, 'n'.repeat(2001))).toBe('note_length');
  });
});

describe('emailSchema', () => {
  test('trims and lowercases the address', () => {
    expect(v.parse(emailSchema, " Pat.O'Brien+214@Union.Example ")).toBe(
      "pat.o'brien+214@union.example",
    );
  });

  test.each([
    '',
    'pat',
    'pat@union',
    'pat@union.example, lee@union.example',
    'Pat <pat@union.example>',
  ])('rejects %j', text => {
    expect(getFieldError(emailSchema, text)).toBe('email_invalid');
  });
});

describe('optionalPhoneSchema', () => {
  test.each(['555-0142', '+1 (312) 555-0142 ext. 12', '514.555.0142 poste 3'])(
    'accepts %s',
    text => {
      expect(v.parse(optionalPhoneSchema, text)).toBe(text);
    },
  );

  test.each(['555-014', 'call the hall', '*67 312 555 0142'])('rejects %s', text => {
    expect(getFieldError(optionalPhoneSchema, text)).toBe('phone_invalid');
  });
});

test.each([undefined, null, '  '])('an optional field converts %j to null', input => {
  expect(v.parse(optionalEmailSchema, input)).toBeNull();
});

test.each(['2026-02-31T10:00:00Z', '0000-01-01T00:00:00Z', '2026-06-10T10:00:00', '2026-06-10'])(
  'timestampSchema rejects %s',
  text => {
    expect(getFieldError(timestampSchema, text)).toBe('invalid');
  },
);
