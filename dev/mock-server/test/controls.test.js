import { setTimeout } from 'node:timers/promises';
import { startMockServer } from '../mockServer.js';

jest.mock('node:timers/promises', () => ({ setTimeout: jest.fn() }));

let mockServer;

const sendRequest = (url, method = 'GET') => fetch(mockServer.url + url, { method });

beforeEach(async () => {
  mockServer = await startMockServer();
});

afterEach(() => mockServer.stop());

test('handles a request only after the configured delay', async () => {
  let elapsedMs = 0;
  setTimeout.mockImplementationOnce(async delayMs => {
    await new Promise(setImmediate);
    elapsedMs += delayMs;
  });
  mockServer.stubRoute('GET', '/health', (req, res) => res.json({ elapsedMs }));
  mockServer.setDelay(3000);

  const response = await sendRequest('/health');

  expect(await response.json()).toEqual({ elapsedMs: 3000 });
});

test('server_error responds with 500', async () => {
  mockServer.setFailure('server_error');

  expect((await sendRequest('/health')).status).toBe(500);
});

test('dropped_connection sends no response', async () => {
  mockServer.setFailure('dropped_connection');

  await expect(sendRequest('/health')).rejects.toThrow('fetch failed');
});

test('captive_portal responds with 200 and HTML', async () => {
  mockServer.setFailure('captive_portal');

  const response = await sendRequest('/pct-reports', 'POST');

  expect(response.status).toBe(200);
  expect(response.headers.get('Content-Type')).toContain('text/html');
});

test('setFailure rejects an unknown mode', () => {
  expect(() => mockServer.setFailure('offline')).toThrow('mode=offline');
});

test('PUT /mock/faults sets a failure', async () => {
  await sendRequest('/mock/faults?failure=server_error', 'PUT');

  expect((await sendRequest('/health')).status).toBe(500);
});

test('PUT /mock/faults without parameters clears a failure', async () => {
  mockServer.setFailure('dropped_connection');

  await sendRequest('/mock/faults', 'PUT');

  expect((await sendRequest('/health')).status).toBe(204);
});

test('returns 501 for a write that it does not implement', async () => {
  expect((await sendRequest('/pct-rates', 'POST')).status).toBe(501);
});

test('uses the latest stub of a route', async () => {
  mockServer.stubRoute('POST', '/pct-rates', (req, res) => res.sendStatus(409));
  mockServer.stubRoute('POST', '/pct-rates', (req, res) => res.sendStatus(201));

  expect((await sendRequest('/pct-rates', 'POST')).status).toBe(201);
});

test('logs each request', async () => {
  await sendRequest('/members?q=mar');

  expect(mockServer.requests).toMatchObject([
    { method: 'GET', path: '/members', query: { q: 'mar' } },
  ]);
});
