import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { ListItemRow } from '@/components/lists/ListItemRow';
import { ListItemSheet } from '@/components/lists/ListItemSheet';
import { SuggestedLabels } from '@/components/lists/SuggestedLabels';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatusView } from '@/components/ui/StatusView';
import { TitleBar } from '@/components/ui/TitleBar';
import { spacing } from '@/constants/theme';
import { getSuggestedLabels } from '@/core/library/lists';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useList } from '@/hooks/useList';
import { useOverlay } from '@/hooks/useOverlay';
import type { ScreenProps } from '@/navigation/routes';
import { useMessages, useServices } from '@/providers/EnvironmentContext';
import type { ListItem, ListKind } from '@/schemas/listsSchema';

/** Without a threshold the list's pan gesture also takes horizontal swipes, the back swipe included. */
const DRAG_ACTIVATION_DISTANCE = 5;

export function ListsScreen({ navigation }: ScreenProps<'Lists'>): ReactElement {
  const { lists } = useMessages();
  const { playHaptic } = useServices();
  const [kind, setKind] = useState<ListKind>('payee');
  const list = useList(kind);
  const { overlay, openOverlay, closeOverlay } = useOverlay<{ item?: ListItem }>();
  const suggestedLabels = getSuggestedLabels(
    kind,
    list.items.map(({ label }) => label),
  );

  const emptyState = (
    <StatusView
      illustration={kind === 'payee' ? 'storefront-outline' : 'pricetags-outline'}
      title={lists.emptyTitle}
      message={lists.emptyMessage}
    >
      <Button label={lists.addTitles[kind]} icon="add" onPress={() => openOverlay({})} />
    </StatusView>
  );

  return (
    <Screen sheet={overlay && <ListItemSheet kind={kind} item={overlay.item} onClose={closeOverlay} />}>
      <Header>
        <TitleBar title={lists.title} onExit={navigation.goBack}>
          <IconButton
            icon="add"
            label={lists.addTitles[kind]}
            variant="primary"
            onPress={() => openOverlay({})}
          />
        </TitleBar>
        <SegmentedControl
          label={lists.title}
          options={lists.kinds}
          value={kind}
          isOnChrome
          onChange={setKind}
        />
      </Header>
      <DraggableFlatList
        key={kind}
        data={list.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, drag, isActive }) => (
          <ListItemRow
            list={list}
            item={item}
            isDragging={isActive}
            onDragStart={drag}
            onRename={() => openOverlay({ item })}
          />
        )}
        onDragBegin={() => playHaptic('selection')}
        onDragEnd={({ from, to }) => list.moveItem(from, to)}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        ListEmptyComponent={emptyState}
        ListFooterComponent={<SuggestedLabels labels={suggestedLabels} onAdd={list.addItem} />}
        containerStyle={styles.list}
        style={styles.list}
        contentContainerStyle={[styles.content, useBottomPadding()]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.gutter },
});
