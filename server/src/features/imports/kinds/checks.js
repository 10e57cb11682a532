// Row checks that several import kinds share. A null in a required column of `import_rows` is an
// invalid cell that has its own error, so the checks pass over it.
import { sql } from 'drizzle-orm';

/** `keyByColumnName` maps each column of the upsert key to the expression that is compared. */
export function createRepeatedKeyCheck(keyByColumnName) {
  const columnNames = Object.keys(keyByColumnName);
  const key = sql.join(Object.values(keyByColumnName), sql`, `);
  const reasonFormat = `Rows %s and %s have the same ${columnNames.join(', ')}.`;
  return {
    columnName: columnNames.at(-1),
    query: sql`
      select row_number, format(${reasonFormat}, first_row_number, row_number)
      from (
        select row_number, min(row_number) over (partition by ${key}) as first_row_number
        from import_rows source where (${key}) is not null
      ) keyed_rows
      where row_number > first_row_number`,
  };
}

/** `joins` must left-join the row's affiliate as `affiliate`. */
export function createUnknownAffiliateCheck(joins) {
  return {
    columnName: 'affiliate_number',
    query: sql`
      select source.row_number, format(
        'No affiliate of type %s has this number. Check affiliate_type, or import affiliates first.',
        source.affiliate_type)
      from import_rows source ${joins}
      where affiliate.id is null and (source.affiliate_number, source.affiliate_type) is not null`,
  };
}

/**
 * Rejects a new number such as 123 if the file lacks the stored number 0123. A spreadsheet drops
 * leading zeros, and the row would duplicate the stored record.
 * @param {string[]} scopeColumnNames The other columns of the upsert key.
 */
export function createAlteredNumberCheck(table, columnName, scopeColumnNames = []) {
  const number = sql.identifier(columnName);
  const scope = scopeColumnNames.map(name => sql.identifier(name));
  const key = sql.join([...scope, number], sql`, `);
  const normalizedKey = sql.join(
    [...scope, sql`upper(ltrim(${number}, '0') collate "C")`],
    sql`, `,
  );
  return {
    columnName,
    query: sql`
      select row_number,
        'This differs from a stored number only in leading zeros or letter case. Use the stored form.'
      from (
        select source.row_number, count(stored.id) over (partition by ${normalizedKey}) as stored_count
        from import_rows source full join ${table} stored using (${key})
        where source.row_number is null or stored.id is null
      ) unmatched_rows
      where row_number is not null and stored_count > 0`,
  };
}
