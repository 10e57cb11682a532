/**
 * Returns a function that runs the query of `buildQuery(db)` with values for its placeholders.
 * Drizzle builds the SQL once per `db`, and PostgreSQL can reuse one plan for all values, so use
 * it only for a frequent query whose best plan does not depend on them, such as a lookup by key.
 */
export function createPreparedQuery(name, buildQuery) {
  const queryByDatabase = new WeakMap();
  return function executeQuery(db, values) {
    if (!queryByDatabase.has(db)) {
      queryByDatabase.set(db, buildQuery(db).prepare(name));
    }
    return queryByDatabase.get(db).execute(values);
  };
}
