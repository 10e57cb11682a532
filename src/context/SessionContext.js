import { createContext, useContext } from 'react';
import { hasPermission } from '../../server/contract/permissions';

/** The signed-in user's profile, or null. */
export const SessionContext = createContext(null);

/** @returns {import('../services/apiTypes').Profile | null} */
export function useProfile() {
  return useContext(SessionContext);
}

export function usePermission(permission) {
  return hasPermission(useProfile(), permission);
}
