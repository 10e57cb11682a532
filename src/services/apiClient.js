// Sends requests with the tokens of one sign-in. Each sign-in has its own client, so a late retry
// can never carry another user's token.
import { RequestError } from './httpClient';

const SESSION_REJECTION_CODES = ['unauthenticated', 'inactive'];

/**
 * `onRefreshed` receives the new Session. `onRejected` receives the error code if the server
 * refuses the refresh.
 */
export function createApiClient({ httpClient, authService, tokens, onRefreshed, onRejected }) {
  let { accessToken } = tokens;
  let pendingRefresh = null;
  let isClosed = false;

  function assertOpen() {
    if (isClosed) {
      throw new RequestError({ code: 'unauthenticated', status: 401 });
    }
  }

  async function refreshAccessToken() {
    try {
      const session = await authService.refreshSession(tokens.refreshToken);
      assertOpen();
      accessToken = session.accessToken;
      onRefreshed(session);
    } catch (error) {
      assertOpen();
      if (SESSION_REJECTION_CODES.includes(error.code)) {
        onRejected(error.code);
      }
      // The caller's request got a 401, whatever the status of the refresh was.
      throw new RequestError({ code: error.code, message: error.serverMessage, status: 401 });
    } finally {
      pendingRefresh = null;
    }
  }

  async function sendWithToken(config, token) {
    assertOpen();
    const headers = { ...config.headers, Authorization: `Bearer ${token}` };
    const response = await httpClient.sendRequest({ ...config, headers });
    // A late response must not open a share sheet or show a toast after the sign-out.
    assertOpen();
    return response;
  }

  /** Resolves to the axios response. Parallel requests with an expired token share one refresh. */
  async function sendRequest(config) {
    const usedToken = accessToken;
    try {
      return await sendWithToken(config, usedToken);
    } catch (error) {
      if (error.code !== 'unauthenticated' || isClosed) {
        throw error;
      }
    }
    if (usedToken === accessToken) {
      pendingRefresh ??= refreshAccessToken();
      await pendingRefresh;
    }
    return sendWithToken(config, accessToken);
  }

  /** Like `sendRequest`, but resolves to the response body. */
  async function fetchBody(config) {
    const response = await sendRequest(config);
    return response.data;
  }

  /** Rejects all further requests. If the server is unreachable, the session expires there. */
  function closeSession() {
    isClosed = true;
    authService.revokeSession(tokens.refreshToken).catch(() => {});
  }

  return { sendRequest, fetchBody, closeSession };
}
