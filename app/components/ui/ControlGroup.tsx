import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, spacing } from '@/constants/theme';

interface ControlGroupProps {
  isDisabled: boolean;
  children: ReactNode;
}

/** Disables controls without removing them, so that the controls around them stay under the finger. */
export function ControlGroup({ isDisabled, children }: ControlGroupProps): ReactElement {
  return (
    <View aria-hidden={isDisabled} collapsable={false} style={[styles.group, isDisabled && styles.disabled]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.gap },
  disabled: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
});
