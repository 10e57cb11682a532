// An HTTP client for the mock server. It validates every response against openapi.json.
import { randomUUID } from 'node:crypto';
import openApiDocument from '../../../server/openapi.json' with { type: 'json' };
import { createResponseValidator } from '../../../server/test/support/openApiValidator.js';

const validateResponse = createResponseValidator(openApiDocument);

/** Without `accountName`, the client is signed out. */
export function createMockClient(mockServer, accountName) {
  const session = accountName && mockServer.createSession(accountName);

  async function sendRequest(method, url, requestBody, requestHeaders) {
    const response = await fetch(mockServer.url + url, {
      method,
      body: JSON.stringify(requestBody),
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
        ...(session && { Authorization: `Bearer ${session.accessToken}` }),
        ...requestHeaders,
      },
    });
    const { status, headers } = response;
    const mediaType = headers.get('Content-Type')?.split(';')[0];
    const body = await (mediaType === 'application/json' ? response.json() : response.text());
    validateResponse({ method, url, status, mediaType, body });
    return { status, headers, body };
  }

  return {
    session,
    get: (url, headers) => sendRequest('GET', url, undefined, headers),
    post: (...args) => sendRequest('POST', ...args),
    put: (...args) => sendRequest('PUT', ...args),
    delete: url => sendRequest('DELETE', url),
  };
}
