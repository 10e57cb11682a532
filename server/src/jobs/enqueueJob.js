/** Adapts a Drizzle instance to pg-boss's `db` option. */
export function createSqlExecutor(db) {
  return { executeSql: (text, values) => db.$client.query(text, values) };
}

/** Queues `job`. Inside a transaction, the job commits or rolls back with it. */
export async function enqueueJob({ db, jobQueue }, job, data) {
  await jobQueue.send(job.name, data, { db: createSqlExecutor(db) });
}
