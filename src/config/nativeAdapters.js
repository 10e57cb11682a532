// The device adapters for Android and iOS. index.js passes them to App.
import { getApiBaseUrl } from './native/apiBaseUrl';
import { DatePicker } from './native/DatePicker';
import { keyValueStore } from './native/keyValueStore';
import { networkMonitor } from './native/networkMonitor';
import { shareFile } from './native/shareFile';
import { tokenStore } from './native/tokenStore';

/** @type {import('../context/DeviceAdaptersContext').DeviceAdapters} */
export const nativeAdapters = {
  apiBaseUrl: getApiBaseUrl(),
  tokenStore,
  keyValueStore,
  networkMonitor,
  DatePicker,
  shareFile,
};
