import { millisecondsInDay } from 'date-fns/constants';

import type { EntitlementCache } from '@/schemas/entitlementSchema';

import { type LibraryIndex, MAX_STORED_SLIP_COUNT } from '../library/libraryIndex';
import { countLiveSlips } from '../library/queries';

export const FREE_SLIP_LIMIT = 20;
const OFFLINE_GRACE_DAYS = 7;

/** `unverified` is an unexpired purchase that the store has not confirmed within the grace period. */
export type ProStatus = 'free' | 'pro' | 'unverified';

export type CreationRefusal = 'freeLimit' | 'storageLimit';

export function getProStatus({ isPro, expiresAt, lastVerifiedAt }: EntitlementCache, now: Date): ProStatus {
  if (!isPro || lastVerifiedAt === null) return 'free';
  if (expiresAt !== null && now.getTime() >= Date.parse(expiresAt)) return 'free';
  const cacheAgeMs = now.getTime() - Date.parse(lastVerifiedAt);
  return cacheAgeMs > OFFLINE_GRACE_DAYS * millisecondsInDay ? 'unverified' : 'pro';
}

export function findCreationRefusal(index: LibraryIndex, proStatus: ProStatus): CreationRefusal | null {
  if (index.entries.size >= MAX_STORED_SLIP_COUNT) return 'storageLimit';
  return proStatus !== 'pro' && countLiveSlips(index) >= FREE_SLIP_LIMIT ? 'freeLimit' : null;
}
