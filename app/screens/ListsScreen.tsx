import { type ReactElement, useState } from 'react';

import { ListItemSheet } from '@/components/lists/ListItemSheet';
import { ReorderableList } from '@/components/lists/ReorderableList';
import { SuggestedLabels } from '@/components/lists/SuggestedLabels';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatusView } from '@/components/ui/StatusView';
import { TitleBar } from '@/components/ui/TitleBar';
import { getSuggestedLabels } from '@/core/library/lists';
import { useList } from '@/hooks/useList';
import { useOverlay } from '@/hooks/useOverlay';
import type { ScreenProps } from '@/navigation/routes';
import { useMessages } from '@/providers/EnvironmentContext';
import type { ListItem, ListKind } from '@/schemas/listsSchema';

export function ListsScreen({ navigation }: ScreenProps<'Lists'>): ReactElement {
  const { lists } = useMessages();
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
      <ReorderableList
        key={kind}
        list={list}
        emptyState={emptyState}
        footer={<SuggestedLabels labels={suggestedLabels} onAdd={list.addItem} />}
        onRename={(item) => openOverlay({ item })}
      />
    </Screen>
  );
}
