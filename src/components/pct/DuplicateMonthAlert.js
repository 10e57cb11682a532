// Warns that the form's month is already taken. It does not block: the server decides.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAffiliateReports } from '../../hooks/useAffiliateReports';
import { useFormatters } from '../../hooks/useFormatters';
import { useStore } from '../../hooks/useStore';
import { isDraftForMonth } from '../../services/reportHistory';
import { InlineAlert } from '../ui';

export const DuplicateMonthAlert = ({ draft }) => {
  const { t } = useTranslation('pct');
  const { formatMonth } = useFormatters();
  const [affiliateId, month] = useWatch({ name: ['affiliateId', 'month'] });
  const reports = useAffiliateReports(affiliateId).data?.items ?? [];

  const hasOtherReport = reports.some(
    report => report.month === month && report.id !== draft.serverId,
  );
  const hasOtherDraft = useStore(useServices().draftsService.store, ({ drafts }) =>
    drafts.some(
      other => other.localId !== draft.localId && isDraftForMonth(other, affiliateId, month),
    ),
  );

  if (!hasOtherReport && !hasOtherDraft) {
    return null;
  }
  return (
    <InlineAlert
      tone="warning"
      message={t(hasOtherReport ? 'duplicateReport' : 'duplicateDraft', {
        month: formatMonth(month),
      })}
    />
  );
};
