// Provides what belongs to one sign-in, and renders its children once the user's drafts and
// offline data are loaded. Unmounting discards all of it except the drafts.
import { useEffect, useState } from 'react';
import { QueryClientProvider } from '@tanstack/react-query';
import { IdleTimeoutBoundary } from '../components/session/IdleTimeoutBoundary';
import { StoredDataGate } from '../components/session/StoredDataGate';
import { createQueryClient } from '../config/queryClient';
import { createSyncListeners } from '../config/syncListeners';
import { createResourceServices } from '../services/resourceServices';
import { createSyncService } from '../services/sync.service';
import { ServicesContext, useServices } from './ServicesContext';
import { SessionContext } from './SessionContext';

function createSignedInServices(appServices, { profile, apiClient }, queryClient) {
  const resourceServices = createResourceServices(apiClient);
  const draftsService = appServices.getDraftsService(profile.id);
  const syncService = createSyncService({
    draftsService,
    submissionsService: resourceServices.submissionsService,
    ...createSyncListeners(queryClient),
  });
  return { ...appServices, ...resourceServices, draftsService, syncService };
}

export const SignedInProviders = ({ session, children }) => {
  const appServices = useServices();
  const [queryClient] = useState(() => createQueryClient(session.offlineCache));
  const [services] = useState(() => createSignedInServices(appServices, session, queryClient));

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SessionContext value={session.profile}>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <IdleTimeoutBoundary>
            <StoredDataGate offlineCache={session.offlineCache}>{children}</StoredDataGate>
          </IdleTimeoutBoundary>
        </QueryClientProvider>
      </ServicesContext>
    </SessionContext>
  );
};
