import { useCallback, useRef } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../context/DeviceAdaptersContext';
import { getErrorMessage } from '../utils/errorMessages';
import { showToast } from '../utils/showToast';
import { useAsyncAction } from './useAsyncAction';

/** An async action that opens the share sheet for the file from `downloadFile(signal)`. */
export function useShareFile(downloadFile) {
  const { t } = useTranslation();
  const { shareFile } = useDeviceAdapters();
  const controllerRef = useRef(null);

  // Otherwise a slow download would open the share sheet over another screen.
  useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));

  return useAsyncAction(async () => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      await shareFile(await downloadFile(signal));
    } catch (error) {
      if (!signal.aborted) {
        showToast(getErrorMessage(t, error), 'error');
      }
    }
  });
}
