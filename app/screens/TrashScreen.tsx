import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { TrashBatchItem } from '@/components/trash/TrashBatchItem';
import { TrashContentItem } from '@/components/trash/TrashContentItem';
import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/CardSegment';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { TitleBar } from '@/components/ui/TitleBar';
import { spacing } from '@/constants/theme';
import { isBatchRow, listTrashRows, type TrashRow } from '@/core/library/trashRows';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useLibrary } from '@/hooks/useLibrary';
import { useTrashActions } from '@/hooks/useTrashActions';
import type { ScreenProps } from '@/navigation/routes';
import { useMessages } from '@/providers/EnvironmentContext';

export function TrashScreen({ navigation }: ScreenProps<'Trash'>): ReactElement {
  const { trash } = useMessages();
  const library = useLibrary();
  const rows = useMemo(() => listTrashRows(library), [library]);
  const actions = useTrashActions();

  function renderRow(row: TrashRow, index: number): ReactElement {
    const isLast = index === rows.length - 1 || isBatchRow(rows[index + 1]);
    return (
      <CardSegment isFirst={isBatchRow(row)} isLast={isLast} style={isLast && styles.batchEnd}>
        {isBatchRow(row) ? <TrashBatchItem batch={row} actions={actions} /> : <TrashContentItem row={row} />}
      </CardSegment>
    );
  }

  return (
    <Screen
      sheet={
        actions.confirmation && <ConfirmSheet {...actions.confirmation} onClose={actions.closeConfirmation} />
      }
    >
      <Header>
        <TitleBar title={trash.title} subtitle={trash.subtitle} onExit={navigation.goBack}>
          {rows.length > 0 && (
            <Button
              label={trash.emptyTrash}
              variant="chrome"
              color="chromeDanger"
              size="small"
              maxScale={1}
              onPress={actions.confirmEmptyTrash}
            />
          )}
        </TitleBar>
      </Header>
      <FlatList
        data={rows}
        keyExtractor={(row) => ('slip' in row ? String(row.slip.number) : row.folder.id)}
        renderItem={({ item, index }) => renderRow(item, index)}
        ListEmptyComponent={
          <StatusView illustration="trash-outline" title={trash.emptyTitle} message={trash.emptyMessage} />
        }
        contentContainerStyle={[styles.content, useBottomPadding()]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.gutter },
  batchEnd: { marginBottom: spacing.gap },
});
