import { sql } from 'drizzle-orm';
import { STANDARD_OFFICER_TITLES } from '../../../../contract/enums.js';
import { nameSchema } from '../../../../contract/fields.js';
import { officerTitleSchema } from '../../../../contract/officerUpdates.js';
import { FIELD_MESSAGES } from '../../../../contract/validation.js';
import { officerPositions } from '../../../db/schema/index.js';
import { createKeywordMatcher, createLineParser } from '../cells/values.js';
import { recordAffiliateChange } from './affiliateChanges.js';
import { createRepeatedKeyCheck, createUnknownAffiliateCheck } from './checks.js';
import {
  affiliateReferenceColumns,
  contactColumns,
  createDateColumn,
  createTextColumn,
  makeOptional,
  selectFileValues,
} from './columns.js';

const findStandardTitle = createKeywordMatcher(STANDARD_OFFICER_TITLES);
const parseCustomTitle = createLineParser(officerTitleSchema);

/** Titles and names match as in member search: without case, accents, spaces or punctuation. */
function buildTextKey(column) {
  return sql`coalesce(nullif(build_search_key(${column}), ''), ${column})`;
}

const titleKey = buildTextKey(sql`source.title`);
const personKey = buildTextKey(sql`source.person_name`);

const isRowAffiliate = sql`
  (affiliate.type, affiliate.number) = (source.affiliate_type, source.affiliate_number)`;

const joins = sql`
  left join affiliates affiliate on ${isRowAffiliate}
  left join officer_positions stored
    on stored.affiliate_id = affiliate.id and stored.start_date = source.start_date
    and ${buildTextKey(sql`stored.title`)} = ${titleKey}
    and ${buildTextKey(sql`stored.person_name`)} = ${personKey}`;

const checks = [
  createRepeatedKeyCheck({
    affiliate_type: sql`source.affiliate_type`,
    affiliate_number: sql`source.affiliate_number`,
    title: titleKey,
    start_date: sql`source.start_date`,
    person_name: personKey,
  }),
  createUnknownAffiliateCheck(joins),
  {
    columnName: 'end_date',
    query: sql`
      select row_number, ${FIELD_MESSAGES.effective_date_before_start}::text
      from import_rows where end_date < start_date`,
  },
];

function createPlan(fileColumnNames) {
  const columnNames = ['title', 'person_name', 'start_date', 'end_date', 'phone', 'email'];
  return {
    checks,
    joins,
    values: { affiliate_id: sql`affiliate.id`, ...selectFileValues(fileColumnNames, columnNames) },
  };
}

async function prepareTables({ db }) {
  // An update that is accepted after `removeSkippedRows` would be undone. Reads are not blocked.
  await db.execute(sql`lock table officer_positions in exclusive mode`);
}

/** A replacement changes two titles if the incoming officer's differs from the outgoing one's. */
async function removeSkippedRows({ db }) {
  const { rows } = await db.execute(sql`
    delete from import_rows source
    using affiliates affiliate
      join officer_updates accepted
        on accepted.affiliate_id = affiliate.id and accepted.status = 'accepted'
      left join officer_positions outgoing on outgoing.id = accepted.position_id
    where ${isRowAffiliate} and ${titleKey} in
      (${buildTextKey(sql`accepted.title`)}, ${buildTextKey(sql`outgoing.title`)})
    returning source.row_number, source.title, affiliate.type, affiliate.number`);
  return rows
    .map(row => ({
      rowNumber: row.row_number,
      reason: `An accepted officer update has changed ${row.title} in ${row.type} ${row.number}.`,
    }))
    .sort((a, b) => a.rowNumber - b.rowNumber);
}

async function recordChanges(context) {
  const { rows } = await context.db.execute(sql`
    select affiliate_id as "affiliateId", count(*)::integer as "changedPositionCount"
    from import_changes group by affiliate_id`);
  for (const { affiliateId, ...details } of rows) {
    await recordAffiliateChange(context, { affiliateId, action: 'officers_imported', details });
  }
}

/** @type {import('./index.js').ImportKind} */
export const officersKind = {
  table: officerPositions,
  columns: [
    ...affiliateReferenceColumns,
    // The app ranks and translates a standard title only in its standard spelling.
    createTextColumn('title', text => findStandardTitle(text) ?? parseCustomTitle(text)),
    createTextColumn('person_name', createLineParser(nameSchema)),
    createDateColumn('start_date', 'parseDate'),
    makeOptional(createDateColumn('end_date', 'parseDate')),
    ...contactColumns,
  ],
  createPlan,
  prepareTables,
  removeSkippedRows,
  recordChanges,
};
