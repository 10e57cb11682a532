import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../utils/errorMessages';
import { showToast } from '../utils/showToast';
import { useRefocusEffect } from './useRefocusEffect';

/** Refetches `query` when the screen regains focus, and returns a pull-to-refresh handler. */
export function useRefresh({ isEnabled, refetch }) {
  const { t } = useTranslation();
  useRefocusEffect(() => isEnabled && refetch());

  return async function refreshQuery() {
    const { error } = await refetch();
    if (error) {
      showToast(getErrorMessage(t, error), 'error');
    }
  };
}
