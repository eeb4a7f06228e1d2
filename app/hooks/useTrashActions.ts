import {
  getEntry,
  getFolder,
  type ItemSelection,
  selectFolder,
  selectSlip,
} from '@/core/library/libraryIndex';
import { getRestoreTarget, selectBatchRoots } from '@/core/library/trash';
import type { TrashBatchRow } from '@/core/library/trashRows';
import { describeTrashBatch } from '@/locales/descriptions';
import { useStores } from '@/providers/DataContext';
import { useMessages } from '@/providers/EnvironmentContext';

import { useOverlay } from './useOverlay';
import { useWriteOutcome } from './useWriteOutcome';

interface PurgeConfirmation {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
}

export interface TrashActions {
  confirmation: PurgeConfirmation | null;
  closeConfirmation(): void;
  restoreBatch(batch: TrashBatchRow): void;
  confirmDeleteBatch(batch: TrashBatchRow): void;
  confirmEmptyTrash(): void;
}

function selectBatch(batch: TrashBatchRow): ItemSelection {
  return batch.kind === 'slipBatch' ? selectSlip(batch.slip.number) : selectFolder(batch.folder.id);
}

export function useTrashActions(): TrashActions {
  const { library } = useStores();
  const messages = useMessages();
  const { trash } = messages;
  const reportWrite = useWriteOutcome();
  const { overlay, openOverlay, closeOverlay } = useOverlay<PurgeConfirmation>();

  function restoreBatch(batch: TrashBatchRow): void {
    const { index } = library.state.getState();
    const originId =
      batch.kind === 'slipBatch' ? getEntry(index, batch.slip.number).folderId : batch.folder.parentId;
    const targetId = getRestoreTarget(index, originId);
    const targetName = targetId === null ? messages.library.allSlips : getFolder(index, targetId).name;
    void reportWrite(library.restoreItems(selectBatch(batch)), { message: trash.restored(targetName) });
  }

  function purgeItems(selection: ItemSelection): void {
    closeOverlay();
    void reportWrite(library.purgeItems(selection), { message: trash.purged });
  }

  return {
    confirmation: overlay,
    closeConfirmation: closeOverlay,
    restoreBatch,
    confirmDeleteBatch: (batch) =>
      openOverlay({
        title: trash.deleteTitle,
        message: trash.deleteMessage(describeTrashBatch(batch, messages)),
        confirmLabel: trash.deleteNow,
        onConfirm: () => purgeItems(selectBatch(batch)),
      }),
    confirmEmptyTrash: () =>
      openOverlay({
        title: trash.emptyTrashTitle,
        message: trash.emptyTrashMessage,
        confirmLabel: trash.emptyTrash,
        onConfirm: () => purgeItems(selectBatchRoots(library.state.getState().index)),
      }),
  };
}
