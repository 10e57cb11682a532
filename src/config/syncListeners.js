// What the app does when the server confirms or rejects a queued draft, on any screen.
import { cacheSubmission } from '../hooks/submissionCache';
import { RATES_QUERY_KEY } from '../hooks/useRateSchedule';
import { navigationRef } from '../navigation/navigationRef';
import { showToast } from '../utils/showToast';
import { getDraftTitle } from '../utils/submissionText';
import { i18n } from './i18n';

function reportOutcome(draft, outcome, toastType) {
  // The draft's status screen shows and announces the outcome itself.
  const isOnStatusScreen =
    navigationRef.isReady() && navigationRef.getCurrentRoute().params?.localId === draft.localId;
  if (!isOnStatusScreen) {
    showToast(i18n.t(`drafts:toast.${outcome}`, { title: getDraftTitle(i18n, draft) }), toastType);
  }
}

export function createSyncListeners(queryClient) {
  return {
    onConfirmed(draft, submission) {
      cacheSubmission(queryClient, submission);
      reportOutcome(draft, draft.requestBody.status, 'success');
    },
    onRejected(draft) {
      // The rejection may be due to rates that this device has not seen.
      queryClient.invalidateQueries({ queryKey: RATES_QUERY_KEY });
      reportOutcome(draft, 'failed', 'error');
    },
  };
}
