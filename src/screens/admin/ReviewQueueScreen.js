// The submitted reports and officer updates that wait for an administrator, oldest first.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/query/PagedList';
import { ReviewQueueRow } from '../../components/review/ReviewQueueRow';
import { SubmissionListLayout } from '../../components/submissions/SubmissionListLayout';
import { SegmentedControl } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useListSelection } from '../../hooks/useListSelection';
import { getDetailParams } from '../../hooks/useSubmissionNavigation';
import { useReviewQueue } from '../../hooks/useSubmissions';
import { ROUTES } from '../../navigation/routes';

const KIND_FILTERS = ['all', 'pct_report', 'officer_update'];

export const ReviewQueueScreen = () => {
  const { t } = useTranslation('review');
  const { formatInteger } = useFormatters();
  const [kindFilter, setKindFilter] = useState('all');
  const listSelection = useListSelection(ROUTES.submissionDetail);
  const query = useReviewQueue(kindFilter === 'all' ? undefined : kindFilter);
  const unfilteredQuery = useReviewQueue();

  const countByKind = (query.data ?? unfilteredQuery.data)?.countByKind;
  const countByFilter = countByKind && {
    ...countByKind,
    all: countByKind.pct_report + countByKind.officer_update,
  };
  const filterOptions = KIND_FILTERS.map(value => {
    const name = t(`filter.${value}`);
    return {
      value,
      label: countByFilter ? `${name} ${formatInteger(countByFilter[value])}` : name,
    };
  });

  const renderSubmission = submission => (
    <ReviewQueueRow
      submission={submission}
      isSelected={submission.id === listSelection.selection?.id}
      onPress={() => listSelection.selectItem(getDetailParams(submission))}
    />
  );

  return (
    <SubmissionListLayout
      title={t('common:features.reviewQueue')}
      icon="inbox"
      listSelection={listSelection}
      isListed={summary => kindFilter === 'all' || summary.kind === kindFilter}
      controls={
        <SegmentedControl
          label={t('filter.label')}
          options={filterOptions}
          value={kindFilter}
          onChange={setKindFilter}
        />
      }
    >
      <PagedList
        key={kindFilter}
        query={query}
        renderItem={renderSubmission}
        emptyText={{
          icon: 'check',
          tone: 'success',
          title: t(`empty.title.${kindFilter}`),
          message: t('empty.message'),
        }}
      />
    </SubmissionListLayout>
  );
};
