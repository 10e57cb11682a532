export function createFilingService({ fetchBody }) {
  return {
    /** @returns {Promise<import('./apiTypes').RosterCountList>} */
    getRosterCounts: affiliateId =>
      fetchBody({ url: '/pct-roster-counts', params: { affiliateId } }),

    /** @returns {Promise<import('./apiTypes').FilingStatus>} */
    getFilingStatus: (month, signal) =>
      fetchBody({ url: '/pct-filing-status', params: { month }, signal }),
  };
}
