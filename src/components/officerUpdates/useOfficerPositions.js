import { useDirectory } from '../../hooks/useDirectory';

/** Returns an affiliate's current positions from the cached directory; none until it has loaded. */
export function useOfficerPositions(affiliateId) {
  return useDirectory().data?.items.find(({ id }) => id === affiliateId)?.officers ?? [];
}
