import type { ItemSelection } from '@/core/library/libraryIndex';
import { useStores } from '@/providers/DataContext';
import { useMessages } from '@/providers/EnvironmentContext';

import { useWriteOutcome } from './useWriteOutcome';

/** Returns a function that moves items to the trash, offers Undo and resolves to whether it succeeded. */
export function useTrashItems(): (selection: ItemSelection) => Promise<boolean> {
  const { library } = useStores();
  const messages = useMessages();
  const reportWrite = useWriteOutcome();

  return (selection) =>
    reportWrite(library.trashItems(selection), {
      message: messages.library.trashed,
      onUndo: () => void reportWrite(library.restoreItems(selection)),
    });
}
