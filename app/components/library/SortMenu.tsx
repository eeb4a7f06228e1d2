import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useWriteOutcome } from '@/hooks/useWriteOutcome';
import { useSettings, useStores } from '@/providers/DataContext';
import { useMessages, useNativeViews } from '@/providers/EnvironmentContext';
import { librarySortSchema } from '@/schemas/settingsSchema';

export function SortMenu(): ReactElement {
  const { Menu } = useNativeViews();
  const { sorts, sortBy } = useMessages().library;
  const { librarySort } = useSettings();
  const { settings } = useStores();
  const reportWrite = useWriteOutcome();

  const actions = librarySortSchema.options.map((sort) => ({
    title: sorts[sort],
    isChecked: sort === librarySort,
    onSelect: () => reportWrite(settings.updateValue({ librarySort: sort })),
  }));

  return (
    <Menu actions={actions} trigger="press">
      <Button
        label={sorts[librarySort]}
        aria-label={sortBy(sorts[librarySort])}
        icon="swap-vertical"
        variant="neutral"
        size="small"
      />
    </Menu>
  );
}
