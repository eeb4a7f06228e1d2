import { useCallback, useRef } from 'react';

/** Returns a function that runs a task unless its previous task is pending, so that a double tap acts once. */
export function useSingleFlight(): (task: () => Promise<unknown>) => Promise<void> {
  const isPendingRef = useRef(false);
  return useCallback(async (task) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await task();
    } finally {
      isPendingRef.current = false;
    }
  }, []);
}
