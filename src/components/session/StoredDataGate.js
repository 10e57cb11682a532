// Loads the user's drafts and offline data, then starts the sync queue and renders its children.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { restoreOfflineQueries } from '../../config/queryClient';
import { useServices } from '../../context/ServicesContext';
import { useSyncTriggers } from '../../hooks/useSyncTriggers';
import { ErrorView } from '../query/ErrorView';
import { ScreenContainer } from '../ui';
import { LaunchView } from './LaunchView';

export const StoredDataGate = ({ offlineCache, children }) => {
  const queryClient = useQueryClient();
  const { draftsService } = useServices();
  const { isSuccess, error, refetch } = useQuery({
    queryKey: ['storedData'],
    queryFn: () =>
      Promise.all([draftsService.loadDrafts(), restoreOfflineQueries(queryClient, offlineCache)]),
    staleTime: 'static',
    gcTime: Infinity,
  });
  useSyncTriggers(isSuccess);

  if (error) {
    return (
      <ScreenContainer hasHeader={false}>
        <ErrorView error={{ code: 'storage_unreadable' }} onRetry={refetch} />
      </ScreenContainer>
    );
  }
  return isSuccess ? children : <LaunchView />;
};
