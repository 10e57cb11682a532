import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppStateChange } from './useAppStateChange';
import { useStore } from './useStore';

/** Runs the sync queue while `isEnabled`: at once, on reconnect and on return to the foreground. */
export function useSyncTriggers(isEnabled) {
  const { syncService, connectivityStore } = useServices();
  const isConnected = useStore(connectivityStore, state => state.isConnected);

  useEffect(() => {
    if (isEnabled) {
      syncService.startSync();
    }
    return syncService.stopSync;
  }, [isEnabled, syncService]);

  useEffect(() => {
    if (isConnected) {
      syncService.processQueue();
    }
  }, [isConnected, syncService]);

  // The retry timer is suspended in the background, so a resume does not wait for it.
  useAppStateChange(isActive => isActive && syncService.processQueue());
}
