import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useServices } from '@/providers/EnvironmentContext';

export interface ToastContent {
  tone: 'success' | 'info' | 'error';
  message: string;
  onUndo?(): void;
}

/** Shows a toast and returns a function that dismisses it, unless a newer toast has replaced it. */
type ShowToast = (content: ToastContent) => () => void;

let latestContent: ToastContent | undefined;

/** Every toast is also announced, and an outcome plays its haptic. */
export function useToast(): ShowToast {
  const { playHaptic } = useServices();
  return useCallback(
    (content) => {
      latestContent = content;
      Toast.show({ type: 'card', props: content });
      AccessibilityInfo.announceForAccessibility(content.message);
      if (content.tone !== 'info') playHaptic(content.tone);
      return () => {
        if (latestContent === content) Toast.hide();
      };
    },
    [playHaptic],
  );
}
