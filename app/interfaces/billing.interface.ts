import type { Entitlement, ProductId } from '@/schemas/entitlementSchema';

export interface Product {
  id: ProductId;
  /** Localised by the store. */
  price: string;
}

export type BillingErrorCode = 'unreachable' | 'cancelled' | 'declined';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`billing request failed with code "${code}"`);
  }
}

/** Every call rejects with a `BillingError`. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  /** Settles when the user leaves the store's purchase dialog. */
  purchase(productId: ProductId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
