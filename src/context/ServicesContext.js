import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/**
 * Returns the services of createAppServices. While a user is signed in, it also has those of
 * createResourceServices, `draftsService` and `syncService`.
 */
export function useServices() {
  return useContext(ServicesContext);
}
