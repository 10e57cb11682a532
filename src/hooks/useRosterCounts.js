import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/** The query of today's member counts by PCT category. It is never served from a cache. */
export function useRosterCounts(affiliateId) {
  const { filingService } = useServices();
  return useQuery({
    queryKey: ['rosterCounts', affiliateId],
    queryFn: () => filingService.getRosterCounts(affiliateId),
    gcTime: 0,
  });
}
