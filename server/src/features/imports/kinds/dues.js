import { sql } from 'drizzle-orm';
import { duesPayments } from '../../../db/schema/index.js';
import { parseAmountCents } from '../cells/values.js';
import { createRepeatedKeyCheck } from './checks.js';
import { createDateColumn, memberNumberColumn } from './columns.js';

const joins = sql`
  left join members member on member.member_number = source.member_number
  left join dues_payments stored on stored.member_id = member.id and stored.month = source.month`;

const plan = {
  checks: [
    createRepeatedKeyCheck({
      member_number: sql`source.member_number collate "C"`,
      month: sql`source.month`,
    }),
    {
      columnName: 'member_number',
      query: sql`
        select source.row_number,
          'No member has this number. Check its leading zeros, or import members first.'
        from import_rows source ${joins}
        where member.id is null and source.member_number is not null`,
    },
  ],
  joins,
  values: { member_id: sql`member.id`, month: sql`source.month`, amount_cents: sql`source.amount` },
};

/** @type {import('./index.js').ImportKind} */
export const duesKind = {
  table: duesPayments,
  columns: [
    memberNumberColumn,
    createDateColumn('month', 'parseMonth'),
    { name: 'amount', sqlType: 'bigint', parse: parseAmountCents },
  ],
  createPlan: () => plan,
};
