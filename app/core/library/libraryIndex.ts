import type { Folder, LibraryDocument } from '@/schemas/librarySchema';

export const MAX_STORED_SLIP_COUNT = 20_000;
/** Keeps the `library` document under 1 MB. Android cannot read back a value past about 2 MB. */
export const MAX_FOLDER_COUNT = 1000;

/** Null is the root folder. */
export type FolderId = string | null;

export interface SlipEntry {
  /** A trashed slip retains the folder that it is restored to. */
  folderId: FolderId;
  /** Epoch milliseconds. Null unless the slip was deleted on its own. */
  deletedAt: number | null;
}

/** Decides which slips and folders exist and where. Slip contents are stored separately. */
export interface LibraryIndex {
  nextSlipNumber: number;
  folders: ReadonlyMap<string, Folder>;
  entries: ReadonlyMap<number, SlipEntry>;
}

export interface ItemSelection {
  slipNumbers: readonly number[];
  folderIds: readonly string[];
}

export const EMPTY_INDEX: LibraryIndex = { nextSlipNumber: 1, folders: new Map(), entries: new Map() };

export function selectSlip(slipNumber: number): ItemSelection {
  return { slipNumbers: [slipNumber], folderIds: [] };
}

export function selectFolder(folderId: string): ItemSelection {
  return { slipNumbers: [], folderIds: [folderId] };
}

export function getFolder({ folders }: LibraryIndex, folderId: string): Folder {
  const folder = folders.get(folderId);
  if (!folder) throw new RangeError(`folderId must name a folder, received ${folderId}`);
  return folder;
}

export function getEntry({ entries }: LibraryIndex, slipNumber: number): SlipEntry {
  const entry = entries.get(slipNumber);
  if (!entry) throw new RangeError(`slipNumber must name a slip, received ${slipNumber}`);
  return entry;
}

/** Adds slip `index.nextSlipNumber` to a folder. */
export function addSlipEntry(index: LibraryIndex, folderId: FolderId): LibraryIndex {
  const entries = new Map(index.entries).set(index.nextSlipNumber, { folderId, deletedAt: null });
  return { ...index, entries, nextSlipNumber: index.nextSlipNumber + 1 };
}

/** Applies `getChanges` to the location and deletion time of each selected slip and folder. */
export function updateItems(
  index: LibraryIndex,
  selection: ItemSelection,
  getChanges: (item: SlipEntry) => Partial<SlipEntry>,
): LibraryIndex {
  const entries = new Map(index.entries);
  for (const slipNumber of selection.slipNumbers) {
    const entry = getEntry(index, slipNumber);
    entries.set(slipNumber, { ...entry, ...getChanges(entry) });
  }
  const folders = new Map(index.folders);
  for (const id of selection.folderIds) {
    const folder = getFolder(index, id);
    const item = { folderId: folder.parentId, deletedAt: folder.deletedAt };
    const { folderId: parentId, deletedAt } = { ...item, ...getChanges(item) };
    folders.set(id, { ...folder, parentId, deletedAt });
  }
  return { ...index, entries, folders };
}

export function toLibraryDocument(index: LibraryIndex): LibraryDocument {
  const folders = [...index.folders.values()].map((folder) => ({ ...folder, slipNumbers: [] as number[] }));
  const document: LibraryDocument = {
    nextSlipNumber: index.nextSlipNumber,
    rootSlipNumbers: [],
    folders,
    trashedSlips: [],
  };
  const slipNumbersByFolder = new Map<FolderId, number[]>(
    folders.map(({ id, slipNumbers }) => [id, slipNumbers]),
  );
  slipNumbersByFolder.set(null, document.rootSlipNumbers);

  index.entries.forEach(({ folderId, deletedAt }, slipNumber) => {
    const slipNumbers = slipNumbersByFolder.get(folderId);
    if (!slipNumbers)
      throw new RangeError(`folderId of slip ${slipNumber} must name a folder, received ${folderId}`);
    slipNumbers.push(slipNumber);
    if (deletedAt !== null) document.trashedSlips.push([slipNumber, deletedAt]);
  });
  return document;
}

export function toLibraryIndex(document: LibraryDocument): LibraryIndex {
  const deletionTimes = new Map(document.trashedSlips);
  const folders = new Map<string, Folder>();
  const entries = new Map<number, SlipEntry>();
  const addEntries = (slipNumbers: number[], folderId: FolderId): void => {
    for (const slipNumber of slipNumbers) {
      entries.set(slipNumber, { folderId, deletedAt: deletionTimes.get(slipNumber) ?? null });
    }
  };
  addEntries(document.rootSlipNumbers, null);
  for (const { slipNumbers, ...folder } of document.folders) {
    folders.set(folder.id, folder);
    addEntries(slipNumbers, folder.id);
  }
  return { nextSlipNumber: document.nextSlipNumber, folders, entries };
}
