import type { z } from 'zod';

import { getProStatus } from '@/core/entitlement/entitlement';
import { EMPTY_INDEX } from '@/core/library/libraryIndex';
import type { AppServices } from '@/interfaces/services.interface';
import { DEFAULT_ENTITLEMENT_CACHE, entitlementCacheSchema } from '@/schemas/entitlementSchema';
import { DEFAULT_LISTS, type Lists, listsSchema } from '@/schemas/listsSchema';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/schemas/settingsSchema';
import { readDocument, writeDocument } from '@/services/storage/documents';
import { readLibrary, writeIndex } from '@/services/storage/libraryRepository';

import { createDocumentStore, type DocumentStore } from './documentStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createLibraryStore, type LibraryStore } from './libraryStore';

export interface Stores {
  library: LibraryStore;
  lists: DocumentStore<Lists>;
  settings: DocumentStore<Settings>;
  entitlement: EntitlementStore;
}

export type StoreServices = Pick<AppServices, 'storage' | 'billing' | 'getCurrentTime' | 'createId'>;

/** Rejects, before any write, when a document is unreadable. Without stores nothing can overwrite it. */
export async function loadStores(services: StoreServices): Promise<Stores> {
  const { storage } = services;
  const keys = await storage.getAllKeys();
  const readOptional = async <Value>(
    key: string,
    schema: z.ZodType<Value>,
    defaultValue: Value,
  ): Promise<Value> => (keys.includes(key) ? readDocument(storage, key, schema) : defaultValue);

  const [storedLibrary, lists, settings, entitlementCache] = await Promise.all([
    readLibrary(storage, keys),
    readOptional('lists', listsSchema, DEFAULT_LISTS),
    readOptional('settings', settingsSchema, DEFAULT_SETTINGS),
    readOptional('entitlement', entitlementCacheSchema, DEFAULT_ENTITLEMENT_CACHE),
  ]);
  // Writing the index before any shard makes "shards without an index" a reliable sign of lost data.
  if (!storedLibrary) await writeIndex(storage, EMPTY_INDEX);

  const entitlement = createEntitlementStore(services, entitlementCache, (cache) =>
    writeDocument(storage, 'entitlement', cache),
  );
  const library = createLibraryStore(
    services,
    storedLibrary ?? { index: EMPTY_INDEX, slips: new Map() },
    () => getProStatus(entitlement.state.getState(), services.getCurrentTime()),
  );
  await library.collectGarbage();

  return {
    library,
    entitlement,
    lists: createDocumentStore(lists, (value) => writeDocument(storage, 'lists', value)),
    settings: createDocumentStore(settings, (value) => writeDocument(storage, 'settings', value)),
  };
}
