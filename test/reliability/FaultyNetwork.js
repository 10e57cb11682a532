// The network between axios and the real server. It holds each request until the test decides its
// outcome, so any other operation can run while a request is in flight, in a repeatable order.
import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../../src/services/httpClient';

const sendHttpRequest = axios.getAdapter('http');

function buildResponse(status, contentType, data) {
  return { status, headers: { 'content-type': contentType }, data };
}

const RESPONSE_BY_FAULT = {
  serverError: buildResponse(500, 'application/json', '{"code":"internal_error"}'),
  gatewayError: buildResponse(503, 'text/html', '<h1>Service Unavailable</h1>'),
  captivePortalPage: buildResponse(200, 'text/html', '<h1>Accept the Wi-Fi terms</h1>'),
  captivePortalJson: buildResponse(200, 'application/json', '{"id":"guest","status":"ok"}'),
};

export const REQUEST_FAULTS = [...Object.keys(RESPONSE_BY_FAULT), 'timeout'];

export class FaultyNetwork {
  isConnected = true;
  pendingRequests = [];
  /** The ids of the records that the server has returned to the device. */
  confirmedRecordIds = [];

  constructor({ countEvent, onCommit }) {
    this.countEvent = countEvent;
    this.onCommit = onCommit;
  }

  /** An axios adapter. The user waits for a sign-in, so that request is not held. */
  sendRequest = config => {
    if (config.url === '/auth/login') {
      return sendHttpRequest(config);
    }
    return new Promise((resolve, reject) => {
      // An aborted request stays pending, because it can still reach the server.
      config.signal.addEventListener('abort', reject);
      this.pendingRequests.push({ config, resolve, reject });
    });
  };

  setConnected(isConnected) {
    this.isConnected = isConnected;
    if (!isConnected) {
      for (const { reject } of this.pendingRequests.splice(0)) {
        this.countEvent('networkLossInFlight');
        reject(new Error('ENETDOWN'));
      }
    }
  }

  /** Ends the oldest pending request. `fault` is absent, `lostResponse` or in REQUEST_FAULTS. */
  async completeRequest(fault) {
    const request = this.pendingRequests.shift();
    if (fault === 'timeout') {
      this.countEvent(fault);
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    } else if (fault in RESPONSE_BY_FAULT) {
      this.countEvent(fault);
      request.resolve({ ...RESPONSE_BY_FAULT[fault], config: request.config });
    } else {
      await this.forwardRequest(request, { isResponseLost: fault === 'lostResponse' });
    }
  }

  async forwardRequest({ config, resolve, reject }, { isResponseLost }) {
    const response = await sendHttpRequest({ ...config, signal: undefined });
    const { id, code } = JSON.parse(response.data || '{}');
    if (id) {
      await this.onCommit();
    }
    if (isResponseLost) {
      this.countEvent(id ? 'responseLostAfterCommit' : 'otherResponseLost');
      reject(new Error('ECONNRESET'));
      return;
    }
    if (id) {
      this.confirmedRecordIds.push(id);
    }
    if (id && config.method === 'post' && response.status === 200) {
      this.countEvent('replay');
    } else if (code === 'idempotency_conflict') {
      this.countEvent('idempotencyConflict');
    } else if (code === 'unauthenticated') {
      this.countEvent(config.url === '/auth/refresh' ? 'expiredSession' : 'expiredAccessToken');
    }
    resolve(response);
  }
}
