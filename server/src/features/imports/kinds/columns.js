// Columns that several import kinds share.
import { sql } from 'drizzle-orm';
import { affiliateNumberSchema } from '../../../../contract/affiliates.js';
import {
  createLineSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  requireText,
} from '../../../../contract/fields.js';
import { affiliateTypeEnum } from '../../../db/schema/index.js';
import { createEnumParser, createIdentifierParser, createSchemaParser } from '../cells/values.js';

const MAX_MEMBER_NUMBER_LENGTH = 30;

export function createTextColumn(name, parse) {
  return { name, sqlType: 'text', parse };
}

export function createEnumColumn(name, { enumName, enumValues }) {
  return { name, sqlType: enumName, parse: createEnumParser(enumValues) };
}

/** `parserName` is a property of the result of `createDateParsers`. */
export function createDateColumn(name, parserName) {
  return { name, sqlType: 'date', parse: (text, dateParsers) => dateParsers[parserName](text) };
}

export function makeOptional(column, defaultValue) {
  return { ...column, isOptional: true, defaultValue };
}

export const parseAffiliateNumber = createIdentifierParser(affiliateNumberSchema);

export const affiliateReferenceColumns = [
  createTextColumn('affiliate_number', parseAffiliateNumber),
  makeOptional(createEnumColumn('affiliate_type', affiliateTypeEnum), 'local'),
];

export const contactColumns = [
  makeOptional(createTextColumn('phone', createSchemaParser(optionalPhoneSchema))),
  makeOptional(createTextColumn('email', createSchemaParser(optionalEmailSchema))),
];

export const memberNumberColumn = {
  ...createTextColumn(
    'member_number',
    createIdentifierParser(requireText(createLineSchema(MAX_MEMBER_NUMBER_LENGTH))),
  ),
  allowsNineDigits: true,
};

/** Maps each of `columnNames` to the file's value, or to the stored one if the file omits it. */
export function selectFileValues(fileColumnNames, columnNames) {
  return Object.fromEntries(
    columnNames.map(name => {
      const tableAlias = fileColumnNames.has(name) ? sql`source` : sql`stored`;
      return [name, sql`${tableAlias}.${sql.identifier(name)}`];
    }),
  );
}
