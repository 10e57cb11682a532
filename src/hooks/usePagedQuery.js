import { useInfiniteQuery } from '@tanstack/react-query';

// An insertion between two requests repeats a row on the next page.
function mergePages({ pages }) {
  const itemById = new Map(pages.flatMap(page => page.items).map(item => [item.id, item]));
  return { ...pages[0], items: [...itemById.values()] };
}

/** A query of a paged API list. `data` is the first page, with the `items` of every loaded page. */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: 1,
    getNextPageParam: lastPage => (lastPage.hasMore ? lastPage.page + 1 : null),
    select: mergePages,
    ...queryOptions,
  });
}
