import NetInfo from '@react-native-community/netinfo';
import { networkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function collectReportedValues(netInfoStates) {
  const reportedValues = [];
  networkMonitor.subscribe(isConnected => reportedValues.push(isConnected));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  netInfoStates.forEach(state => emitState(state));
  return reportedValues;
}

test('disables the reachability probe on import', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test('does not reconfigure NetInfo for a subscriber', () => {
  networkMonitor.subscribe(jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
});

test('reports the current state and each change', () => {
  const states = [{ isConnected: false }, { isConnected: true }, { isConnected: false }];

  expect(collectReportedValues(states)).toEqual([false, true, false]);
});

test('does not repeat an unchanged state', () => {
  expect(collectReportedValues([{ isConnected: true }, { isConnected: true }])).toEqual([true]);
});

test('reports an unknown state as connected', () => {
  expect(collectReportedValues([{ isConnected: null }])).toEqual([true]);
});

test('ignores isInternetReachable, which is false while the probe is disabled', () => {
  const states = [{ isConnected: true, isInternetReachable: false }];

  expect(collectReportedValues(states)).toEqual([true]);
});

test('removes the NetInfo listener on unsubscribe', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = networkMonitor.subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
