export function createFilingService({ fetchBody }) {
  return {
    /** @returns {Promise<import('./apiTypes').RosterCountList>} */
    getRosterCounts: affiliateId =>
      fetchBody({ url: '/pct-roster-counts', params: { affiliateId } }),
  };
}
