// The requests that need no access token.

export function createAuthService(httpClient) {
  async function postJson(url, data) {
    const response = await httpClient.sendRequest({ method: 'post', url, data });
    return response.data;
  }

  return {
    /**
     * @param {import('./apiTypes').LogInRequest} credentials
     * @returns {Promise<import('./apiTypes').Session>}
     */
    createSession: credentials => postJson('/auth/login', credentials),

    /** @returns {Promise<import('./apiTypes').Session>} */
    refreshSession: refreshToken => postJson('/auth/refresh', { refreshToken }),

    /** @param {import('./apiTypes').LogOutRequest['refreshToken']} refreshToken */
    revokeSession: refreshToken => postJson('/auth/logout', { refreshToken }),

    /** @param {import('./apiTypes').RequestPasswordResetRequest} body */
    requestPasswordReset: body => postJson('/auth/forgot', body),
  };
}
