import type { ReactElement } from 'react';

import { ExportSheet } from '@/components/export/ExportSheet';
import { NameSheet } from '@/components/ui/NameSheet';
import type { FolderId } from '@/core/library/libraryIndex';
import { TEXT_LIMITS } from '@/core/slip/limits';
import type { LibraryOverlay } from '@/hooks/useLibraryActions';
import { useWriteOutcome } from '@/hooks/useWriteOutcome';
import { useStores } from '@/providers/DataContext';
import { useMessages } from '@/providers/EnvironmentContext';

import { MoveSheet } from './MoveSheet';

interface LibraryOverlayViewProps {
  overlay: LibraryOverlay;
  folderId: FolderId;
  onMoved(): void;
  onClose(): void;
}

export function LibraryOverlayView({
  overlay,
  folderId,
  onMoved,
  onClose,
}: LibraryOverlayViewProps): ReactElement {
  const { common, library: messages } = useMessages();
  const { library } = useStores();
  const reportWrite = useWriteOutcome();
  const folderNameProps = { fieldLabel: messages.folderName, lengthLimit: TEXT_LIMITS.folderName, onClose };

  switch (overlay.kind) {
    case 'newFolder':
      return (
        <NameSheet
          {...folderNameProps}
          title={messages.newFolder}
          submitLabel={messages.createFolder}
          onSubmit={(name) => reportWrite(library.createFolder(name, folderId))}
        />
      );
    case 'renameFolder':
      return (
        <NameSheet
          {...folderNameProps}
          title={messages.renameFolder}
          submitLabel={common.save}
          initialName={overlay.folder.name}
          onSubmit={(name) => reportWrite(library.renameFolder(overlay.folder.id, name))}
        />
      );
    case 'move':
      return (
        <MoveSheet
          selection={overlay.selection}
          currentFolderId={folderId}
          onMoved={onMoved}
          onClose={onClose}
        />
      );
    case 'export':
      return <ExportSheet slips={overlay.slips} onClose={onClose} />;
  }
}
