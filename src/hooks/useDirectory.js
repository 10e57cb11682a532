import { useQuery } from '@tanstack/react-query';
import { OFFLINE_QUERY_OPTIONS } from '../config/queryClient';
import { useServices } from '../context/ServicesContext';
import { useProfile } from '../context/SessionContext';

export const DIRECTORY_QUERY_KEY = ['directory'];

/** The query of every affiliate with its current officers. */
export function useDirectory() {
  const { affiliatesService } = useServices();
  return useQuery({
    queryKey: DIRECTORY_QUERY_KEY,
    queryFn: ({ client }) =>
      affiliatesService.getDirectory(client.getQueryData(DIRECTORY_QUERY_KEY)),
    ...OFFLINE_QUERY_OPTIONS,
  });
}

/** Returns the number, name and type of an affiliate, or undefined if it is not downloaded. */
export function useAffiliateSummary(affiliateId) {
  const profile = useProfile();
  const directory = useDirectory().data;
  const affiliate = directory?.items.find(item => item.id === affiliateId);
  return affiliate ?? (profile.affiliate?.id === affiliateId ? profile.affiliate : undefined);
}
