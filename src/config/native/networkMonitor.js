// Reports the operating system's connection state. Only a request proves that the server responds.
import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google host. configure() removes existing listeners, so it runs first.
NetInfo.configure({ reachabilityShouldRun: () => false });

function subscribe(listener) {
  let wasConnected;
  return NetInfo.addEventListener(state => {
    // state.isConnected is null while the state is unknown, which is not offline.
    const isConnected = state.isConnected !== false;
    // NetInfo also emits when only a detail changes, such as the cellular generation.
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      listener(isConnected);
    }
  });
}

/** @type {import('../../context/DeviceAdaptersContext').NetworkMonitor} */
export const networkMonitor = { subscribe };
