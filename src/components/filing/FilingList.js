// A month's summary, the status filter, and the affiliates that the filter selects.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks/useRefresh';
import { FILING_FILTERS, filterFilingItems } from '../../services/filingFilters';
import { QueryView } from '../query/QueryView';
import { RetryAlert } from '../query/RetryAlert';
import { EmptyView, GroupedList, InlineAlert, SegmentedControl, Skeleton } from '../ui';
import { FilingRow } from './FilingRow';
import { FilingSummary } from './FilingSummary';

/** `query` comes from useFilingStatus, and `selection` from useFilingSelection. */
export const FilingList = ({ query, selection }) => {
  const { t } = useTranslation('filing');
  const [filter, setFilter] = useState('missing');
  const refreshList = useRefresh(query);
  const { error, refetch } = query;

  const renderItem = item => (
    <FilingRow
      item={item}
      isSelected={
        item.reportId === selection.reportId || item.affiliateId === selection.affiliateId
      }
      onPress={() => selection.selectItem(item)}
    />
  );

  const renderHeader = filingStatus => (
    <>
      {error && (
        <RetryAlert title={t('common:load.refreshFailed')} error={error} onRetry={refetch} />
      )}
      <FilingSummary filingStatus={filingStatus} />
      <SegmentedControl
        label={t('filterLabel')}
        options={FILING_FILTERS.map(value => ({ value, label: t(`groups.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  const renderList = filingStatus => {
    if (filingStatus.items.length === 0) {
      return (
        <EmptyView
          icon="calendar"
          title={t('empty.title')}
          message={t('empty.message')}
          onRefresh={refreshList}
        />
      );
    }
    const items = filterFilingItems(filingStatus.items, filter);
    return (
      <GroupedList
        key={filingStatus.month}
        items={items}
        keyExtractor={item => item.affiliateId}
        renderItem={renderItem}
        getGroupTitle={filter === 'filed' ? item => t(`groups.${item.status}`) : undefined}
        header={renderHeader(filingStatus)}
        footer={
          items.length === 0 && (
            <InlineAlert
              tone={filter === 'missing' ? 'success' : 'info'}
              message={t(`noMatches.${filter}`)}
            />
          )
        }
        onRefresh={refreshList}
      />
    );
  };

  return (
    <QueryView query={query} skeleton={<Skeleton hasCard />}>
      {renderList}
    </QueryView>
  );
};
