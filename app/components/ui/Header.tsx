import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/theme';

/** The black chrome at the top of a screen. */
export function Header({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 14,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.chrome,
  },
});
