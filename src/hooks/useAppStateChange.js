import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener(isActive)` when the app enters or leaves the foreground. */
export function useAppStateChange(listener) {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      notifyListener(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
