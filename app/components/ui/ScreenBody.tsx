import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';

/** The scrolling content of a screen. */
export function ScreenBody({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView contentContainerStyle={[styles.content, useBottomPadding()]}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gap, padding: spacing.gutter },
});
