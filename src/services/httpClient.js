// The app's one axios instance. Every failure becomes a RequestError.
import axios from 'axios';
import { Buffer } from 'buffer';

export const REQUEST_TIMEOUT_MS = 15_000;
// Bad Gateway, Service Unavailable, Gateway Timeout and Network Authentication Required.
const GATEWAY_STATUSES = [502, 503, 504, 511];

/** `code` is the server's error code, or `offline`, `timeout` or `unexpected`. */
export class RequestError extends Error {
  constructor({ code = 'unexpected', status, message, fieldErrors, existingId }) {
    super(`Request failed with code=${code}, status=${status}`);
    this.name = 'RequestError';
    this.code = code;
    this.status = status;
    this.serverMessage = message;
    this.fieldErrors = fieldErrors;
    this.existingId = existingId;
  }
}

export function isConnectionError(error) {
  return error?.code === 'offline' || error?.code === 'timeout';
}

// The app requests no HTML, so a successful HTML response is a Wi-Fi sign-in page.
function isCaptivePortalResponse({ status, headers }) {
  return status < 300 && String(headers['content-type']).includes('text/html');
}

// A load balancer or proxy responds in place of a server that it cannot reach.
function isGatewayResponse(response) {
  return GATEWAY_STATUSES.includes(response.status) && !readErrorBody(response).code;
}

/** Each request updates `isServerReachable` in `connectivityStore`. */
export function createHttpClient({ baseUrl, connectivityStore }) {
  const axiosInstance = axios.create({ baseURL: baseUrl, validateStatus: null });

  // The `timeout` option of axios may never fire on Android.
  async function sendWithTimeout({ signal, ...config }) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    // `signal` can abort during a token refresh, before this retry adds its listener.
    if (signal?.aborted) {
      abortRequest();
    }
    try {
      return await axiosInstance.request({ ...config, signal: controller.signal });
    } catch (error) {
      if (signal?.aborted) {
        throw error;
      }
      connectivityStore.updateState({ isServerReachable: false });
      throw new RequestError({ code: controller.signal.aborted ? 'timeout' : 'offline' });
    } finally {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  /** Takes an axios request config and resolves to the response if its status is below 400. */
  async function sendRequest(config) {
    if (!connectivityStore.getState().isConnected) {
      throw new RequestError({ code: 'offline' });
    }
    const response = await sendWithTimeout(config);
    const isServerReachable = !isCaptivePortalResponse(response) && !isGatewayResponse(response);
    connectivityStore.updateState({ isServerReachable });
    if (!isServerReachable) {
      throw new RequestError({ code: 'offline' });
    }
    if (response.status >= 400) {
      throw new RequestError({ ...readErrorBody(response), status: response.status });
    }
    return response;
  }

  return { sendRequest };
}

// The error body of a file download arrives as bytes. A proxy's error page is not JSON.
function parseJsonBytes(bytes) {
  try {
    return JSON.parse(Buffer.from(bytes).toString());
  } catch {
    return null;
  }
}

function readErrorBody({ data, config }) {
  const body = config.responseType === 'arraybuffer' ? parseJsonBytes(data) : data;
  return typeof body?.code === 'string' ? body : {};
}
