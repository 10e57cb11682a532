// The requests that need no access token.
import { RequestError } from './httpClient';

export function createAuthService(httpClient) {
  async function postJson(url, data) {
    const response = await httpClient.sendRequest({ method: 'post', url, data });
    return response.data;
  }

  // A proxy can answer 200 with any body, which must not replace the stored session.
  async function requestSession(url, data) {
    const session = await postJson(url, data);
    if (!session?.accessToken || !session.profile) {
      throw new RequestError({ code: 'unexpected' });
    }
    return session;
  }

  return {
    /**
     * @param {import('./apiTypes').LogInRequest} credentials
     * @returns {Promise<import('./apiTypes').Session>}
     */
    createSession: credentials => requestSession('/auth/login', credentials),

    /** @returns {Promise<import('./apiTypes').Session>} */
    refreshSession: refreshToken => requestSession('/auth/refresh', { refreshToken }),

    /** @param {import('./apiTypes').LogOutRequest['refreshToken']} refreshToken */
    revokeSession: refreshToken => postJson('/auth/logout', { refreshToken }),

    /** @param {import('./apiTypes').RequestPasswordResetRequest} body */
    requestPasswordReset: body => postJson('/auth/forgot', body),
  };
}
