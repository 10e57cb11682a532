import { useMemo } from 'react';

/** Returns the `affiliates` that match `searchText`, in natural number order. */
export function useAffiliateSearch(affiliates, searchText) {
  return useMemo(() => {
    const query = searchText.trim().toLowerCase();
    return affiliates
      .filter(({ number, name }) => `${number} ${name}`.toLowerCase().includes(query))
      .sort((a, b) => parseInt(a.number, 10) - parseInt(b.number, 10));
  }, [affiliates, searchText]);
}
