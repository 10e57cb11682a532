import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { prepareSearchIndex, searchAffiliates } from '../services/directorySearch';

// After the first rows are painted, and before the first keystroke.
const INDEXING_DELAY_MS = 400;

/**
 * Searches `directory`, which is undefined until it is downloaded. `type` limits the result.
 * @returns {import('../services/directorySearch').AffiliateMatch[]}
 */
export function useAffiliateSearch(directory, searchText, type) {
  const { t } = useTranslation('directory');

  useEffect(() => {
    const affiliates = directory?.items ?? [];
    const timeoutId = setTimeout(() => prepareSearchIndex(affiliates), INDEXING_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [directory]);

  return useMemo(() => {
    const keywordsByType = t('typeKeywords', { returnObjects: true });
    const matches = searchAffiliates(directory?.items ?? [], searchText, keywordsByType);
    return type ? matches.filter(({ affiliate }) => affiliate.type === type) : matches;
  }, [directory, searchText, t, type]);
}
