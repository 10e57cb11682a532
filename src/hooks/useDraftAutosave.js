import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { createAutosaver } from '../services/autosaver';
import { useAppStateChange } from './useAppStateChange';

/** Saves `form` into `draft` as it changes, on leaving the screen and on leaving the app. */
export function useDraftAutosave({ subscribe }, draft) {
  const { draftsService } = useServices();
  const [autosaver] = useState(() => createAutosaver(draftsService, draft));

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => autosaver.scheduleSave(values),
    });
    return () => {
      unsubscribe();
      autosaver.flushSave();
    };
  }, [autosaver, subscribe]);

  useAppStateChange(isActive => !isActive && autosaver.flushSave());

  return autosaver;
}
