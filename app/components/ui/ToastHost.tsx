import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { ANIMATION_DURATION_MS, MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import type { ToastContent } from '@/hooks/useToast';

import { ToastCard } from './ToastCard';

const TOAST_DURATION_MS = 4000;
/** Keeps the title bar's buttons reachable while a toast shows. */
const TITLE_BAR_CLEARANCE = MIN_TOUCH_SIZE + spacing.gap;

// The library leaves a hidden toast mounted off screen, where a screen reader could still activate Undo.
const TOAST_CONFIG: ToastConfig = {
  card: ({ props, isVisible, hide }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} onDismiss={() => hide()} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  return (
    <Toast
      type="card"
      config={TOAST_CONFIG}
      topOffset={insets.top + TITLE_BAR_CLEARANCE}
      visibilityTime={TOAST_DURATION_MS}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}
