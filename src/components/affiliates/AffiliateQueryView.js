// Shows `children(affiliate)` once the directory `query` holds the affiliate `affiliateId`.
import { findAffiliate } from '../../services/directorySearch';
import { DirectoryQueryView } from './DirectoryQueryView';

export const AffiliateQueryView = ({ query, affiliateId, children }) => {
  const affiliate = query.data && findAffiliate(query.data.items, affiliateId);
  // An affiliate that is newer than the cached copy arrives with the running download.
  const error = affiliate || query.isFetching ? null : (query.error ?? { code: 'not_found' });
  return (
    <DirectoryQueryView query={{ data: affiliate, error, refetch: query.refetch }}>
      {children}
    </DirectoryQueryView>
  );
};
