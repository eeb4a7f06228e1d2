import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, splitRowStyle } from '@/constants/theme';

import { AppText } from './AppText';

interface ControlRowProps {
  label: string;
  children: ReactNode;
}

/** A card row with a label and a control, which wraps under a long label. */
export function ControlRow({ label, children }: ControlRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="strong">{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...splitRowStyle, gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
});
