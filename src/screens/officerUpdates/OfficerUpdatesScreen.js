// The user's officer updates, or everyone's, newest first. An administrator can filter by affiliate.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AffiliateFilterChip } from '../../components/affiliates/AffiliateFilterChip';
import { OfficerUpdateRow } from '../../components/officerUpdates/OfficerUpdateRow';
import { SubmissionListView } from '../../components/submissions/SubmissionListView';
import { FilterChipRow, SegmentedControl } from '../../components/ui';
import { usePermission, useProfile } from '../../context/SessionContext';

const AUTHOR_FILTERS = ['mine', 'all'];

function getEntryTimestamp({ draft, submission }) {
  return draft ? draft.lastSavedAt : submission.createdAt;
}

export const OfficerUpdatesScreen = () => {
  const { t } = useTranslation('officerUpdates');
  const profile = useProfile();
  const canFilterByAffiliate = usePermission('allAffiliates.access');
  const [authorFilter, setAuthorFilter] = useState('mine');
  const [affiliateId, setAffiliateId] = useState(profile.affiliateId);

  return (
    <SubmissionListView
      kind="officer_update"
      filters={{
        affiliateId: affiliateId ?? undefined,
        authorId: authorFilter === 'mine' ? profile.id : undefined,
      }}
      title={t('common:features.officerUpdates')}
      controls={
        <>
          <SegmentedControl
            label={t('filter.label')}
            options={AUTHOR_FILTERS.map(value => ({ value, label: t(`filter.${value}`) }))}
            value={authorFilter}
            onChange={setAuthorFilter}
          />
          {canFilterByAffiliate && (
            <FilterChipRow>
              <AffiliateFilterChip value={affiliateId} onChange={setAffiliateId} />
            </FilterChipRow>
          )}
        </>
      }
      Row={OfficerUpdateRow}
      compareEntries={(a, b) => getEntryTimestamp(b).localeCompare(getEntryTimestamp(a))}
      emptyText={{
        icon: 'award',
        title: t(`empty.${authorFilter}.title`),
        message: t(`empty.${authorFilter}.message`),
      }}
      newLabel={t('newUpdate')}
    />
  );
};
