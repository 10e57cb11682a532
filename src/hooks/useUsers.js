// Queries of user accounts, and the cache update after a write.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { usePagedQuery } from './usePagedQuery';

const USERS_QUERY_KEY = ['users'];
const USER_LIST_KEY = [...USERS_QUERY_KEY, 'list'];
const getUserKey = userId => [...USERS_QUERY_KEY, 'detail', userId];

export function useUserList(filters) {
  const { usersService } = useServices();
  return usePagedQuery({
    queryKey: [...USER_LIST_KEY, filters],
    fetchPage: (page, signal) => usersService.listUsers({ ...filters, page }, signal),
  });
}

function findListedUser(queryClient, userId) {
  return queryClient
    .getQueriesData({ queryKey: USER_LIST_KEY, type: 'active' })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(user => user.id === userId);
}

/** Starts with the list's copy of the user, and refreshes it. */
export function useUser(userId) {
  const queryClient = useQueryClient();
  const { usersService } = useServices();
  return useQuery({
    queryKey: getUserKey(userId),
    queryFn: ({ signal }) => usersService.getUser(userId, signal),
    initialData: () => findListedUser(queryClient, userId),
    initialDataUpdatedAt: 0,
  });
}

function replaceListedUser(data, user) {
  const pages = data.pages.map(page => ({
    ...page,
    items: page.items.map(item => (item.id === user.id ? user : item)),
  }));
  return { ...data, pages };
}

export function cacheUser(queryClient, user) {
  queryClient.setQueryData(getUserKey(user.id), user);
  queryClient.setQueriesData(
    { queryKey: USER_LIST_KEY },
    data => data && replaceListedUser(data, user),
  );
  queryClient.invalidateQueries({ queryKey: USERS_QUERY_KEY });
}
