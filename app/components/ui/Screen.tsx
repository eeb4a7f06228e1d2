import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';

interface ScreenProps {
  /** Covers the screen. It is not a native modal, so toasts and the share sheet appear above it. */
  sheet?: ReactNode;
  isDark?: boolean;
  children: ReactNode;
}

export function Screen({ sheet, isDark, children }: ScreenProps): ReactElement {
  return (
    <View style={[styles.screen, isDark && styles.dark]}>
      {/* Without collapsable={false}, toggling aria-hidden would re-parent every native child. */}
      <View aria-hidden={Boolean(sheet)} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  dark: { backgroundColor: colors.chrome },
  content: { flex: 1 },
});
