import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { spacing } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import type { EditableList } from '@/hooks/useList';
import { useServices } from '@/providers/EnvironmentContext';
import type { ListItem } from '@/schemas/listsSchema';

import { ListItemRow } from './ListItemRow';

/** The library's pan gesture must lose to scrolling, which starts at about 10 pt, unless a row is lifted. */
const IDLE_ACTIVATION_DISTANCE = 20;
const DRAG_ACTIVATION_DISTANCE = 5;

interface ReorderableListProps {
  list: EditableList;
  emptyState: ReactElement;
  footer: ReactElement;
  onRename(item: ListItem): void;
}

export function ReorderableList({ list, emptyState, footer, onRename }: ReorderableListProps): ReactElement {
  const { playHaptic } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  // draggable-flatlist resets its drag state only when the keys change, so an unmoved drop renews them.
  const [keyGeneration, setKeyGeneration] = useState(0);

  function handleDragBegin(): void {
    playHaptic('selection');
    setIsDragging(true);
  }

  function handleDragEnd({ from, to }: { from: number; to: number }): void {
    setIsDragging(false);
    if (from === to) setKeyGeneration((generation) => generation + 1);
    else void list.moveItem(from, to);
  }

  return (
    <DraggableFlatList
      data={list.items.map((item) => ({ key: `${item.id}:${keyGeneration}`, item }))}
      keyExtractor={({ key }) => key}
      renderItem={({ item: { item }, drag, isActive }) => (
        <ListItemRow
          list={list}
          item={item}
          isDragging={isActive}
          onDragStart={drag}
          onRename={() => onRename(item)}
        />
      )}
      onDragBegin={handleDragBegin}
      onDragEnd={handleDragEnd}
      activationDistance={isDragging ? DRAG_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={[styles.content, useBottomPadding()]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.gutter },
});
