import { date, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { affiliates } from './affiliates.js';
import { centsColumn, idColumn } from './columns.js';
import { pctCategoryEnum } from './enums.js';

export const pctRates = pgTable(
  'pct_rates',
  {
    id: idColumn(),
    category: pctCategoryEnum().notNull(),
    rateCents: centsColumn(),
    effectiveFrom: date().notNull(),
  },
  table => [unique('pct_rates_category_month_unique').on(table.category, table.effectiveFrom)],
);

/** One row per reminder that was queued, so that each is sent once. */
export const pctReminders = pgTable(
  'pct_reminders',
  {
    affiliateId: uuid()
      .notNull()
      .references(() => affiliates.id),
    month: date().notNull(),
    type: text().notNull(),
  },
  table => [primaryKey({ columns: [table.affiliateId, table.month, table.type] })],
);
