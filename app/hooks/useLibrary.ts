import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { Library } from '@/core/library/queries';
import { useStores } from '@/providers/DataContext';

function skipSubscription(): () => void {
  return () => undefined;
}

/** Subscribes only while the screen is focused, so that an autosave does not re-sort the lists under the Editor. */
export function useLibrary(): Library {
  const { subscribe, getState } = useStores().library.state;
  return useSyncExternalStore(useIsFocused() ? subscribe : skipSubscription, getState);
}
