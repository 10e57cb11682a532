// Runs the real App on in-memory device adapters, against the mock server. Importing this module
// gives each test a new server and a new, empty device.
import { AppState } from 'react-native';
import { act, render, screen } from '@testing-library/react-native';
import accounts from '../../dev/accounts.json';
import { startMockServer } from '../../dev/mock-server/mockServer';
import { App } from '../../src/App';
import { i18n } from '../../src/config/i18n';
import { createAppServices } from '../../src/services/appServices';
import { startTestClock } from './clock';
import {
  createMemoryKeyValueStore,
  createMemoryNetworkMonitor,
  createMemoryTokenStore,
} from './memoryAdapters';
import { TestDatePicker } from './TestDatePicker';

export { accounts };
export let mockServer;
export let deviceAdapters;

const appStateListeners = new Set();

beforeEach(async () => {
  startTestClock();
  setDeviceLocale('en-US');
  await i18n.changeLanguage('en');
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  mockServer = await startMockServer();
  deviceAdapters = {
    apiBaseUrl: mockServer.url,
    tokenStore: createMemoryTokenStore(),
    keyValueStore: createMemoryKeyValueStore(),
    networkMonitor: createMemoryNetworkMonitor(),
    DatePicker: TestDatePicker,
    shareFile: jest.fn().mockResolvedValue(),
  };
  // HTTP responses arrive between a test's steps, where no act() scope can wrap their updates.
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await mockServer.stop();
  jest.useRealTimers();
});

/** Stores a session on the device, as an earlier sign-in would have. */
export function storeSession(accountName) {
  const { email, password } = accounts[accountName];
  return createAppServices(deviceAdapters).sessionService.signIn({ email, password });
}

/** Launches the app, signed in as `accountName` if given. Resolves on Home or on Sign in. */
export async function launchApp(accountName) {
  if (accountName) {
    await storeSession(accountName);
  }
  render(<App deviceAdapters={deviceAdapters} />);
  await screen.findAllByRole('heading');
}

export async function relaunchApp() {
  screen.unmount();
  await launchApp();
}

export function setDeviceLocale(locale) {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale });
}

export function setConnected(isConnected) {
  act(() => deviceAdapters.networkMonitor.setConnected(isConnected));
}

/** `state` is `active`, `inactive` or `background`. */
export function setAppState(state) {
  act(() => [...appStateListeners].forEach(listener => listener(state)));
}
