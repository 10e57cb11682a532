import { useDirectory } from '../../hooks/useDirectory';
import { findAffiliate } from '../../services/directorySearch';

/** Returns an affiliate's current positions from the cached directory; none until it has loaded. */
export function useOfficerPositions(affiliateId) {
  const directory = useDirectory().data;
  const affiliate = directory && findAffiliate(directory.items, affiliateId);
  return affiliate?.officers ?? [];
}
