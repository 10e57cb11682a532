/** @typedef {import('./apiTypes').Profile} Profile */

export function createUsersService({ fetchBody }) {
  const postAction = (id, action) => fetchBody({ method: 'post', url: `/users/${id}/${action}` });

  return {
    /** @returns {Promise<import('./apiTypes').ProfilePage>} */
    listUsers: (params, signal) => fetchBody({ url: '/users', params, signal }),

    /** @returns {Promise<Profile>} */
    getUser: (id, signal) => fetchBody({ url: `/users/${id}`, signal }),

    /**
     * @param {import('./apiTypes').CreateUserRequest} data
     * @returns {Promise<Profile>}
     */
    createUser: data => fetchBody({ method: 'post', url: '/users', data }),

    /**
     * @param {import('./apiTypes').UpdateUserRequest} data
     * @returns {Promise<Profile>}
     */
    updateUser: (id, data) => fetchBody({ method: 'put', url: `/users/${id}`, data }),

    /** @returns {Promise<Profile>} */
    deactivateUser: id => postAction(id, 'deactivate'),

    /** @returns {Promise<Profile>} */
    reactivateUser: id => postAction(id, 'reactivate'),

    /** @returns {Promise<Profile>} */
    resendInvite: id => postAction(id, 'invite'),
  };
}
