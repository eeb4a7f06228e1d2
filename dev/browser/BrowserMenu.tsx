import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, shadows } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import type { MenuAction, MenuProps } from '@/interfaces/nativeViews.interface';
import { type MouseEvent, type ReactElement, useRef, useState } from 'react';
import { Modal, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

const LONG_PRESS_DELAY_MS = 450;

export function BrowserMenu({ actions, trigger, style, children }: MenuProps): ReactElement {
  const anchorRef = useRef<HTMLDivElement>(null);
  const timerRef = useRef<number>(undefined);
  const [position, setPosition] = useState<ViewStyle | null>(null);

  function openMenu(event?: MouseEvent): void {
    event?.preventDefault();
    const { top, right, bottom } = (anchorRef.current as HTMLDivElement).getBoundingClientRect();
    const fitsBelow = bottom + actions.length * MIN_TOUCH_SIZE < innerHeight;
    setPosition({
      right: innerWidth - right,
      ...(fitsBelow ? { top: bottom } : { bottom: innerHeight - top }),
    });
  }

  function selectAction({ onSelect }: MenuAction): void {
    setPosition(null);
    // The modal returns the focus to its trigger on close, which must not take it from a sheet's field.
    setTimeout(onSelect);
  }

  const cancelLongPress = (): void => clearTimeout(timerRef.current);
  const longPressHandlers = {
    onPointerDown: () => (timerRef.current = window.setTimeout(openMenu, LONG_PRESS_DELAY_MS)),
    onPointerUp: cancelLongPress,
    onPointerLeave: cancelLongPress,
    onContextMenu: openMenu,
  };

  return (
    <View style={style}>
      <div
        ref={anchorRef}
        style={{ display: 'flex', flexDirection: 'column' }}
        {...(trigger === 'press' ? { onClickCapture: openMenu } : longPressHandlers)}
      >
        {children}
      </div>
      {position && (
        <Modal transparent onRequestClose={() => setPosition(null)}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPressIn={() => setPosition(null)}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
          <View role="menu" style={[styles.menu, position]}>
            {actions.map((action) => (
              <Touchable
                key={action.title}
                role="menuitem"
                feedback="dim"
                onPress={() => selectAction(action)}
                style={styles.item}
              >
                <AppText color={action.isDestructive ? 'danger' : 'text'} maxScale={1}>
                  {action.title}
                </AppText>
                {action.isChecked && <Icon name="checkmark" />}
              </Touchable>
            ))}
          </View>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { outlineWidth: 0 },
  menu: {
    position: 'absolute',
    minWidth: 210,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
  },
});
