// Offers the counts of the last signed report before `month`, and those of today's roster.
import { useTranslation } from 'react-i18next';
import { countMembers } from '../../../server/contract/pctTotals';
import { useAffiliateReports } from '../../hooks/useAffiliateReports';
import { useRosterCounts } from '../../hooks/useRosterCounts';
import { findLatestSignedReport } from '../../services/reportHistory';
import { getReportTitle } from '../../utils/submissionText';
import { RetryAlert } from '../query/RetryAlert';
import { AppText, BottomSheet, ListItem, ListSection } from '../ui';

export const FillCountsSheet = ({ affiliateId, month, onFill, onClose }) => {
  const { t, i18n } = useTranslation('pct');
  const reports = useAffiliateReports(affiliateId).data?.items ?? [];
  const previousReport = findLatestSignedReport(reports.filter(report => report.month < month));
  const { data: roster, error, refetch } = useRosterCounts(affiliateId);
  const describeLines = lines => t('memberCount', { count: countMembers(lines) });

  return (
    <BottomSheet title={t('fill.title')} onClose={onClose}>
      <ListSection>
        {previousReport ? (
          <ListItem
            icon="file-text"
            title={getReportTitle(i18n, previousReport.month)}
            subtitle={describeLines(previousReport.lines)}
            onPress={() => onFill(previousReport.lines)}
          />
        ) : (
          <ListItem icon="file-text" title={t('fill.noReport')} titleColor="onSurfaceMuted" />
        )}
        {!error && (
          <ListItem
            icon="users"
            title={t('fill.roster')}
            subtitle={roster ? describeLines(roster.items) : t('ui:loading')}
            onPress={roster && (() => onFill(roster.items))}
          />
        )}
      </ListSection>
      {error && <RetryAlert title={t('fill.rosterFailed')} error={error} onRetry={refetch} />}
      <AppText variant="secondary">{t('fill.hint')}</AppText>
    </BottomSheet>
  );
};
