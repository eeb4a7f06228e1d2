import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/** Returns the padding that keeps content clear of the home bar, which an open keyboard covers. */
export function useBottomPadding(minPadding: number = spacing.gutter): { paddingBottom: number } {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return { paddingBottom: isKeyboardVisible ? minPadding : Math.max(bottom, minPadding) };
}
