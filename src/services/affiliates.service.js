/** @typedef {import('./apiTypes').AffiliateList & { etag: string }} Directory */

export function createAffiliatesService({ sendRequest }) {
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
  };
}
