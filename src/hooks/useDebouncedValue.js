import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Returns the last `value` that stayed unchanged for DEBOUNCE_DELAY_MS. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);

  return debouncedValue;
}
