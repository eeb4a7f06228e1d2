import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Full-width rows only dim, because scaling would pull them away from their card's edges. */
  feedback?: 'scale' | 'dim';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  feedback = 'scale',
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isScaled = !useReducedMotion() && feedback === 'scale';
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (isScaled ? styles.scaled : styles.dimmed),
        disabled && !pressableProps['aria-busy'] && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  scaled: { transform: [{ scale: 0.95 }], opacity: 0.85 },
  dimmed: { opacity: 0.55 },
  disabled: { opacity: DISABLED_OPACITY },
});
