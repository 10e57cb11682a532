export function createReviewService({ fetchBody }) {
  return {
    /** @returns {Promise<import('./apiTypes').ReviewQueuePage>} */
    listReviewQueue: (params, signal) => fetchBody({ url: '/review-queue', params, signal }),

    /** @returns {Promise<import('./submissions.service').Submission>} */
    acceptSubmission: ({ id, version }) =>
      fetchBody({ method: 'post', url: `/review/${id}/accept`, data: { version } }),

    /** @returns {Promise<import('./submissions.service').Submission>} */
    returnSubmission: ({ id, version }, comment) =>
      fetchBody({ method: 'post', url: `/review/${id}/return`, data: { version, comment } }),
  };
}
