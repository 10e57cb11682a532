// The submitted reports and officer updates that wait for an administrator, oldest first.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/query/PagedList';
import { SubmissionListLayout } from '../../components/submissions/SubmissionListLayout';
import { ListItem, SegmentedControl } from '../../components/ui';
import { useListSelection } from '../../hooks/useListSelection';
import { getDetailParams } from '../../hooks/useSubmissionNavigation';
import { useReviewQueue } from '../../hooks/useSubmissions';
import { ROUTES } from '../../navigation/routes';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { joinTexts } from '../../utils/joinTexts';
import { formatDaysAgo } from '../../utils/relativeTime';
import { formatReportTotal, getSubmissionTitle, ICON_BY_KIND } from '../../utils/submissionText';

const KIND_FILTERS = ['all', 'pct_report', 'officer_update'];

export const ReviewQueueScreen = () => {
  const { t, i18n } = useTranslation('review');
  const [kindFilter, setKindFilter] = useState('all');
  const listSelection = useListSelection(ROUTES.submissionDetail);
  const query = useReviewQueue(kindFilter === 'all' ? undefined : kindFilter);
  const unfilteredQuery = useReviewQueue();

  const countByKind = (query.data ?? unfilteredQuery.data)?.countByKind;
  const countByFilter = countByKind && {
    ...countByKind,
    all: countByKind.pct_report + countByKind.officer_update,
  };
  const filterOptions = KIND_FILTERS.map(value => ({
    value,
    label: countByFilter ? `${t(`filter.${value}`)} ${countByFilter[value]}` : t(`filter.${value}`),
  }));

  const renderSubmission = submission => (
    <ListItem
      icon={ICON_BY_KIND[submission.kind]}
      title={joinTexts(
        getAffiliateLabel(t, submission.affiliate),
        getSubmissionTitle(i18n, submission),
      )}
      subtitle={joinTexts(
        submission.kind === 'pct_report'
          ? formatReportTotal(i18n, submission.totalCents)
          : submission.personName,
        formatDaysAgo(i18n, submission.submittedAt),
      )}
      hasChevron={false}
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
