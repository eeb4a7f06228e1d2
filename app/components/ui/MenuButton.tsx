import type { ReactElement } from 'react';

import type { MenuAction } from '@/interfaces/nativeViews.interface';
import { useMessages, useNativeViews } from '@/providers/EnvironmentContext';

import { IconButton } from './IconButton';

interface MenuButtonProps {
  /** The name of the row that the actions apply to. */
  itemName: string;
  actions: MenuAction[];
}

export function MenuButton({ itemName, actions }: MenuButtonProps): ReactElement {
  const { Menu } = useNativeViews();
  const { common } = useMessages();
  return (
    <Menu actions={actions} trigger="press">
      <IconButton
        icon="ellipsis-horizontal"
        label={common.moreActions(itemName)}
        variant="plain"
        color="secondaryText"
      />
    </Menu>
  );
}
