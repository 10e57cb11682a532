import { anonymousClient } from './apiClient.js';
import { deliverQueuedMail, getLinkToken } from './mailDelivery.js';

export const PASSWORD = 'gravel trowel lantern';
export const NEW_PASSWORD = 'scaffold mortar compass';

export function logIn(email, password) {
  return anonymousClient.post('/auth/login', { email, password });
}

/** Refreshes the session of a client from `createApiClient`. */
export function refreshSession({ tokens }) {
  return anonymousClient.post('/auth/refresh', { refreshToken: tokens.refreshToken });
}

/** Asks for a set-password link and returns the token that the mail holds. */
export async function requestLinkToken(email) {
  await anonymousClient.post('/auth/forgot', { email });
  const messages = await deliverQueuedMail();
  return getLinkToken(messages.at(-1));
}

export function setPassword(token, password = NEW_PASSWORD) {
  return anonymousClient.post('/auth/set-password', { token, password });
}

export function buildUserInput(overrides) {
  return { fullName: 'Ann Lee', email: 'ann@union.example', role: 'staff', ...overrides };
}

/** Sends `PUT /users/:id` with the current values of `user`, except for `changes`. */
export function editUser(client, { id, fullName, email, role }, changes) {
  return client.put(`/users/${id}`, { fullName, email, role, ...changes });
}

/** Sends `requestCount` requests in parallel and returns the number of responses by status. */
export async function countParallelStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  const countByStatus = {};
  for (const { status } of responses) {
    countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  }
  return countByStatus;
}
