import { sql } from 'drizzle-orm';
import { addressSchema, getDefaultFirstPctMonth } from '../../../../contract/affiliates.js';
import { AFFILIATE_TYPES } from '../../../../contract/enums.js';
import { nameSchema } from '../../../../contract/fields.js';
import { affiliates, affiliateTypeEnum } from '../../../db/schema/index.js';
import { lockAffiliates } from '../../affiliates/affiliateWrites.service.js';
import { createLineParser, createSchemaParser } from '../cells/values.js';
import { recordAffiliateChange } from './affiliateChanges.js';
import { createAlteredNumberCheck, createRepeatedKeyCheck } from './checks.js';
import {
  contactColumns,
  createDateColumn,
  createEnumColumn,
  createTextColumn,
  makeOptional,
  parseAffiliateNumber,
  selectFileValues,
} from './columns.js';

const joins = sql`
  left join affiliates stored on (stored.type, stored.number) = (source.type, source.number)
  left join affiliates stored_council
    on stored_council.type = 'district_council' and stored_council.number = source.parent_council_number
  left join import_rows file_council
    on file_council.type = 'district_council' and file_council.number = source.parent_council_number`;

const checks = [
  createRepeatedKeyCheck({ type: sql`source.type`, number: sql`source.number` }),
  createAlteredNumberCheck(affiliates, 'number', ['type']),
  {
    columnName: 'parent_council_number',
    query: sql`
      select row_number, 'Only a local can have a parent council.'
      from import_rows where type <> 'local' and parent_council_number is not null`,
  },
  {
    columnName: 'parent_council_number',
    query: sql`
      select source.row_number, 'No district council in the file or the database has this number.'
      from import_rows source ${joins}
      where source.type = 'local' and source.parent_council_number is not null
        and stored_council.id is null and file_council.new_id is null`,
  },
];

function createPlan(fileColumnNames, currentDate) {
  const defaultMonthCases = AFFILIATE_TYPES.map(
    type =>
      sql`when source.type = ${type} then ${getDefaultFirstPctMonth(type, currentDate)}::date`,
  );
  return {
    checks,
    joins,
    values: {
      id: sql`coalesce(stored.id, source.new_id)`,
      ...selectFileValues(fileColumnNames, ['number', 'name', 'type', 'address', 'phone', 'email']),
      parent_council_id: fileColumnNames.has('parent_council_number')
        ? sql`coalesce(stored_council.id, file_council.new_id)`
        : sql`stored.parent_council_id`,
      // Null exempts a local from filing, which an empty cell must not do unnoticed.
      first_pct_month: sql`case
        when source.first_pct_month is not null then source.first_pct_month
        when stored.id is not null then stored.first_pct_month
        ${sql.join(defaultMonthCases, sql` `)} end`,
    },
  };
}

async function prepareTables({ db }) {
  await lockAffiliates({ db });
  // A local needs the id of a council that the same file creates.
  await db.execute(sql`alter table import_rows add column new_id uuid default gen_random_uuid()`);
}

async function recordChanges(context) {
  const changes = await context.db
    .select({ affiliate: affiliates, isNew: sql`changed.stored_id is null` })
    .from(affiliates)
    .innerJoin(sql`import_changes changed`, sql`changed.id = ${affiliates.id}`);
  for (const { affiliate, isNew } of changes) {
    const { id, updatedAt, ...details } = affiliate;
    const action = isNew ? 'created' : 'updated';
    await recordAffiliateChange(context, { affiliateId: id, action, details });
  }
}

/** @type {import('./index.js').ImportKind} */
export const affiliatesKind = {
  table: affiliates,
  columns: [
    createTextColumn('number', parseAffiliateNumber),
    createTextColumn('name', createLineParser(nameSchema)),
    createEnumColumn('type', affiliateTypeEnum),
    createTextColumn('address', createSchemaParser(addressSchema)),
    ...contactColumns,
    makeOptional(createTextColumn('parent_council_number', parseAffiliateNumber)),
    makeOptional(createDateColumn('first_pct_month', 'parseMonth')),
  ],
  createPlan,
  prepareTables,
  recordChanges,
};
