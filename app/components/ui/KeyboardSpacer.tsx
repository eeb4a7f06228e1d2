import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/** Takes the keyboard's height at the bottom of a full-height column. Edge-to-edge Android no longer resizes the window. */
export function KeyboardSpacer(): ReactElement {
  // The library reports the height as a negative translation.
  const { height } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({ height: -height.get() }));
  return <Animated.View style={spacerStyle} />;
}
