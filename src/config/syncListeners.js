// What the app does when the server confirms or rejects a queued draft, on any screen.
import { RATES_QUERY_KEY } from '../hooks/useRateSchedule';
import { cacheSubmission } from '../hooks/submissionCache';
import { showToast } from '../utils/showToast';
import { getDraftTitle } from '../utils/submissionText';
import { i18n } from './i18n';

export function createSyncListeners(queryClient) {
  return {
    onConfirmed(draft, submission) {
      cacheSubmission(queryClient, submission);
      showToast(
        i18n.t(`drafts:toast.${draft.requestBody.status}`, { title: getDraftTitle(i18n, draft) }),
      );
    },
    onRejected(draft) {
      // The rejection may be due to rates that this device has not seen.
      queryClient.invalidateQueries({ queryKey: RATES_QUERY_KEY });
      showToast(i18n.t('drafts:toast.failed', { title: getDraftTitle(i18n, draft) }), 'error');
    },
  };
}
