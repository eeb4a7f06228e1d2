import { BillingError, type BillingService, type Product } from '@/interfaces/billing.interface';
import type { Entitlement, ProductId } from '@/schemas/entitlementSchema';
import { addMonths } from 'date-fns/addMonths';

import { delayIfSlow, type Switches } from './switches';

const PRODUCTS: Product[] = [
  { id: 'pro_monthly', price: '¥300' },
  { id: 'pro_yearly', price: '¥2,400' },
  { id: 'pro_lifetime', price: '¥4,800' },
];
const DURATIONS_IN_MONTHS: Record<ProductId, number | null> = {
  pro_monthly: 1,
  pro_yearly: 12,
  pro_lifetime: null,
};

/** Keeps the entitlement in memory, so a reload forgets a purchase. */
export function createFakeBilling(switches: Switches, getCurrentTime: () => Date): BillingService {
  let entitlement: Entitlement = { isPro: false, productId: null, expiresAt: null };

  async function connectToStore(): Promise<void> {
    await delayIfSlow(switches.billingSlow);
    if (switches.billingUnreachable) throw new BillingError('unreachable');
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connectToStore();
    return entitlement;
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async getProducts() {
      await connectToStore();
      return PRODUCTS;
    },
    async purchase(productId) {
      await connectToStore();
      if (switches.billingCancelled) throw new BillingError('cancelled');
      if (switches.billingDeclined) throw new BillingError('declined');
      const monthCount = DURATIONS_IN_MONTHS[productId];
      entitlement = {
        isPro: true,
        productId,
        expiresAt: monthCount === null ? null : addMonths(getCurrentTime(), monthCount).toISOString(),
      };
      return entitlement;
    },
  };
}
