// The PCT reports by month, under the trend chart. An administrator can filter by affiliate.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AffiliateFilterChip } from '../../components/affiliates/AffiliateFilterChip';
import { MemberTrendChart } from '../../components/pct/MemberTrendChart';
import { PctReportRow } from '../../components/pct/PctReportRow';
import { SubmissionListView } from '../../components/submissions/SubmissionListView';
import { FilterChipRow, Skeleton } from '../../components/ui';
import { usePermission, useProfile } from '../../context/SessionContext';
import { useAffiliateReports } from '../../hooks/useAffiliateReports';
import { buildMemberTrend } from '../../services/reportHistory';

function getEntryMonth({ draft, submission }) {
  return draft ? draft.payload.month : submission.month;
}

export const PctReportsScreen = () => {
  const { t } = useTranslation('pct');
  const canFilter = usePermission('allAffiliates.access');
  const [filterAffiliateId, setFilterAffiliateId] = useState(null);
  const affiliateId = useProfile().affiliateId ?? filterAffiliateId;
  const trend = buildMemberTrend(useAffiliateReports(affiliateId).data?.items ?? []);

  return (
    <SubmissionListView
      kind="pct_report"
      filters={{ affiliateId: affiliateId ?? undefined }}
      title={t('common:features.pctReports')}
      controls={
        canFilter && (
          <FilterChipRow>
            <AffiliateFilterChip value={filterAffiliateId} onChange={setFilterAffiliateId} />
          </FilterChipRow>
        )
      }
      header={trend.length > 0 && <MemberTrendChart trend={trend} />}
      skeleton={<Skeleton hasCard={affiliateId !== null} />}
      Row={PctReportRow}
      compareEntries={(a, b) => getEntryMonth(b).localeCompare(getEntryMonth(a))}
      getGroupTitle={entry => getEntryMonth(entry).slice(0, 4)}
      emptyText={{ icon: 'file-text', title: t('empty.title'), message: t('empty.message') }}
      newLabel={t('newReport')}
    />
  );
};
