import { dequal } from 'dequal/lite';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppStateChange } from './useAppStateChange';

const AUTOSAVE_DELAY_MS = 500;
const RETRY_DELAY_MS = 3000;

export type SaveStatus = 'saved' | 'saving' | 'failed';

export interface Autosave {
  saveStatus: SaveStatus;
  /** Saves now and resolves to whether the value is stored. */
  flushChanges(): Promise<boolean>;
}

/**
 * Saves `value` after a pause, on backgrounding and on unmount, and retries after a failure.
 * `saveValue` must skip a value that is already stored.
 */
export function useAutosave<Value>(value: Value, saveValue: (value: Value) => Promise<void>): Autosave {
  const [savedValue, setSavedValue] = useState(value);
  const [failureCount, setFailureCount] = useState(0);
  const isDirty = !dequal(value, savedValue);

  // It saves even a clean value, because an earlier save of another value can still be in flight.
  async function flushChanges(): Promise<boolean> {
    try {
      await saveValue(value);
    } catch {
      setFailureCount((count) => count + 1);
      return false;
    }
    setSavedValue(value);
    setFailureCount(0);
    return true;
  }

  const flushLatestChanges = useEffectEvent(flushChanges);

  useEffect(() => {
    if (!isDirty) return undefined;
    const timer = setTimeout(
      () => void flushLatestChanges(),
      failureCount > 0 ? RETRY_DELAY_MS : AUTOSAVE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [value, isDirty, failureCount]);

  useEffect(() => () => void flushLatestChanges(), []);

  useAppStateChange((isActive) => {
    if (!isActive) void flushChanges();
  });

  const unsavedStatus = failureCount > 0 ? 'failed' : 'saving';
  return { saveStatus: isDirty ? unsavedStatus : 'saved', flushChanges };
}
