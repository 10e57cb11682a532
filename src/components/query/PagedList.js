// A GroupedList of a usePagedQuery result, with its loading, error, empty and next-page states.
// `items` overrides the query's items, and `emptyText` holds the props of the EmptyView.
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useRefresh } from '../../hooks/useRefresh';
import { isConnectionError } from '../../services/httpClient';
import { EmptyView, GroupedList, Skeleton } from '../ui';
import { QueryView } from './QueryView';
import { RetryAlert } from './RetryAlert';

export const PagedList = ({
  query,
  items = query.data?.items ?? [],
  header,
  skeleton = <Skeleton />,
  emptyText,
  offlineText,
  ...listProps
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refreshList = useRefresh(query);
  const { data, error, hasNextPage, isFetching, isFetchNextPageError } = query;

  if (items.length === 0) {
    return (
      <QueryView query={query} skeleton={skeleton} offlineText={offlineText}>
        {() => <EmptyView {...emptyText} onRefresh={refreshList} />}
      </QueryView>
    );
  }

  const loadNextPage = () => {
    if (hasNextPage && !isFetchNextPageError) {
      query.fetchNextPage();
    }
  };

  const renderFooter = () => {
    if (query.isFetchingNextPage || query.isLoading) {
      return <ActivityIndicator color={colors.link} aria-label={t('ui:loading')} />;
    }
    return (
      isFetchNextPageError && (
        <RetryAlert title={t('load.nextPageFailed')} error={error} onRetry={query.fetchNextPage} />
      )
    );
  };

  // The offline banner already explains a cached list.
  const isExplained = isFetchNextPageError || (data !== undefined && isConnectionError(error));
  const refreshAlert = error && !isExplained && (
    <RetryAlert title={t('load.refreshFailed')} error={error} onRetry={query.refetch} />
  );

  return (
    <GroupedList
      items={items}
      header={
        (refreshAlert || header) && (
          <>
            {refreshAlert}
            {header}
          </>
        )
      }
      footer={renderFooter()}
      onRefresh={refreshList}
      onEndReached={isFetching ? undefined : loadNextPage}
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
};
