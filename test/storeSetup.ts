import { loadStores } from '@/store/stores';

import { createFakeBilling } from '../dev/billing.fake';
import { writeSampleData } from '../dev/samples/libraries';
import { createMemoryStorage } from '../dev/storage.fake';

export const NOW = new Date('2027-01-09T10:00:00+09:00');

export const PRO_CACHE = {
  isPro: true,
  productId: 'pro_lifetime',
  expiresAt: null,
  lastVerifiedAt: NOW.toISOString(),
};

/** Returns the stored values of a library that holds `data`. */
export async function createDocuments(data) {
  const documents = new Map();
  await writeSampleData(createMemoryStorage(documents), data);
  return documents;
}

export function createStoreServices(documents, overrides = {}) {
  let idCount = 0;
  return {
    storage: createMemoryStorage(documents),
    billing: createFakeBilling({}, () => NOW),
    getCurrentTime: () => NOW,
    createId: () => `id-${++idCount}`,
    ...overrides,
  };
}

export function launchStores(documents, overrides) {
  return loadStores(createStoreServices(documents, overrides));
}

/** Relaunches on a copy of `documents` and returns everything that was loaded. */
export async function readStoredState(documents) {
  const { library, lists, settings, entitlement } = await launchStores(new Map(documents));
  return {
    ...library.state.getState(),
    lists: lists.state.getState(),
    settings: settings.state.getState(),
    entitlement: entitlement.state.getState(),
  };
}
