export function createMembersService({ fetchBody }) {
  return {
    /**
     * @param {import('./apiTypes').operations['searchMembers']['parameters']['query']} params
     * @returns {Promise<import('./apiTypes').MemberPage>}
     */
    searchMembers: (params, signal) => fetchBody({ url: '/members', params, signal }),

    /** @returns {Promise<import('./apiTypes').Member>} */
    getMember: (id, signal) => fetchBody({ url: `/members/${id}`, signal }),
  };
}
