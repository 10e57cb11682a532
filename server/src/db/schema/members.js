import { date, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { affiliates } from './affiliates.js';
import { centsColumn, idColumn } from './columns.js';
import { memberStatusEnum, pctCategoryEnum } from './enums.js';

export const members = pgTable('members', {
  id: idColumn(),
  memberNumber: text().notNull().unique('members_member_number_unique'),
  affiliateId: uuid()
    .notNull()
    .references(() => affiliates.id),
  firstName: text().notNull(),
  lastName: text().notNull(),
  ssnLast4: text('ssn_last4'),
  status: memberStatusEnum().notNull(),
  classification: text().notNull(),
  pctCategory: pctCategoryEnum().notNull(),
  initiationDate: date().notNull(),
  paidThrough: date().notNull(),
  phone: text(),
  email: text(),
});

export const duesPayments = pgTable(
  'dues_payments',
  {
    id: idColumn(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    month: date().notNull(),
    amountCents: centsColumn(),
  },
  table => [unique('dues_payments_member_month_unique').on(table.memberId, table.month)],
);
