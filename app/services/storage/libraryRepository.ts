import { getFolderPath } from '@/core/library/folders';
import { type LibraryIndex, toLibraryDocument, toLibraryIndex } from '@/core/library/libraryIndex';
import type { Library } from '@/core/library/queries';
import type { KeyValueStorage } from '@/interfaces/storage.interface';
import { librarySchema } from '@/schemas/librarySchema';
import { shardSchema, type Slip } from '@/schemas/slipSchema';

import { readDocument, writeDocument } from './documents';

const LIBRARY_KEY = 'library';
const SHARD_KEY_PREFIX = 'slips:';
const SLIPS_PER_SHARD = 100;

export function getShardIndex(slipNumber: number): number {
  return Math.floor(slipNumber / SLIPS_PER_SHARD);
}

export function writeIndex(storage: KeyValueStorage, index: LibraryIndex): Promise<void> {
  return writeDocument(storage, LIBRARY_KEY, toLibraryDocument(index));
}

/** Writes the part of `slips` that belongs to one shard, or removes the shard when that part is empty. */
export function writeShard(
  storage: KeyValueStorage,
  slips: Library['slips'],
  shardIndex: number,
): Promise<void> {
  const key = SHARD_KEY_PREFIX + shardIndex;
  const shardSlips = Array.from({ length: SLIPS_PER_SHARD }, (_, offset) =>
    slips.get(shardIndex * SLIPS_PER_SHARD + offset),
  ).filter(Boolean);
  return shardSlips.length > 0 ? writeDocument(storage, key, { slips: shardSlips }) : storage.removeItem(key);
}

function assertConsistency({ index, slips }: Library): void {
  for (const slipNumber of index.entries.keys()) {
    if (!slips.has(slipNumber))
      throw new Error(`shard ${getShardIndex(slipNumber)} lacks slip ${slipNumber}`);
    if (slipNumber >= index.nextSlipNumber) {
      throw new RangeError(`nextSlipNumber must exceed ${slipNumber}, received ${index.nextSlipNumber}`);
    }
  }
  // getFolderPath throws on a missing parent and on a cycle.
  for (const folderId of index.folders.keys()) getFolderPath(index, folderId);
}

/** Returns null on a fresh install. `slips` can include orphans of an interrupted create or purge. */
export async function readLibrary(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<Library | null> {
  const shardKeys = keys.filter((key) => key.startsWith(SHARD_KEY_PREFIX));
  if (!keys.includes(LIBRARY_KEY)) {
    if (shardKeys.length > 0)
      throw new Error(`document "${LIBRARY_KEY}" is missing beside ${shardKeys.length} shards`);
    return null;
  }

  const index = toLibraryIndex(await readDocument(storage, LIBRARY_KEY, librarySchema));
  const slips = new Map<number, Slip>();
  for (const shard of await Promise.all(shardKeys.map((key) => readDocument(storage, key, shardSchema)))) {
    for (const slip of shard.slips) slips.set(slip.number, slip);
  }
  assertConsistency({ index, slips });
  return { index, slips };
}
