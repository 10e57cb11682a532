import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../utils/errorMessages';

/** Wraps a button's async `action`. `run` never rejects, and ignores a second tap while pending. */
export function useAsyncAction(action) {
  const { t } = useTranslation();
  const [{ isPending, error }, setState] = useState({ isPending: false, error: null });
  // A second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);

  async function run(...args) {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setState({ isPending: true, error: null });
    try {
      await action(...args);
      setState({ isPending: false, error: null });
    } catch (actionError) {
      setState({ isPending: false, error: actionError });
    } finally {
      isPendingRef.current = false;
    }
  }

  return { run, isPending, error, errorMessage: error && getErrorMessage(t, error) };
}
