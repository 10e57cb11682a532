import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/**
 * Inserts `rows` as one JSON parameter; Drizzle's `values()` binds each value, which is slow and
 * exceeds the parameter limit. A property that is not a column of `table` is ignored.
 */
export async function insertRows(db, table, rows) {
  const columnEntries = Object.entries(getTableColumns(table)).filter(([key]) =>
    rows.some(row => key in row),
  );
  const columnNames = columnEntries.map(([, column]) => sql.identifier(toSnakeCase(column.name)));
  const fieldDefinitions = columnEntries.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  await db.execute(sql`
    insert into ${table} (${sql.join(columnNames, sql`, `)})
    select * from json_to_recordset(${JSON.stringify(rows)})
      as (${sql.join(fieldDefinitions, sql`, `)})`);
}
