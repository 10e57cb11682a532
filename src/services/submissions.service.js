// Requests for PCT reports and officer updates. `kind` is `pct_report` or `officer_update`.

export const PATH_BY_KIND = { pct_report: '/pct-reports', officer_update: '/officer-updates' };

/** @typedef {import('./apiTypes').PctReport | import('./apiTypes').OfficerUpdate} Submission */

export function createSubmissionsService({ fetchBody }) {
  return {
    /** @returns {Promise<import('./apiTypes').PctReportPage | import('./apiTypes').OfficerUpdatePage>} */
    listSubmissions: (kind, params, signal) =>
      fetchBody({ url: PATH_BY_KIND[kind], params, signal }),

    /** @returns {Promise<Submission>} */
    getSubmission: (kind, id, signal) => fetchBody({ url: `${PATH_BY_KIND[kind]}/${id}`, signal }),

    /**
     * @param {import('./localDraft').LocalDraft} draft
     * @returns {Promise<Submission>}
     */
    sendDraft: ({ kind, localId, serverId, requestBody }) =>
      fetchBody({
        method: serverId ? 'put' : 'post',
        url: serverId ? `${PATH_BY_KIND[kind]}/${serverId}` : PATH_BY_KIND[kind],
        headers: { 'Idempotency-Key': localId },
        data: requestBody,
      }),

    /** @param {Submission['id']} id */
    deleteSubmission: (kind, id) =>
      fetchBody({ method: 'delete', url: `${PATH_BY_KIND[kind]}/${id}` }),
  };
}
