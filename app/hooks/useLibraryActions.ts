import { useNavigation } from '@react-navigation/native';

import {
  type FolderId,
  type ItemSelection,
  MAX_FOLDER_COUNT,
  selectFolder,
  selectSlip,
} from '@/core/library/libraryIndex';
import { collectLiveSlips } from '@/core/library/queries';
import { formatAmount } from '@/core/slip/amounts';
import type { MenuAction } from '@/interfaces/nativeViews.interface';
import type { AppNavigation } from '@/navigation/routes';
import { useStores } from '@/providers/DataContext';
import { useMessages } from '@/providers/EnvironmentContext';
import type { Folder } from '@/schemas/librarySchema';
import type { Slip } from '@/schemas/slipSchema';

import { useCreateSlip } from './useCreateSlip';
import { type OverlayState, useOverlay } from './useOverlay';
import { useToast } from './useToast';
import { useTrashItems } from './useTrashItems';

export type LibraryOverlay =
  | { kind: 'newFolder' }
  | { kind: 'renameFolder'; folder: Folder }
  | { kind: 'move'; selection: ItemSelection }
  | { kind: 'export'; slips: Slip[] };

export interface LibraryActions extends OverlayState<LibraryOverlay> {
  createSlip(): void;
  openNewFolder(): void;
  openSlip(slipNumber: number): void;
  openFolder(folderId: string): void;
  openMove(selection: ItemSelection): void;
  openExport(selection: ItemSelection): void;
  trashItems(selection: ItemSelection): Promise<boolean>;
  getSlipMenu(slipNumber: number): MenuAction[];
  getFolderMenu(folder: Folder): MenuAction[];
}

/** The actions of the Library screen that shows `folderId`. */
export function useLibraryActions(folderId: FolderId): LibraryActions {
  const navigation = useNavigation<AppNavigation>();
  const { state } = useStores().library;
  const { common, library: messages } = useMessages();
  const overlayState = useOverlay<LibraryOverlay>();
  const { openOverlay } = overlayState;
  const showToast = useToast();
  const createSlip = useCreateSlip();
  const trashItems = useTrashItems();

  const openMove = (selection: ItemSelection): void => openOverlay({ kind: 'move', selection });

  function openExport(selection: ItemSelection): void {
    const slips = collectLiveSlips(state.getState(), selection);
    if (slips.length > 0) openOverlay({ kind: 'export', slips });
    else showToast({ tone: 'info', message: messages.nothingToExport });
  }

  function openNewFolder(): void {
    if (state.getState().index.folders.size < MAX_FOLDER_COUNT) openOverlay({ kind: 'newFolder' });
    else showToast({ tone: 'error', message: messages.folderLimit(formatAmount(MAX_FOLDER_COUNT)) });
  }

  return {
    ...overlayState,
    openNewFolder,
    openMove,
    openExport,
    trashItems,
    createSlip: () => createSlip({ folderId }),
    // An unfocused screen still receives the second tap of a double tap.
    openSlip: (slipNumber) => navigation.isFocused() && navigation.push('Editor', { slipNumber }),
    openFolder: (id) => navigation.isFocused() && navigation.push('Library', { folderId: id }),
    getSlipMenu: (slipNumber) => [
      { title: common.duplicate, onSelect: () => createSlip({ folderId, sourceNumber: slipNumber }) },
      { title: common.move, onSelect: () => openMove(selectSlip(slipNumber)) },
      { title: common.export, onSelect: () => openExport(selectSlip(slipNumber)) },
      { title: common.delete, isDestructive: true, onSelect: () => trashItems(selectSlip(slipNumber)) },
    ],
    getFolderMenu: (folder) => [
      { title: common.rename, onSelect: () => openOverlay({ kind: 'renameFolder', folder }) },
      { title: common.move, onSelect: () => openMove(selectFolder(folder.id)) },
      { title: messages.exportFolder, onSelect: () => openExport(selectFolder(folder.id)) },
      { title: common.delete, isDestructive: true, onSelect: () => trashItems(selectFolder(folder.id)) },
    ],
  };
}
