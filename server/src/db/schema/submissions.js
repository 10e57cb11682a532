import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { affiliates, officerPositions } from './affiliates.js';
import { centsColumn, currentTimestampColumn, idColumn, timestampColumn } from './columns.js';
import { changeTypeEnum, pctCategoryEnum, submissionStatusEnum } from './enums.js';

function createSubmissionColumns() {
  return {
    id: idColumn(),
    affiliateId: uuid()
      .notNull()
      .references(() => affiliates.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    status: submissionStatusEnum().notNull(),
    version: integer().notNull().default(1),
    reviewComment: text(),
    signatureSvg: text(),
    // The name and e-mail address are copies, so that editing the user does not alter a signature.
    signerId: uuid().references(() => users.id),
    signerName: text(),
    signerEmail: text(),
    // signedAt is the device's time and submittedAt is the server's time of receipt.
    signedAt: timestampColumn(),
    submittedAt: timestampColumn(),
    createdAt: currentTimestampColumn(),
    updatedAt: currentTimestampColumn(),
  };
}

/** Each list filter has an index that ends in `listOrderColumns`, which yields ids in page order. */
function createSubmissionConstraints(tableName, table, listOrderColumns) {
  return [
    index(`${tableName}_affiliate_index`).on(table.affiliateId, ...listOrderColumns),
    index(`${tableName}_author_index`).on(table.authorId, ...listOrderColumns),
    index(`${tableName}_status_list_index`).on(table.status, ...listOrderColumns),
    // Serves the review queue.
    index(`${tableName}_status_index`).on(table.status, table.submittedAt, table.id),
    check(
      `${tableName}_signature_check`,
      sql`(${table.status} = 'draft') = (${table.signatureSvg} is null)`,
    ),
  ];
}

export const pctReports = pgTable(
  'pct_reports',
  {
    ...createSubmissionColumns(),
    month: date().notNull(),
    adjustmentCents: centsColumn(),
    adjustmentNote: text(),
    totalCents: centsColumn(),
  },
  table => [
    ...createSubmissionConstraints('pct_reports', table, [table.month, table.createdAt, table.id]),
    unique('pct_reports_affiliate_month_unique').on(table.affiliateId, table.month),
    index('pct_reports_month_index').on(table.month, table.createdAt, table.id),
    check('pct_reports_month_check', sql`extract(day from ${table.month}) = 1`),
  ],
);

export const pctLines = pgTable(
  'pct_lines',
  {
    id: idColumn(),
    reportId: uuid()
      .notNull()
      .references(() => pctReports.id, { onDelete: 'cascade' }),
    category: pctCategoryEnum().notNull(),
    memberCount: integer().notNull(),
    rateCents: centsColumn(),
    lineTotalCents: centsColumn(),
  },
  table => [
    unique('pct_lines_report_category_unique').on(table.reportId, table.category),
    check(
      'pct_lines_total_check',
      sql`${table.lineTotalCents} = ${table.memberCount} * ${table.rateCents}`,
    ),
  ],
);

export const officerUpdates = pgTable(
  'officer_updates',
  {
    ...createSubmissionColumns(),
    changeType: changeTypeEnum().notNull(),
    title: text().notNull(),
    positionId: uuid().references(() => officerPositions.id),
    personName: text().notNull(),
    effectiveDate: date().notNull(),
    contactPhone: text(),
    contactEmail: text(),
    reason: text().notNull(),
  },
  table => [
    ...createSubmissionConstraints('officer_updates', table, [table.createdAt, table.id]),
    index('officer_updates_created_index').on(table.createdAt, table.id),
    uniqueIndex('officer_updates_accepted_position_unique')
      .on(table.positionId)
      .where(sql`${table.status} = 'accepted'`),
  ],
);

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    key: text().notNull(),
    requestHash: text().notNull(),
    recordId: uuid().notNull(),
    createdAt: currentTimestampColumn(),
  },
  table => [primaryKey({ columns: [table.userId, table.key] })],
);
