// Compares `import_rows` with the stored records, and writes only those that differ.
import { sql } from 'drizzle-orm';

function joinList(fragments) {
  return sql.join(fragments, sql`, `);
}

function listColumnIdentifiers(plan) {
  return Object.keys(plan.values).map(name => sql.identifier(name));
}

/**
 * Fills the temporary table `import_changes` with the new and the changed records, and returns
 * their counts. `stored_id` is null for a new record.
 * @param {import('./kinds/index.js').ImportPlan} plan
 */
export async function computeChanges({ db }, plan) {
  const identifiers = listColumnIdentifiers(plan);
  const values = joinList(Object.values(plan.values));
  const storedValues = joinList(identifiers.map(identifier => sql`stored.${identifier}`));
  await db.execute(sql`
    create temporary table import_changes (stored_id, ${joinList(identifiers)}) on commit drop as
    select stored.id, ${values}
    from import_rows source ${plan.joins}
    where (${values}) is distinct from (${storedValues})`);
  const { rows } = await db.execute(sql`
    select (count(*) - count(stored_id))::integer as "insertedCount",
      count(stored_id)::integer as "updatedCount"
    from import_changes`);
  return rows[0];
}

export async function applyChanges({ db }, table, plan) {
  const identifiers = listColumnIdentifiers(plan);
  const columnList = joinList(identifiers);
  const assignments = identifiers.map(identifier => sql`${identifier} = changed.${identifier}`);
  // Inserts come first, because an updated local can refer to a new council.
  await db.execute(sql`
    insert into ${table} (${columnList})
    select ${columnList} from import_changes where stored_id is null`);
  await db.execute(sql`
    update ${table} stored set ${joinList(assignments)}
    from import_changes changed where stored.id = changed.stored_id`);
}
