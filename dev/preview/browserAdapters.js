// Implements DeviceAdapters in a browser.
import { BrowserDatePicker } from './BrowserDatePicker';

const TOKENS_KEY = 'previewTokens';

const tokenStore = {
  loadTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
  saveTokens: async tokens => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};

const keyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

const networkMonitor = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

async function downloadFile({ fileName, mimeType, base64Content }) {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = `data:${mimeType};base64,${base64Content}`;
  link.click();
}

export const browserAdapters = {
  apiBaseUrl: '/api',
  tokenStore,
  keyValueStore,
  networkMonitor,
  DatePicker: BrowserDatePicker,
  shareFile: downloadFile,
};
