import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { LinkRow } from '@/components/ui/LinkRow';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { listMoveTargets } from '@/core/library/folders';
import type { FolderId, ItemSelection } from '@/core/library/libraryIndex';
import { useLibrary } from '@/hooks/useLibrary';
import { useWriteOutcome } from '@/hooks/useWriteOutcome';
import { useStores } from '@/providers/DataContext';
import { useMessages } from '@/providers/EnvironmentContext';

import { getIndent } from './indent';

interface MoveTarget {
  id: FolderId;
  name: string;
  depth: number;
}

interface MoveSheetProps {
  selection: ItemSelection;
  currentFolderId: FolderId;
  onMoved(): void;
  onClose(): void;
}

export function MoveSheet({ selection, currentFolderId, onMoved, onClose }: MoveSheetProps): ReactElement {
  const messages = useMessages().library;
  const { library } = useStores();
  const reportWrite = useWriteOutcome();
  const targets: MoveTarget[] = [
    { id: null, name: messages.allSlips, depth: 0 },
    ...listMoveTargets(useLibrary().index, selection).map(({ folder, depth }) => ({
      ...folder,
      depth: depth + 1,
    })),
  ];

  async function moveSelection({ id, name }: MoveTarget): Promise<void> {
    if (!(await reportWrite(library.moveItems(selection, id), { message: messages.moved(name) }))) return;
    onClose();
    onMoved();
  }

  function renderTarget(target: MoveTarget): ReactElement {
    const isCurrent = target.id === currentFolderId;
    return (
      <LinkRow
        icon={target.id === null ? 'file-tray-full' : 'folder'}
        label={target.name}
        value={isCurrent ? messages.currentFolder : undefined}
        trailingIcon={null}
        disabled={isCurrent}
        onPress={() => moveSelection(target)}
        style={{ paddingLeft: spacing.gutter + getIndent(target.depth) }}
      />
    );
  }

  return (
    <Sheet title={messages.moveTitle} hasOwnScrollView onClose={onClose}>
      <FlatList
        data={targets}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => renderTarget(item)}
        ItemSeparatorComponent={Divider}
      />
      {targets.length === 1 && (
        <AppText color="secondaryText" style={styles.hint}>
          {messages.noOtherFolders}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.gutter },
});
