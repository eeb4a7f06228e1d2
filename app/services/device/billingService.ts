import { BillingError, type BillingService } from '@/interfaces/billing.interface';

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new BillingError('unreachable'));
}

/** The app stores are not wired, so this never grants Pro. docs/release.md specifies the store adapter. */
export const billingService: BillingService = {
  getProducts: rejectAsUnreachable,
  purchase: rejectAsUnreachable,
  restore: rejectAsUnreachable,
  getEntitlement: rejectAsUnreachable,
};
