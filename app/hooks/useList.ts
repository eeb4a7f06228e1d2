import { useStore } from 'zustand';

import { MAX_LIST_ITEM_COUNT, moveListItem } from '@/core/library/lists';
import { includesName } from '@/core/library/names';
import { formatAmount } from '@/core/slip/amounts';
import { useStores } from '@/providers/DataContext';
import { useMessages, useServices } from '@/providers/EnvironmentContext';
import type { ListItem, ListKind } from '@/schemas/listsSchema';

import { useToast } from './useToast';
import { useWriteOutcome } from './useWriteOutcome';

/** Each action resolves to whether the list was saved. */
export interface EditableList {
  items: ListItem[];
  /** Does nothing when the list already holds `label`. */
  addItem(label: string): Promise<boolean>;
  renameItem(id: string, label: string): Promise<boolean>;
  moveItem(fromIndex: number, toIndex: number): Promise<boolean>;
  removeItem(index: number): Promise<boolean>;
}

export function useList(kind: ListKind): EditableList {
  const { lists } = useStores();
  const { createId } = useServices();
  const messages = useMessages().lists;
  const showToast = useToast();
  const reportWrite = useWriteOutcome();
  const items = useStore(lists.state, (state) => state[kind]);
  const saveItems = (nextItems: ListItem[]): Promise<void> => lists.updateValue({ [kind]: nextItems });

  async function insertItem(item: ListItem, index: number): Promise<boolean> {
    // Undo calls this after later renders, so `items` can be stale.
    const currentItems = lists.state.getState()[kind];
    if (
      includesName(
        currentItems.map(({ label }) => label),
        item.label,
      )
    )
      return true;
    if (currentItems.length >= MAX_LIST_ITEM_COUNT) {
      showToast({ tone: 'error', message: messages.itemLimit(formatAmount(MAX_LIST_ITEM_COUNT)) });
      return false;
    }
    return reportWrite(saveItems([...currentItems.slice(0, index), item, ...currentItems.slice(index)]));
  }

  return {
    items,
    addItem: (label) => insertItem({ id: createId(), label }, Infinity),
    renameItem: (id, label) =>
      reportWrite(saveItems(items.map((item) => (item.id === id ? { id, label } : item)))),
    moveItem: (fromIndex, toIndex) => reportWrite(saveItems(moveListItem(items, fromIndex, toIndex))),
    removeItem: (index) =>
      reportWrite(saveItems(items.filter((item) => item !== items[index])), {
        message: messages.deleted(items[index].label),
        onUndo: () => insertItem(items[index], index),
      }),
  };
}
