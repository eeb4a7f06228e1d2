import { createStore, type StoreApi } from 'zustand/vanilla';

import { BillingError, type Product } from '@/interfaces/billing.interface';
import type { AppServices } from '@/interfaces/services.interface';
import {
  type Entitlement,
  type EntitlementCache,
  entitlementCacheSchema,
  type ProductId,
} from '@/schemas/entitlementSchema';

const BILLING_TIMEOUT_MS = 10_000;

export interface EntitlementStore {
  state: StoreApi<EntitlementCache>;
  loadProducts(): Promise<Product[]>;
  /** Never rejects: the cache applies while the store is unreachable. */
  verifyEntitlement(): Promise<void>;
  purchaseProduct(productId: ProductId): Promise<void>;
  restorePurchases(): Promise<void>;
}

function applyTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('unreachable')), BILLING_TIMEOUT_MS);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createEntitlementStore(
  { billing, getCurrentTime }: Pick<AppServices, 'billing' | 'getCurrentTime'>,
  initialCache: EntitlementCache,
  writeCache: (cache: EntitlementCache) => Promise<void>,
): EntitlementStore {
  const state = createStore<EntitlementCache>(() => initialCache);
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  /** Ignores a response that is older than the one in the cache. */
  async function applyResponse(entitlement: Entitlement, sequenceNumber: number): Promise<void> {
    if (sequenceNumber < appliedSequenceNumber) return;
    // Parsing rejects a malformed response that would make the stored document unreadable.
    const cache = entitlementCacheSchema.parse({
      ...entitlement,
      lastVerifiedAt: getCurrentTime().toISOString(),
    });
    appliedSequenceNumber = sequenceNumber;
    state.setState(cache);
    // The store keeps the purchase, so a failed cache write must not fail it. The next verification rewrites it.
    await writeCache(cache).catch(() => undefined);
  }

  async function queryEntitlement(sendRequest: () => Promise<Entitlement>): Promise<void> {
    const sequenceNumber = ++lastSequenceNumber;
    await applyResponse(await applyTimeout(sendRequest()), sequenceNumber);
  }

  return {
    state,
    loadProducts: () => applyTimeout(billing.getProducts()),
    verifyEntitlement: () => queryEntitlement(() => billing.getEntitlement()).catch(() => undefined),
    restorePurchases: () => queryEntitlement(() => billing.restore()),
    async purchaseProduct(productId) {
      // No timeout: the user is in the store's dialog. The result outranks every query sent before it arrives.
      const entitlement = await billing.purchase(productId);
      await applyResponse(entitlement, ++lastSequenceNumber);
    },
  };
}
