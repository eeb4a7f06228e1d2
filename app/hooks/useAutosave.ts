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

/** Saves `value` after a pause, on backgrounding and on unmount, and retries after a failure. */
export function useAutosave<Value>(value: Value, saveValue: (value: Value) => Promise<void>): Autosave {
  const [savedValue, setSavedValue] = useState(value);
  const [failureCount, setFailureCount] = useState(0);
  const isDirty = value !== savedValue;

  async function flushChanges(): Promise<boolean> {
    if (!isDirty) return true;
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
    if (value === savedValue) return undefined;
    const timer = setTimeout(
      () => void flushLatestChanges(),
      failureCount > 0 ? RETRY_DELAY_MS : AUTOSAVE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [value, savedValue, failureCount]);

  useEffect(() => () => void flushLatestChanges(), []);

  useAppStateChange((isActive) => {
    if (!isActive) void flushChanges();
  });

  const unsavedStatus = failureCount > 0 ? 'failed' : 'saving';
  return { saveStatus: isDirty ? unsavedStatus : 'saved', flushChanges };
}
