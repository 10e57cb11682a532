import { useServices } from '../context/ServicesContext';
import { useStore } from './useStore';

/** @returns {import('../services/drafts.service').DraftsState} */
export function useDrafts() {
  return useStore(useServices().draftsService.store);
}
