// Provides the `deviceAdapters` prop of App: what only a device can supply.
import { createContext, useContext } from 'react';

/**
 * @typedef {object} DeviceAdapters
 * @property {string} apiBaseUrl
 * @property {TokenStore} tokenStore
 * @property {KeyValueStore} keyValueStore
 * @property {NetworkMonitor} networkMonitor
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker Open while it is mounted.
 * @property {(file: SharedFile) => Promise<void>} shareFile Also resolves if the user cancels.
 *
 * @typedef {object} TokenStore
 * @property {() => Promise<Tokens | null>} loadTokens Resolves to null if absent or unreadable.
 * @property {(tokens: Tokens) => Promise<void>} saveTokens
 * @property {() => Promise<void>} clearTokens
 *
 * @typedef {object} KeyValueStore
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 *
 * @typedef {object} NetworkMonitor
 * @property {(listener: (isConnected: boolean) => void) => () => void} subscribe Reports the
 *   current state and each change. Returns the function that unsubscribes.
 *
 * @typedef {object} DatePickerProps Every date is a YYYY-MM-DD string.
 * @property {string} title
 * @property {string} value
 * @property {string} [minimumDate]
 * @property {(date: string) => void} onConfirm
 * @property {() => void} onDismiss
 *
 * @typedef {{ accessToken: string, refreshToken: string }} Tokens
 * @typedef {{ fileName: string, mimeType: string, base64Content: string }} SharedFile
 */

export const DeviceAdaptersContext = createContext(null);

/** @returns {DeviceAdapters} */
export function useDeviceAdapters() {
  return useContext(DeviceAdaptersContext);
}
