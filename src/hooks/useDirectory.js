import { useQuery, useQueryClient } from '@tanstack/react-query';
import { OFFLINE_QUERY_OPTIONS } from '../config/queryClient';
import { useServices } from '../context/ServicesContext';
import { useProfile } from '../context/SessionContext';
import { findAffiliate } from '../services/directorySearch';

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
  const affiliate = directory && findAffiliate(directory.items, affiliateId);
  return affiliate ?? (profile.affiliate?.id === affiliateId ? profile.affiliate : undefined);
}

/** Returns a function that updates the affiliate `affiliateId`, or creates one without it. */
export function useSaveAffiliate(affiliateId) {
  const { affiliatesService } = useServices();
  const queryClient = useQueryClient();

  return async function saveAffiliate(values) {
    const affiliate = affiliateId
      ? await affiliatesService.updateAffiliate(affiliateId, values)
      : await affiliatesService.createAffiliate(values);
    // The edited copy has no ETag, so the next request downloads the whole directory.
    queryClient.setQueryData(
      DIRECTORY_QUERY_KEY,
      directory =>
        directory && {
          items: [...directory.items.filter(({ id }) => id !== affiliate.id), affiliate],
        },
    );
    // Submissions, users and the filing status embed affiliates too.
    queryClient.invalidateQueries();
    return affiliate;
  };
}
