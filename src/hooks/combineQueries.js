/**
 * Joins query results for a QueryView. Once each has data, `data` is `buildData` of them all.
 * Until then, `error` and `refetch` are those of the queries that have none.
 */
export function combineQueries(queries, buildData) {
  const unloadedQueries = queries.filter(query => query.data === undefined);
  return {
    data: unloadedQueries.length === 0 ? buildData(...queries.map(query => query.data)) : undefined,
    error: unloadedQueries.find(query => query.error)?.error,
    refetch: () => unloadedQueries.forEach(query => query.refetch()),
  };
}
