import { millisecondsInDay } from 'date-fns/constants';

import { getFolderPath } from './folders';
import {
  type FolderId,
  type ItemSelection,
  type LibraryIndex,
  type SlipEntry,
  updateItems,
} from './libraryIndex';

/*
 * A trash batch is a slip or folder with `deletedAt` set (the batch root), plus everything under it that was not
 * deleted earlier. The functions here take selections of batch roots.
 */

const TRASH_RETENTION_DAYS = 30;

export function getDaysLeft(deletedAt: number, now: Date): number {
  const elapsedDays = Math.floor(Math.max(0, now.getTime() - deletedAt) / millisecondsInDay);
  return Math.max(0, TRASH_RETENTION_DAYS - elapsedDays);
}

/** Returns the id of the batch root that `folderId` was deleted with, or undefined for a live folder. */
function findBatchRootId(index: LibraryIndex, folderId: FolderId): string | undefined {
  return getFolderPath(index, folderId).findLast(({ deletedAt }) => deletedAt !== null)?.id;
}

/** Returns the folder that an item deleted from `folderId` is restored to. */
export function getRestoreTarget(index: LibraryIndex, folderId: FolderId): FolderId {
  return findBatchRootId(index, folderId) === undefined ? folderId : null;
}

export function selectBatchRoots(
  index: LibraryIndex,
  isIncluded: (deletedAt: number) => boolean = () => true,
): ItemSelection {
  const matchesItem = ({ deletedAt }: Pick<SlipEntry, 'deletedAt'>): boolean =>
    deletedAt !== null && isIncluded(deletedAt);
  return {
    slipNumbers: [...index.entries]
      .filter(([, entry]) => matchesItem(entry))
      .map(([slipNumber]) => slipNumber),
    folderIds: [...index.folders.values()].filter(matchesItem).map(({ id }) => id),
  };
}

export function selectExpiredBatchRoots(index: LibraryIndex, now: Date): ItemSelection {
  return selectBatchRoots(index, (deletedAt) => getDaysLeft(deletedAt, now) === 0);
}

export function trashItems(index: LibraryIndex, selection: ItemSelection, now: Date): LibraryIndex {
  return updateItems(index, selection, () => ({ deletedAt: now.getTime() }));
}

export function restoreItems(index: LibraryIndex, selection: ItemSelection): LibraryIndex {
  const undeletedIndex = updateItems(index, selection, () => ({ deletedAt: null }));
  return updateItems(undeletedIndex, selection, ({ folderId }) => ({
    folderId: getRestoreTarget(undeletedIndex, folderId),
  }));
}

/** Removes whole batches. Another batch inside a removed folder stays in the trash, under the root folder. */
export function purgeItems(index: LibraryIndex, selection: ItemSelection): LibraryIndex {
  const rootFolderIds = new Set<string | undefined>(selection.folderIds);
  const purgedFolderIds = new Set<FolderId>(
    [...index.folders.keys()].filter((id) => rootFolderIds.has(findBatchRootId(index, id))),
  );
  const rootSlipNumbers = new Set(selection.slipNumbers);

  const folders = new Map(index.folders);
  index.folders.forEach((folder, id) => {
    if (purgedFolderIds.has(id)) folders.delete(id);
    else if (purgedFolderIds.has(folder.parentId)) folders.set(id, { ...folder, parentId: null });
  });

  const entries = new Map(index.entries);
  index.entries.forEach((entry, slipNumber) => {
    const isInPurgedFolder = purgedFolderIds.has(entry.folderId);
    const isPurged = entry.deletedAt === null ? isInPurgedFolder : rootSlipNumbers.has(slipNumber);
    if (isPurged) entries.delete(slipNumber);
    else if (isInPurgedFolder) entries.set(slipNumber, { ...entry, folderId: null });
  });
  return { ...index, folders, entries };
}
