// An HTTP client for the test server. It validates every response against openapi.json.
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { createSession } from '../../src/features/auth/sessions.service.js';
import { createUser } from './factories.js';
import { createResponseValidator } from './openApiValidator.js';
import { testServer } from './testServer.js';

const validateResponse = createResponseValidator(openApiDocument);

/** Each request has a new Idempotency-Key unless `headers` sets one. */
export function createClientWithToken(accessToken) {
  async function sendRequest(method, url, body, headers = {}) {
    const agent = supertest(testServer.httpServer);
    const request = agent[method](url).set({ 'Idempotency-Key': randomUUID(), ...headers });
    if (accessToken) {
      request.auth(accessToken, { type: 'bearer' });
    }
    const response = await request.send(body);
    validateResponse({
      method,
      url,
      status: response.status,
      mediaType: response.type,
      body: response.body,
    });
    return response;
  }

  return {
    sendRequest,
    get: (url, headers) => sendRequest('get', url, undefined, headers),
    post: (url, body, headers) => sendRequest('post', url, body, headers),
    put: (url, body, headers) => sendRequest('put', url, body, headers),
    delete: url => sendRequest('delete', url),
  };
}

export const anonymousClient = createClientWithToken(null);

/** Resolves to the body of a 2xx response, and throws for any other status. */
export async function readSuccessBody(responsePromise) {
  const { ok, status, body } = await responsePromise;
  if (!ok) {
    throw new Error(`Request failed with status=${status}, body=${JSON.stringify(body)}`);
  }
  return body;
}

/** Returns a client with a new session of `user`. */
export async function signInUser(user) {
  const tokens = await createSession(testServer, user.id);
  return {
    ...createClientWithToken(tokens.accessToken),
    user,
    tokens,
    affiliateId: user.affiliateId,
  };
}

/** Creates a user (see `createUser`) and returns a client that is signed in as that user. */
export async function createApiClient(userOverrides) {
  return signInUser(await createUser(userOverrides));
}
