import type { Folder } from '@/schemas/librarySchema';

import { type FolderId, getFolder, type ItemSelection, type LibraryIndex, updateItems } from './libraryIndex';
import { sortFolders } from './sorting';

export interface FolderTreeNode {
  folder: Folder;
  depth: number;
}

/** Returns the folders from the top level down to `folderId`. */
export function getFolderPath(index: LibraryIndex, folderId: FolderId): Folder[] {
  const path: Folder[] = [];
  for (let id = folderId; id !== null; id = path[0].parentId) {
    path.unshift(getFolder(index, id));
    if (path.length > index.folders.size)
      throw new RangeError(`ancestors of folder ${folderId} form a cycle`);
  }
  return path;
}

/** Lists the descendants of `parentId` depth first, omitting each subtree whose root fails `isIncluded`. */
export function listFolderTree(
  index: LibraryIndex,
  parentId: FolderId,
  isIncluded: (folder: Folder) => boolean,
): FolderTreeNode[] {
  const folders = [...index.folders.values()].filter(isIncluded);
  const listChildren = (id: FolderId, depth: number): FolderTreeNode[] =>
    sortFolders(folders.filter((folder) => folder.parentId === id)).flatMap((folder) => [
      { folder, depth },
      ...listChildren(folder.id, depth + 1),
    ]);
  return listChildren(parentId, 0);
}

/** Lists the live folders outside the selected folders' subtrees. */
export function listMoveTargets(index: LibraryIndex, { folderIds }: ItemSelection): FolderTreeNode[] {
  return listFolderTree(index, null, ({ id, deletedAt }) => deletedAt === null && !folderIds.includes(id));
}

export function setFolder(index: LibraryIndex, folder: Folder): LibraryIndex {
  return { ...index, folders: new Map(index.folders).set(folder.id, folder) };
}

export function moveItems(index: LibraryIndex, selection: ItemSelection, targetId: FolderId): LibraryIndex {
  const movedAncestor = getFolderPath(index, targetId).find(({ id }) => selection.folderIds.includes(id));
  if (movedAncestor) {
    throw new RangeError(
      `targetId must be outside the subtree of folder ${movedAncestor.id}, received ${targetId}`,
    );
  }
  return updateItems(index, selection, () => ({ folderId: targetId }));
}
