import { useSyncExternalStore } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';

const skipSubscription = () => () => {};

/**
 * Subscribes only while the screen is focused. Otherwise each autosave would render the screens
 * below the form while the user types.
 * @returns {import('../services/drafts.service').DraftsState}
 */
export function useDrafts() {
  const { subscribe, getState } = useServices().draftsService.store;
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? subscribe : skipSubscription, getState);
}
