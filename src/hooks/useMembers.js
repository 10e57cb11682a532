// Member queries. They are never stored on the device, and with a `gcTime` of 0 a result leaves
// the query cache as soon as no screen shows it.
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { RequestError } from '../services/httpClient';
import { usePagedQuery } from './usePagedQuery';
import { useStore } from './useStore';

/** Returns `query`, or an offline failure without its data while the device has no network. */
function useOnlineResult(query) {
  const { connectivityStore } = useServices();
  const isConnected = useStore(connectivityStore, state => state.isConnected);
  return isConnected
    ? query
    : { error: new RequestError({ code: 'offline' }), refetch: query.refetch };
}

// An empty placeholder would show "No members match." for a search that is still running.
function keepPreviousRows(previousData) {
  return previousData?.pages[0].items.length > 0 ? previousData : undefined;
}

/** Each `params` has its own query, so a late response cannot replace a newer one. */
export function useMemberSearch(params) {
  const { membersService } = useServices();
  const query = usePagedQuery({
    queryKey: ['members', 'search', params],
    fetchPage: (page, signal) => membersService.searchMembers({ ...params, page }, signal),
    placeholderData: keepPreviousRows,
    gcTime: 0,
  });
  return useOnlineResult(query);
}

export function useMember(memberId) {
  const { membersService } = useServices();
  const query = useQuery({
    queryKey: ['members', 'detail', memberId],
    queryFn: ({ signal }) => membersService.getMember(memberId, signal),
    gcTime: 0,
  });
  return useOnlineResult(query);
}
