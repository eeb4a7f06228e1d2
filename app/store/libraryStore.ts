import { Mutex } from 'async-mutex';
import { dequal } from 'dequal/lite';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CreationRefusal, findCreationRefusal, type ProStatus } from '@/core/entitlement/entitlement';
import { moveItems, setFolder } from '@/core/library/folders';
import {
  addSlipEntry,
  type FolderId,
  getFolder,
  type ItemSelection,
  type LibraryIndex,
} from '@/core/library/libraryIndex';
import { getSlip, type Library } from '@/core/library/queries';
import { purgeItems, restoreItems, selectExpiredBatchRoots, trashItems } from '@/core/library/trash';
import { getSlipContent } from '@/core/slip/slipContent';
import type { AppServices } from '@/interfaces/services.interface';
import type { SlipContent } from '@/schemas/slipSchema';
import { getShardIndex, writeIndex, writeShard } from '@/services/storage/libraryRepository';

type CreationResult = { status: 'created'; slipNumber: number } | { status: CreationRefusal };

/** Each action commits with one write and changes `state` after it. A failed write rejects and changes nothing. */
export interface LibraryStore {
  state: StoreApi<Library>;
  /** The only way to create a slip, and so the only check of the limits. */
  createSlip(content: SlipContent, folderId: FolderId): Promise<CreationResult>;
  saveSlip(slipNumber: number, content: SlipContent): Promise<void>;
  createFolder(name: string, parentId: FolderId): Promise<void>;
  renameFolder(folderId: string, name: string): Promise<void>;
  moveItems(selection: ItemSelection, targetId: FolderId): Promise<void>;
  trashItems(selection: ItemSelection): Promise<void>;
  restoreItems(selection: ItemSelection): Promise<void>;
  purgeItems(selection: ItemSelection): Promise<void>;
  /** Purges expired trash batches and orphaned contents. It never rejects: the next launch retries. */
  collectGarbage(): Promise<void>;
}

export function createLibraryStore(
  { storage, getCurrentTime, createId }: Pick<AppServices, 'storage' | 'getCurrentTime' | 'createId'>,
  library: Library,
  getProStatus: () => ProStatus,
): LibraryStore {
  const state = createStore<Library>(() => library);
  const writeMutex = new Mutex();

  function commitIndex(applyRule: (index: LibraryIndex) => LibraryIndex): Promise<void> {
    return writeMutex.runExclusive(async () => {
      const index = applyRule(state.getState().index);
      await writeIndex(storage, index);
      state.setState({ index });
    });
  }

  async function createSlip(content: SlipContent, folderId: FolderId): Promise<CreationResult> {
    const current = state.getState();
    const refusal = findCreationRefusal(current.index, getProStatus());
    if (refusal) return { status: refusal };

    const number = current.index.nextSlipNumber;
    const createdAt = getCurrentTime().toISOString();
    const slips = new Map(current.slips).set(number, {
      ...content,
      id: createId(),
      number,
      createdAt,
      updatedAt: createdAt,
    });
    const index = addSlipEntry(current.index, folderId);
    await writeShard(storage, slips, getShardIndex(number));
    // Until the index lists it, the slip is an orphan, which no query returns and the next create replaces.
    state.setState({ slips });
    await writeIndex(storage, index);
    state.setState({ index });
    return { status: 'created', slipNumber: number };
  }

  async function saveSlip(slipNumber: number, content: SlipContent): Promise<void> {
    const slip = getSlip(state.getState(), slipNumber);
    if (dequal(getSlipContent(slip), content)) return;
    const slips = new Map(state.getState().slips).set(slipNumber, {
      ...slip,
      ...content,
      updatedAt: getCurrentTime().toISOString(),
    });
    await writeShard(storage, slips, getShardIndex(slipNumber));
    state.setState({ slips });
  }

  /** A failed write leaves contents that the index no longer lists, which the next launch removes. */
  async function removeOrphans(): Promise<void> {
    const { index, slips: allSlips } = state.getState();
    const orphanNumbers = [...allSlips.keys()].filter((slipNumber) => !index.entries.has(slipNumber));
    if (orphanNumbers.length === 0) return;
    const slips = new Map([...allSlips].filter(([slipNumber]) => index.entries.has(slipNumber)));
    state.setState({ slips });
    for (const shardIndex of new Set(orphanNumbers.map(getShardIndex))) {
      await writeShard(storage, slips, shardIndex).catch(() => undefined);
    }
  }

  return {
    state,
    createSlip: (content, folderId) => writeMutex.runExclusive(() => createSlip(content, folderId)),
    saveSlip: (slipNumber, content) => writeMutex.runExclusive(() => saveSlip(slipNumber, content)),
    async createFolder(name, parentId) {
      const id = createId();
      const createdAt = getCurrentTime().toISOString();
      await commitIndex((index) =>
        setFolder(index, { id, name, parentId, createdAt, updatedAt: createdAt, deletedAt: null }),
      );
    },
    renameFolder: (folderId, name) =>
      commitIndex((index) =>
        setFolder(index, { ...getFolder(index, folderId), name, updatedAt: getCurrentTime().toISOString() }),
      ),
    moveItems: (selection, targetId) => commitIndex((index) => moveItems(index, selection, targetId)),
    trashItems: (selection) => commitIndex((index) => trashItems(index, selection, getCurrentTime())),
    restoreItems: (selection) => commitIndex((index) => restoreItems(index, selection)),
    async purgeItems(selection) {
      await commitIndex((index) => purgeItems(index, selection));
      await writeMutex.runExclusive(removeOrphans);
    },
    async collectGarbage() {
      const expiredRoots = selectExpiredBatchRoots(state.getState().index, getCurrentTime());
      if (expiredRoots.slipNumbers.length + expiredRoots.folderIds.length > 0) {
        await commitIndex((index) => purgeItems(index, expiredRoots)).catch(() => undefined);
      }
      await writeMutex.runExclusive(removeOrphans);
    },
  };
}
