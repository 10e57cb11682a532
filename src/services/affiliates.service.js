/** @typedef {import('./apiTypes').AffiliateList & { etag: string }} Directory */

export function createAffiliatesService({ sendRequest, fetchBody }) {
  return {
    /** @returns {Promise<Directory>} `cachedDirectory` itself if it is still current. */
    async getDirectory(cachedDirectory) {
      const response = await sendRequest({
        url: '/affiliates',
        headers: { 'If-None-Match': cachedDirectory?.etag },
      });
      return response.status === 304
        ? cachedDirectory
        : { items: response.data.items, etag: response.headers.etag };
    },

    /**
     * @param {import('./apiTypes').CreateAffiliateRequest} data
     * @returns {Promise<import('./apiTypes').Affiliate>}
     */
    createAffiliate: data => fetchBody({ method: 'post', url: '/affiliates', data }),

    /**
     * @param {string} id
     * @param {import('./apiTypes').UpdateAffiliateRequest} data
     * @returns {Promise<import('./apiTypes').Affiliate>}
     */
    updateAffiliate: (id, data) => fetchBody({ method: 'put', url: `/affiliates/${id}`, data }),
  };
}
