import { sql } from 'drizzle-orm';
import { createLineSchema } from '../../../../contract/fields.js';
import { MAX_NAME_LENGTH } from '../../../../contract/limits.js';
import { members, memberStatusEnum, pctCategoryEnum } from '../../../db/schema/index.js';
import { createLineParser, parseSsnLast4 } from '../cells/values.js';
import {
  createAlteredNumberCheck,
  createRepeatedKeyCheck,
  createUnknownAffiliateCheck,
} from './checks.js';
import {
  affiliateReferenceColumns,
  contactColumns,
  createDateColumn,
  createEnumColumn,
  createTextColumn,
  makeOptional,
  memberNumberColumn,
  selectFileValues,
} from './columns.js';

const parseLine = createLineParser(createLineSchema(MAX_NAME_LENGTH));

function buildDefaultCategory(tableAlias) {
  return sql`(case
    when ${tableAlias}.status = 'retired' then 'retiree'::pct_category
    when ${tableAlias}.classification collate "C" ilike '%apprentice%' then 'apprentice'
    else 'full' end)`;
}

function buildCategory(fileColumnNames) {
  const defaultCategory = buildDefaultCategory(sql`source`);
  if (fileColumnNames.has('pct_category')) {
    return sql`coalesce(source.pct_category, ${defaultCategory})`;
  }
  // A stored category, such as `reduced`, holds until the default changes, as on retirement.
  return sql`case
    when stored.id is not null and ${buildDefaultCategory(sql`stored`)} = ${defaultCategory}
    then stored.pct_category else ${defaultCategory} end`;
}

function buildJoins(fileColumnNames) {
  // A file without affiliate_type must not move a member of Council 33 to Local 33.
  const affiliateType = fileColumnNames.has('affiliate_type')
    ? sql`source.affiliate_type`
    : sql`coalesce(stored_affiliate.type, source.affiliate_type)`;
  return sql`
    left join members stored on stored.member_number = source.member_number
    left join affiliates stored_affiliate
      on stored_affiliate.id = stored.affiliate_id and stored_affiliate.number = source.affiliate_number
    left join affiliates affiliate
      on affiliate.type = ${affiliateType} and affiliate.number = source.affiliate_number`;
}

function createPlan(fileColumnNames) {
  const joins = buildJoins(fileColumnNames);
  return {
    checks: [
      createRepeatedKeyCheck({ member_number: sql`source.member_number collate "C"` }),
      createAlteredNumberCheck(members, 'member_number'),
      createUnknownAffiliateCheck(joins),
    ],
    joins,
    values: {
      affiliate_id: sql`affiliate.id`,
      pct_category: buildCategory(fileColumnNames),
      ...selectFileValues(fileColumnNames, [
        'member_number',
        'first_name',
        'last_name',
        'ssn_last4',
        'status',
        'classification',
        'initiation_date',
        'paid_through',
        'phone',
        'email',
      ]),
    },
  };
}

/** @type {import('./index.js').ImportKind} */
export const membersKind = {
  table: members,
  columns: [
    memberNumberColumn,
    ...affiliateReferenceColumns,
    createTextColumn('first_name', parseLine),
    createTextColumn('last_name', parseLine),
    createEnumColumn('status', memberStatusEnum),
    createTextColumn('classification', parseLine),
    createDateColumn('initiation_date', 'parsePastDate'),
    createDateColumn('paid_through', 'parseDateOrMonthEnd'),
    makeOptional(createTextColumn('ssn_last4', parseSsnLast4)),
    makeOptional(createEnumColumn('pct_category', pctCategoryEnum)),
    ...contactColumns,
  ],
  createPlan,
};
