import { useCallback } from 'react';

import { useMessages } from '@/providers/EnvironmentContext';

import { type ToastContent, useToast } from './useToast';

type ReportWrite = (write: Promise<unknown>, successToast?: Omit<ToastContent, 'tone'>) => Promise<boolean>;

/** Returns a function that awaits a store action, shows its outcome and resolves to whether it succeeded. */
export function useWriteOutcome(): ReportWrite {
  const showToast = useToast();
  const { common } = useMessages();
  return useCallback(
    async (write, successToast) => {
      try {
        await write;
      } catch {
        showToast({ tone: 'error', message: common.saveFailed });
        return false;
      }
      if (successToast) showToast({ tone: 'success', ...successToast });
      return true;
    },
    [showToast, common],
  );
}
