import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, shadows } from '@/constants/colors';
import { fontScales, radii, spacing } from '@/constants/theme';
import type { ToastContent } from '@/hooks/useToast';
import { useMessages } from '@/providers/EnvironmentContext';

import { AppText } from './AppText';
import { Button } from './Button';

const EDGE_COLORS = { success: colors.accent, info: colors.inputBorder, error: colors.danger };

interface ToastCardProps extends ToastContent {
  onDismiss(): void;
}

export function ToastCard({ tone, message, onUndo, onDismiss }: ToastCardProps): ReactElement {
  const { common } = useMessages();

  function handleUndo(): void {
    onDismiss();
    onUndo?.();
  }

  return (
    <View style={styles.card}>
      <View style={[styles.edge, { backgroundColor: EDGE_COLORS[tone] }]} />
      <Pressable role="alert" onPress={onDismiss} style={styles.message}>
        <AppText variant="label" maxScale={fontScales.control}>
          {message}
        </AppText>
      </Pressable>
      {onUndo && (
        <Button label={common.undo} variant="plain" color="accentText" size="small" onPress={handleUndo} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    marginHorizontal: spacing.gutter,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  edge: { alignSelf: 'stretch', width: 6 },
  message: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
  },
});
