import type { ReactElement } from 'react';

import { NameSheet } from '@/components/ui/NameSheet';
import { LIST_LABEL_LIMITS } from '@/core/library/lists';
import { useList } from '@/hooks/useList';
import { useMessages } from '@/providers/EnvironmentContext';
import type { ListItem, ListKind } from '@/schemas/listsSchema';

interface ListItemSheetProps {
  kind: ListKind;
  /** The item to rename. Without it, the sheet adds one. */
  item?: ListItem;
  onClose(): void;
}

export function ListItemSheet({ kind, item, onClose }: ListItemSheetProps): ReactElement {
  const { common, lists } = useMessages();
  const list = useList(kind);
  return (
    <NameSheet
      title={item ? common.rename : lists.addTitles[kind]}
      fieldLabel={lists.name}
      submitLabel={item ? common.save : common.add}
      initialName={item?.label}
      lengthLimit={LIST_LABEL_LIMITS[kind]}
      reservedNames={list.items.filter(({ id }) => id !== item?.id).map(({ label }) => label)}
      onSubmit={(label) => (item ? list.renameItem(item.id, label) : list.addItem(label))}
      onClose={onClose}
    />
  );
}
