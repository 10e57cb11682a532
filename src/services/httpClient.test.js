import { mockServer } from '../../test/support/testApp';
import { createStore } from '../utils/createStore';
import { createHttpClient } from './httpClient';

let connectivityStore;
let httpClient;

function sendRequest(handleRequest, config) {
  mockServer.stubRoute('GET', '/health', handleRequest);
  return httpClient.sendRequest({ url: '/health', ...config });
}

const isServerReachable = () => connectivityStore.getState().isServerReachable;

beforeEach(() => {
  connectivityStore = createStore({ isConnected: true, isServerReachable: true });
  httpClient = createHttpClient({ baseUrl: mockServer.url, connectivityStore });
});

test('aborts a request that has no response after 15 seconds', async () => {
  const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
  const fireTimeout = () => {
    const [callback] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === 15_000);
    setTimeoutSpy.mockRestore();
    callback();
  };

  await expect(sendRequest(fireTimeout)).rejects.toMatchObject({ code: 'timeout' });
});

test.each([
  ['a dropped connection', req => req.socket.destroy()],
  ['a Wi-Fi sign-in page', (req, res) => res.send('<h1>Guest Wi-Fi</h1>')],
  ['a load balancer’s 502', (req, res) => res.sendStatus(502)],
])('%s marks the server as unreachable', async (description, handleRequest) => {
  await expect(sendRequest(handleRequest)).rejects.toMatchObject({ code: 'offline' });

  expect(isServerReachable()).toBe(false);
});

test('the server’s own 503 keeps its code', async () => {
  const response = sendRequest((req, res) => res.status(503).json({ code: 'unavailable' }));

  await expect(response).rejects.toMatchObject({ code: 'unavailable', status: 503 });
});

test('a canceled request does not mark the server as unreachable', async () => {
  const controller = new AbortController();

  await expect(
    sendRequest(() => controller.abort(), { signal: controller.signal }),
  ).rejects.toThrow();

  expect(isServerReachable()).toBe(true);
});

test('does not send a request whose signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(
    sendRequest((req, res) => res.sendStatus(204), { signal: controller.signal }),
  ).rejects.toThrow();

  expect(mockServer.requests).toEqual([]);
});

test('fails without a request while the device has no network', async () => {
  connectivityStore.updateState({ isConnected: false });

  await expect(sendRequest((req, res) => res.sendStatus(204))).rejects.toMatchObject({
    code: 'offline',
  });

  expect(mockServer.requests).toEqual([]);
});
