import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/SessionContext';
import { useIsOffline } from '../../context/OfflineContext';
import { useAffiliateSummary } from '../../hooks/useDirectory';
import { useDrafts } from '../../hooks/useDrafts';
import { useRateSchedule } from '../../hooks/useRateSchedule';
import { buildPctContent, findPctTotals } from '../../services/pctReportForm';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { getDraftErrorMessage } from '../../utils/errorMessages';
import { formatRecentTime } from '../../utils/relativeTime';
import { formatReportTotal, getDraftTitle } from '../../utils/submissionText';

/** A queued report keeps the total that was signed, even if the rates have changed since. */
function findDraftTotals({ kind, requestBody, payload }, rates) {
  return kind === 'pct_report'
    ? findPctTotals(requestBody ?? buildPctContent(payload, rates))
    : null;
}

/** Returns the texts that describe `draft` in a row. `hasProblem` marks `stateText` as an error. */
export function useDraftText(draft) {
  const { t, i18n } = useTranslation('drafts');
  const isOffline = useIsOffline();
  const isOwnAffiliate = useProfile().affiliateId === draft.affiliateId;
  const affiliate = useAffiliateSummary(draft.affiliateId);
  const totals = findDraftTotals(draft, useRateSchedule().data?.items ?? []);
  const isUnsaved = useDrafts().unsavedIds.includes(draft.localId);

  const getStateText = () => {
    switch (draft.syncState) {
      case 'editing':
        return isUnsaved
          ? t('notSaved')
          : t('savedAt', { time: formatRecentTime(i18n, draft.lastSavedAt) });
      case 'failed':
        return getDraftErrorMessage(t, draft);
      default:
        return t(isOffline ? 'sendsOnReconnect' : 'sendsAutomatically');
    }
  };

  return {
    title: getDraftTitle(i18n, draft),
    affiliateLabel: affiliate && !isOwnAffiliate ? getAffiliateLabel(t, affiliate) : null,
    amountText: totals && formatReportTotal(i18n, totals.totalCents),
    stateText: getStateText(),
    hasProblem: isUnsaved || draft.syncState === 'failed',
  };
}
