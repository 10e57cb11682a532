// The affiliates of the downloaded directory that match `searchText` and `type`.
import { useTranslation } from 'react-i18next';
import { useAffiliateSearch } from '../../hooks/useAffiliateSearch';
import { useRefresh } from '../../hooks/useRefresh';
import { isConnectionError } from '../../services/httpClient';
import { RetryAlert } from '../query/RetryAlert';
import { EmptyView, GroupedList } from '../ui';
import { AffiliateRow } from './AffiliateRow';

// Rows have at least two lines, so this many fill the tallest phone.
const INITIAL_ROW_COUNT = 12;

/** Returns a key that is equal for two searches only if they show the same rows. */
function buildListKey(matches) {
  return matches.map(({ affiliate, officer }) => (officer ?? affiliate).id).join();
}

export const DirectoryList = ({ query, searchText, type, selectedId, onSelect }) => {
  const { t } = useTranslation('directory');
  const refreshDirectory = useRefresh(query);
  const { data: directory, error, refetch } = query;
  const matches = useAffiliateSearch(directory, searchText, type);

  // Only an administrator sees this state, because every other user belongs to an affiliate.
  if (directory.items.length === 0) {
    return (
      <EmptyView
        icon="book-open"
        title={t('empty.title')}
        message={t('empty.message')}
        onRefresh={refreshDirectory}
      />
    );
  }
  if (matches.length === 0) {
    return (
      <EmptyView
        icon="search"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        onRefresh={refreshDirectory}
      />
    );
  }

  return (
    <GroupedList
      // Each new result starts at the top, and renders only the first screen of rows.
      key={buildListKey(matches)}
      initialNumToRender={INITIAL_ROW_COUNT}
      header={
        error &&
        !isConnectionError(error) && (
          <RetryAlert title={t('common:load.refreshFailed')} error={error} onRetry={refetch} />
        )
      }
      items={matches}
      keyExtractor={match => match.affiliate.id}
      renderItem={match => (
        <AffiliateRow
          {...match}
          isSelected={match.affiliate.id === selectedId}
          onSelect={onSelect}
        />
      )}
      onRefresh={refreshDirectory}
    />
  );
};
