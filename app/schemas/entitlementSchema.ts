import { z } from 'zod';

import { timestampSchema } from './slipSchema';

const productIdSchema = z.enum(['pro_monthly', 'pro_yearly', 'pro_lifetime']);

export const entitlementCacheSchema = z.object({
  isPro: z.boolean(),
  productId: productIdSchema.nullable(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  /** Null until the store has answered once. */
  lastVerifiedAt: timestampSchema.nullable(),
});

export type ProductId = z.infer<typeof productIdSchema>;
export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;
export type Entitlement = Omit<EntitlementCache, 'lastVerifiedAt'>;

export const DEFAULT_ENTITLEMENT_CACHE: EntitlementCache = {
  isPro: false,
  productId: null,
  expiresAt: null,
  lastVerifiedAt: null,
};
