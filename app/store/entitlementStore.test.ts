import { createFakeBilling } from '../../dev/billing.fake';
import { createDocuments, launchStores, NOW, PRO_CACHE, readStoredState } from '../../test/storeSetup';

const NOT_PRO = { isPro: false, productId: null, expiresAt: null };

async function launchEntitlement({ switches = {}, billingOverrides, cache } = {}) {
  const documents = await createDocuments({ entitlement: cache });
  const billing = { ...createFakeBilling(switches, () => NOW), ...billingOverrides };
  return { documents, ...(await launchStores(documents, { billing })).entitlement };
}

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

beforeEach(() => jest.useFakeTimers());

describe('the entitlement store', () => {
  it('caches a purchase with its verification time', async () => {
    const store = await launchEntitlement();

    await store.purchaseProduct('pro_monthly');

    expect((await readStoredState(store.documents)).entitlement).toEqual({
      isPro: true,
      productId: 'pro_monthly',
      expiresAt: '2027-02-09T01:00:00.000Z',
      lastVerifiedAt: '2027-01-09T01:00:00.000Z',
    });
  });

  it.each(['billingCancelled', 'billingDeclined', 'billingUnreachable'])(
    'leaves the entitlement unchanged after a purchase with %s',
    async (switchName) => {
      const store = await launchEntitlement({ switches: { [switchName]: true }, cache: PRO_CACHE });

      await expect(store.purchaseProduct('pro_yearly')).rejects.toThrow('billing request failed');

      expect(store.state.getState()).toEqual(PRO_CACHE);
    },
  );

  it('keeps the cache while the store is unreachable', async () => {
    const store = await launchEntitlement({ switches: { billingUnreachable: true }, cache: PRO_CACHE });

    await store.verifyEntitlement();

    expect(store.state.getState()).toEqual(PRO_CACHE);
  });

  it('drops Pro when the store reports no purchase', async () => {
    const store = await launchEntitlement({ cache: PRO_CACHE });

    await store.verifyEntitlement();

    expect(store.state.getState().isPro).toBe(false);
  });

  it('ignores a late answer that predates a purchase', async () => {
    const store = await launchEntitlement({
      billingOverrides: { getEntitlement: () => resolveAfter(5000, NOT_PRO) },
    });

    void store.verifyEntitlement();
    await store.purchaseProduct('pro_lifetime');
    await jest.advanceTimersByTimeAsync(5000);

    expect(store.state.getState().isPro).toBe(true);
  });

  it.each([
    [9999, 'fulfilled'],
    [10_001, 'rejected'],
  ])('settles a product request that takes %d ms as %s', async (delayMs, expectedStatus) => {
    const store = await launchEntitlement({
      billingOverrides: { getProducts: () => resolveAfter(delayMs, []) },
    });

    const [{ status }] = await Promise.allSettled([
      store.loadProducts(),
      jest.advanceTimersByTimeAsync(delayMs),
    ]);

    expect(status).toBe(expectedStatus);
  });

  it('applies no timeout to the purchase dialog', async () => {
    const store = await launchEntitlement({
      billingOverrides: { purchase: () => resolveAfter(60_000, PRO_CACHE) },
    });

    await Promise.all([store.purchaseProduct('pro_lifetime'), jest.advanceTimersByTimeAsync(60_000)]);

    expect(store.state.getState().isPro).toBe(true);
  });
});
