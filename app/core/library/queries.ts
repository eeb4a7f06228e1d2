import type { Folder } from '@/schemas/librarySchema';
import type { LibrarySort } from '@/schemas/settingsSchema';
import type { Slip } from '@/schemas/slipSchema';

import { getFolderPath } from './folders';
import type { FolderId, ItemSelection, LibraryIndex } from './libraryIndex';
import { sortFolders, sortSlips } from './sorting';
import { sumSlipTotals } from '../slip/amounts';

export interface Library {
  index: LibraryIndex;
  slips: ReadonlyMap<number, Slip>;
}

export interface SlipSummary {
  slipCount: number;
  total: bigint;
}

export interface FolderContents {
  path: Folder[];
  /** Summaries include subfolders. */
  summary: SlipSummary;
  subfolders: { folder: Folder; summary: SlipSummary }[];
  slips: Slip[];
}

export function getSlip({ slips }: Library, slipNumber: number): Slip {
  const slip = slips.get(slipNumber);
  if (!slip) throw new RangeError(`slipNumber must name a slip with contents, received ${slipNumber}`);
  return slip;
}

export function summarizeSlips(slips: readonly Pick<Slip, 'lines'>[]): SlipSummary {
  return { slipCount: slips.length, total: sumSlipTotals(slips) };
}

/** Maps each live folder, the root included, to its path. */
function getLiveFolderPaths(index: LibraryIndex): Map<FolderId, Folder[]> {
  const paths = [null, ...index.folders.keys()].map((id) => [id, getFolderPath(index, id)] as const);
  return new Map(paths.filter(([, path]) => path.every(({ deletedAt }) => deletedAt === null)));
}

/** Groups the slips that were not deleted on their own by the folder that directly holds them. */
export function groupSlipsByFolder(library: Library): Map<FolderId, Slip[]> {
  const groups = new Map<FolderId, Slip[]>([null, ...library.index.folders.keys()].map((id) => [id, []]));
  library.index.entries.forEach(({ folderId, deletedAt }, slipNumber) => {
    if (deletedAt === null) groups.get(folderId)?.push(getSlip(library, slipNumber));
  });
  return groups;
}

export function countLiveSlips(index: LibraryIndex): number {
  const livePaths = getLiveFolderPaths(index);
  return [...index.entries.values()].filter(
    ({ folderId, deletedAt }) => deletedAt === null && livePaths.has(folderId),
  ).length;
}

/** Returns each live slip that is selected or lies under a selected folder, once. */
export function collectLiveSlips(library: Library, { slipNumbers, folderIds }: ItemSelection): Slip[] {
  const slipsByFolder = groupSlipsByFolder(library);
  const selectedNumbers = new Set(slipNumbers);
  return [...getLiveFolderPaths(library.index)].flatMap(([folderId, path]) => {
    const slips = slipsByFolder.get(folderId) ?? [];
    return path.some(({ id }) => folderIds.includes(id))
      ? slips
      : slips.filter(({ number }) => selectedNumbers.has(number));
  });
}

function sumSummaries(summaries: readonly SlipSummary[]): SlipSummary {
  return summaries.reduce(
    (sum, { slipCount, total }) => ({ slipCount: sum.slipCount + slipCount, total: sum.total + total }),
    { slipCount: 0, total: 0n },
  );
}

export function getFolderContents(library: Library, folderId: FolderId, sort: LibrarySort): FolderContents {
  const slipsByFolder = groupSlipsByFolder(library);
  const subtreeSummaries = new Map<FolderId, SlipSummary>();
  const getSummary = (id: FolderId): SlipSummary => subtreeSummaries.get(id) ?? sumSummaries([]);
  getLiveFolderPaths(library.index).forEach((path, liveFolderId) => {
    const summary = summarizeSlips(slipsByFolder.get(liveFolderId) ?? []);
    for (const id of [null, ...path.map((folder) => folder.id)]) {
      subtreeSummaries.set(id, sumSummaries([getSummary(id), summary]));
    }
  });

  const children = [...library.index.folders.values()].filter(
    ({ parentId, deletedAt }) => parentId === folderId && deletedAt === null,
  );
  return {
    path: getFolderPath(library.index, folderId),
    summary: getSummary(folderId),
    subfolders: sortFolders(children).map((folder) => ({ folder, summary: getSummary(folder.id) })),
    slips: sortSlips(slipsByFolder.get(folderId) ?? [], sort),
  };
}
