import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { fontScales, spacing } from '@/constants/theme';
import type { LibraryActions } from '@/hooks/useLibraryActions';
import type { SelectMode } from '@/hooks/useSelectMode';
import { useMessages } from '@/providers/EnvironmentContext';

import { ActionBar } from './ActionBar';
import { ActionBarButton } from './ActionBarButton';

interface SelectionActionBarProps {
  actions: LibraryActions;
  selectMode: SelectMode;
}

export function SelectionActionBar({
  actions,
  selectMode: { selection, selectedKeys, exitSelectMode },
}: SelectionActionBarProps): ReactElement {
  const { common } = useMessages();
  const isEmpty = selectedKeys.size === 0;

  async function handleDelete(): Promise<void> {
    if (await actions.trashItems(selection)) exitSelectMode();
  }

  return (
    <ActionBar>
      <ActionBarButton
        icon="folder-outline"
        label={common.move}
        disabled={isEmpty}
        onPress={() => actions.openMove(selection)}
      />
      <ActionBarButton icon="trash-outline" label={common.delete} disabled={isEmpty} onPress={handleDelete} />
      <Button
        icon="share-outline"
        label={common.export}
        maxScale={fontScales.chrome}
        disabled={isEmpty}
        onPress={() => actions.openExport(selection)}
        style={styles.exportButton}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  exportButton: { width: '52%', minHeight: 50, marginTop: spacing.sm, marginHorizontal: spacing.sm },
});
