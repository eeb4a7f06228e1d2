import type { Folder } from '@/schemas/librarySchema';
import type { Slip } from '@/schemas/slipSchema';

import { listFolderTree } from './folders';
import type { FolderId } from './libraryIndex';
import { getSlip, groupSlipsByFolder, type Library } from './queries';
import { sortSlips } from './sorting';

export type TrashBatchRow =
  | { kind: 'slipBatch'; slip: Slip; deletedAt: number }
  | { kind: 'folderBatch'; folder: Folder; deletedAt: number; slipCount: number };

export type TrashContentRow =
  { kind: 'slip'; slip: Slip; depth: number } | { kind: 'folder'; folder: Folder; depth: number };

export type TrashRow = TrashBatchRow | TrashContentRow;

type TrashBatch = [TrashBatchRow, ...TrashContentRow[]];

export function isBatchRow(row: TrashRow): row is TrashBatchRow {
  return row.kind === 'slipBatch' || row.kind === 'folderBatch';
}

/** Lists each batch, newest first, followed by its contents. */
export function listTrashRows(library: Library): TrashRow[] {
  const { index } = library;
  const slipsByFolder = groupSlipsByFolder(library);
  const listSlipRows = (folderId: FolderId, depth: number): TrashContentRow[] =>
    sortSlips(slipsByFolder.get(folderId) ?? [], 'number').map((slip) => ({ kind: 'slip', slip, depth }));

  const batches: TrashBatch[] = [];
  index.folders.forEach((folder) => {
    if (folder.deletedAt === null) return;
    const subfolderRows = listFolderTree(index, folder.id, ({ deletedAt }) => deletedAt === null).flatMap(
      (node): TrashContentRow[] => [
        { kind: 'folder', ...node },
        ...listSlipRows(node.folder.id, node.depth + 1),
      ],
    );
    const contentRows = [...listSlipRows(folder.id, 0), ...subfolderRows];
    const slipCount = contentRows.filter(({ kind }) => kind === 'slip').length;
    batches.push([{ kind: 'folderBatch', folder, deletedAt: folder.deletedAt, slipCount }, ...contentRows]);
  });
  index.entries.forEach(({ deletedAt }, slipNumber) => {
    if (deletedAt !== null)
      batches.push([{ kind: 'slipBatch', slip: getSlip(library, slipNumber), deletedAt }]);
  });
  return batches.sort(([left], [right]) => right.deletedAt - left.deletedAt).flat();
}
