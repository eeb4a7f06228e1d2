import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/colors';
import { fontScales, radii, spacing } from '@/constants/theme';
import { useMessages } from '@/providers/EnvironmentContext';

interface ExportProgressProps {
  completedSlipCount: number;
  slipCount: number;
  onCancel(): void;
}

/** Cancel is on the left, so that the second tap of a double tap on Export does not land on it. */
export function ExportProgress({
  completedSlipCount,
  slipCount,
  onCancel,
}: ExportProgressProps): ReactElement {
  const messages = useMessages();
  const label = messages.export.progress(completedSlipCount, slipCount);
  return (
    <View style={styles.row}>
      <Button
        label={messages.common.cancel}
        variant="neutral"
        size="small"
        maxScale={fontScales.chrome}
        onPress={onCancel}
      />
      <View accessible role="progressbar" aria-label={label} style={styles.progress}>
        <AppText variant="label" maxScale={fontScales.chrome}>
          {label}
        </AppText>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * completedSlipCount) / slipCount}%` }]} />
        </View>
      </View>
      <ActivityIndicator aria-hidden color={colors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, minHeight: 56 },
  progress: { flex: 1, gap: 6 },
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.control, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.accent },
});
