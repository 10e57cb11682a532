/** Sends `requestCount` requests in parallel and returns the number of responses by status. */
export async function countParallelStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  const countByStatus = {};
  for (const { status } of responses) {
    countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  }
  return countByStatus;
}
