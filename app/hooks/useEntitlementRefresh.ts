import { useEffect } from 'react';

import { useStores } from '@/providers/DataContext';

import { useAppStateChange } from './useAppStateChange';

/** Verifies the entitlement in the background, at launch and on each return to the foreground. */
export function useEntitlementRefresh(): void {
  const { entitlement } = useStores();

  useEffect(() => {
    void entitlement.verifyEntitlement();
  }, [entitlement]);

  useAppStateChange((isActive) => {
    if (isActive) void entitlement.verifyEntitlement();
  });
}
