import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { ItemSelection } from '@/core/library/libraryIndex';
import type { FolderContents } from '@/core/library/queries';
import { useServices } from '@/providers/EnvironmentContext';

import { useBackButton } from './useBackButton';

/** A slip number or a folder id. */
type ItemKey = number | string;

export interface SelectMode {
  isActive: boolean;
  isEverythingSelected: boolean;
  selectedKeys: ReadonlySet<ItemKey>;
  selection: ItemSelection;
  enterSelectMode(): void;
  exitSelectMode(): void;
  toggleItem(key: ItemKey): void;
  toggleAll(): void;
}

const NO_KEYS: ReadonlySet<ItemKey> = new Set();

export function useSelectMode({ subfolders, slips }: FolderContents): SelectMode {
  const { playHaptic } = useServices();
  const [keysIfActive, setKeys] = useState<ReadonlySet<ItemKey> | null>(null);
  const isActive = keysIfActive !== null;
  const selectedKeys = keysIfActive ?? NO_KEYS;
  const isEverythingSelected = selectedKeys.size === subfolders.length + slips.length;
  const exitSelectMode = (): void => setKeys(null);

  // The root screen cannot be removed, so Android's Back needs its own handler there.
  useBackButton(exitSelectMode, isActive);
  usePreventRemove(isActive, exitSelectMode);

  const selection = useMemo(
    () => ({
      slipNumbers: [...selectedKeys].filter((key) => typeof key === 'number'),
      folderIds: [...selectedKeys].filter((key) => typeof key === 'string'),
    }),
    [selectedKeys],
  );

  function toggleItem(key: ItemKey): void {
    const keys = new Set(selectedKeys);
    if (!keys.delete(key)) keys.add(key);
    playHaptic('selection');
    setKeys(keys);
  }

  function toggleAll(): void {
    const allKeys = [...subfolders.map(({ folder }) => folder.id), ...slips.map(({ number }) => number)];
    setKeys(isEverythingSelected ? NO_KEYS : new Set(allKeys));
  }

  return {
    isActive,
    isEverythingSelected,
    selectedKeys,
    selection,
    enterSelectMode: () => setKeys(NO_KEYS),
    exitSelectMode,
    toggleItem,
    toggleAll,
  };
}
