import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { currentTimestampColumn, idColumn } from './columns.js';
import { affiliateTypeEnum } from './enums.js';

export const affiliates = pgTable(
  'affiliates',
  {
    id: idColumn(),
    number: text().notNull(),
    name: text().notNull(),
    type: affiliateTypeEnum().notNull(),
    parentCouncilId: uuid().references(() => affiliates.id),
    address: text().notNull(),
    phone: text(),
    email: text(),
    firstPctMonth: date(),
    updatedAt: currentTimestampColumn(),
  },
  table => [unique('affiliates_type_number_unique').on(table.type, table.number)],
);

export const officerPositions = pgTable(
  'officer_positions',
  {
    id: idColumn(),
    affiliateId: uuid()
      .notNull()
      .references(() => affiliates.id),
    title: text().notNull(),
    personName: text().notNull(),
    phone: text(),
    email: text(),
    startDate: date().notNull(),
    // Exclusive: the first day on which the person no longer holds the position.
    endDate: date(),
  },
  table => [
    index('officer_positions_affiliate_index').on(table.affiliateId),
    check('officer_positions_dates_check', sql`${table.endDate} >= ${table.startDate}`),
  ],
);

/** At most one row, which triggers set to the last transaction that changed either table above. */
export const directoryVersion = pgTable('directory_version', {
  id: integer().primaryKey(),
  transactionId: bigint({ mode: 'number' }).notNull(),
});
