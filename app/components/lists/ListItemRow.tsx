import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/CardSegment';
import { Icon } from '@/components/ui/Icon';
import { MenuButton } from '@/components/ui/MenuButton';
import { Touchable } from '@/components/ui/Touchable';
import { shadows } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import type { EditableList } from '@/hooks/useList';
import { useMessages } from '@/providers/EnvironmentContext';
import type { ListItem } from '@/schemas/listsSchema';

interface ListItemRowProps {
  list: EditableList;
  item: ListItem;
  isDragging: boolean;
  onDragStart(): void;
  onRename(): void;
}

export function ListItemRow({
  list,
  item,
  isDragging,
  onDragStart,
  onRename,
}: ListItemRowProps): ReactElement {
  const { common, lists } = useMessages();
  const index = list.items.indexOf(item);
  const isFirst = index === 0;
  const isLast = index === list.items.length - 1;
  const moveActions = [
    ...(isFirst ? [] : [{ title: lists.moveUp, onSelect: () => list.moveItem(index, index - 1) }]),
    ...(isLast ? [] : [{ title: lists.moveDown, onSelect: () => list.moveItem(index, index + 1) }]),
  ];
  const menuActions = [
    { title: common.rename, onSelect: onRename },
    ...moveActions,
    { title: common.delete, isDestructive: true, onSelect: () => list.removeItem(index) },
  ];

  return (
    <CardSegment
      isFirst={isFirst || isDragging}
      isLast={isLast || isDragging}
      style={isDragging && styles.dragging}
    >
      <Pressable
        testID={`drag-handle-${index}`}
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon name="reorder-two-outline" size={22} color="secondaryText" />
      </Pressable>
      <Touchable
        feedback="dim"
        accessibilityHint={common.rename}
        accessibilityActions={moveActions.map(({ title }) => ({ name: title, label: title }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ title }) => title === nativeEvent.actionName)?.onSelect()
        }
        onPress={onRename}
        onLongPress={onDragStart}
        style={styles.label}
      >
        <AppText variant="row">{item.label}</AppText>
      </Touchable>
      <MenuButton itemName={item.label} actions={menuActions} />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  dragging: { boxShadow: shadows.floating },
  handle: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', width: 50 },
  label: { flex: 1, justifyContent: 'center', minHeight: 55, paddingVertical: spacing.sm },
});
