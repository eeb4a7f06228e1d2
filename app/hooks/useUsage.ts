import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getProStatus, type ProStatus } from '@/core/entitlement/entitlement';
import { countLiveSlips } from '@/core/library/queries';
import { useStores } from '@/providers/DataContext';
import { useServices } from '@/providers/EnvironmentContext';
import type { Entitlement } from '@/schemas/entitlementSchema';

import { useLibrary } from './useLibrary';

export interface Usage {
  proStatus: ProStatus;
  entitlement: Entitlement;
  liveSlipCount: number;
}

export function useUsage(): Usage {
  const entitlement = useStore(useStores().entitlement.state);
  const { getCurrentTime } = useServices();
  const { index } = useLibrary();
  const liveSlipCount = useMemo(() => countLiveSlips(index), [index]);
  return { proStatus: getProStatus(entitlement, getCurrentTime()), entitlement, liveSlipCount };
}
