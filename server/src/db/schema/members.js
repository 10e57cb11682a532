import { sql } from 'drizzle-orm';
import { customType, date, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { affiliates } from './affiliates.js';
import { centsColumn, idColumn } from './columns.js';
import { memberStatusEnum, pctCategoryEnum } from './enums.js';

// Byte order lets one index serve both prefix matching and sorting, in any database locale.
const searchKeyColumn = customType({ dataType: () => 'text COLLATE "C"' });

export const members = pgTable(
  'members',
  {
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
    // The migrations create_search_functions and speed_up_member_search define these functions.
    memberNumberKey: searchKeyColumn().generatedAlwaysAs(sql`build_search_key(member_number)`),
    firstNameKey: searchKeyColumn().generatedAlwaysAs(sql`build_search_key(first_name)`),
    lastNameKey: searchKeyColumn().generatedAlwaysAs(sql`build_search_key(last_name)`),
    finalWordKey: searchKeyColumn().generatedAlwaysAs(
      sql`build_search_key(extract_final_word(last_name))`,
    ),
  },
  table => {
    // The sort order, then other searched columns, so a scan skips rows without reading the table.
    const nameColumns = [
      table.lastNameKey,
      table.firstNameKey,
      table.id,
      table.finalWordKey,
      table.memberNumberKey,
      table.status,
      table.paidThrough,
    ];
    return [
      index('members_name_index').on(...nameColumns),
      index('members_affiliate_name_index').on(table.affiliateId, ...nameColumns),
      // These two serve a local's searches by first name and by status, without reading the table.
      index('members_affiliate_first_name_index').on(
        table.affiliateId,
        table.firstNameKey,
        table.lastNameKey,
        table.id,
        table.status,
        table.paidThrough,
      ),
      index('members_affiliate_status_name_index').on(
        table.affiliateId,
        table.status,
        table.lastNameKey,
        table.firstNameKey,
        table.id,
        table.paidThrough,
      ),
      index('members_first_name_index').on(table.firstNameKey, table.affiliateId),
      index('members_final_word_index')
        .on(table.finalWordKey, table.affiliateId)
        .where(sql`${table.finalWordKey} is not null`),
      index('members_number_index').on(table.memberNumberKey, table.affiliateId),
      index('members_ssn_index').on(table.ssnLast4),
      index('members_paid_through_index').on(table.paidThrough, table.status),
      // Serves a local's roster counts and its rare filters. Repeated keys keep it small.
      index('members_affiliate_status_index').on(
        table.affiliateId,
        table.status,
        table.paidThrough,
        table.pctCategory,
      ),
    ];
  },
);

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
