import { type MenuAction as NativeMenuAction, MenuView } from '@react-native-menu/menu';
import type { ReactElement } from 'react';

import type { MenuProps } from '@/interfaces/nativeViews.interface';

export function NativeMenu({ actions, trigger, style, children }: MenuProps): ReactElement {
  const nativeActions = actions.map(
    ({ title, isDestructive = false, isChecked }, index): NativeMenuAction => ({
      id: String(index),
      title,
      attributes: { destructive: isDestructive },
      ...(isChecked !== undefined && { state: isChecked ? 'on' : 'off' }),
    }),
  );
  return (
    <MenuView
      actions={nativeActions}
      shouldOpenOnLongPress={trigger === 'longPress'}
      isAnchoredToRight
      onPressAction={({ nativeEvent }) => actions[Number(nativeEvent.event)].onSelect()}
      style={style}
    >
      {children}
    </MenuView>
  );
}
