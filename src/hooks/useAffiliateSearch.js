import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { searchAffiliates } from '../services/directorySearch';

/**
 * Searches `directory`, which is undefined until it is downloaded. `type` limits the result.
 * @returns {import('../services/directorySearch').AffiliateMatch[]}
 */
export function useAffiliateSearch(directory, searchText, type) {
  const { t } = useTranslation('directory');
  return useMemo(() => {
    const keywordsByType = t('typeKeywords', { returnObjects: true });
    const matches = searchAffiliates(directory?.items ?? [], searchText, keywordsByType);
    return type ? matches.filter(({ affiliate }) => affiliate.type === type) : matches;
  }, [directory, searchText, t, type]);
}
