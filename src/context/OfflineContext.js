import { createContext, useContext } from 'react';

export const OfflineContext = createContext(false);

/** Returns true if the device has no network or the last request did not reach the server. */
export function useIsOffline() {
  return useContext(OfflineContext);
}
