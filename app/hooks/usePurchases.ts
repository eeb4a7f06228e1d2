import { useState } from 'react';

import { getProStatus } from '@/core/entitlement/entitlement';
import { BillingError } from '@/interfaces/billing.interface';
import { useStores } from '@/providers/DataContext';
import { useMessages, useServices } from '@/providers/EnvironmentContext';
import type { ProductId } from '@/schemas/entitlementSchema';

import { useSingleFlight } from './useSingleFlight';
import { useToast } from './useToast';

type BillingRequest = 'purchase' | 'restore';

interface Purchases {
  pendingRequest: BillingRequest | null;
  purchaseProduct(productId: ProductId): void;
  restorePurchases(): void;
}

/** Sends one billing request at a time and shows its outcome. */
export function usePurchases(): Purchases {
  const { entitlement } = useStores();
  const { getCurrentTime } = useServices();
  const { pro } = useMessages();
  const showToast = useToast();
  const runSingleFlight = useSingleFlight();
  const [pendingRequest, setPendingRequest] = useState<BillingRequest | null>(null);

  async function trackRequest(request: BillingRequest, response: Promise<void>): Promise<void> {
    setPendingRequest(request);
    try {
      await response;
      if (getProStatus(entitlement.state.getState(), getCurrentTime()) === 'pro') {
        showToast({ tone: 'success', message: request === 'purchase' ? pro.purchased : pro.restored });
      } else {
        showToast({
          tone: 'info',
          message: request === 'purchase' ? pro.purchasePending : pro.nothingToRestore,
        });
      }
    } catch (error) {
      const code = error instanceof BillingError ? error.code : 'unreachable';
      showToast({ tone: code === 'cancelled' ? 'info' : 'error', message: pro.errors[code] });
    }
    setPendingRequest(null);
  }

  return {
    pendingRequest,
    purchaseProduct: (productId) =>
      runSingleFlight(() => trackRequest('purchase', entitlement.purchaseProduct(productId))),
    restorePurchases: () => runSingleFlight(() => trackRequest('restore', entitlement.restorePurchases())),
  };
}
