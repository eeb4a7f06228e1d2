import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { FREE_SLIP_LIMIT } from '@/core/entitlement/entitlement';

/** One cell per free slip. */
export function UsageMeter({ slipCount }: { slipCount: number }): ReactElement {
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: FREE_SLIP_LIMIT }, (_, index) => (
        <View key={index} style={[styles.cell, index < slipCount && styles.used]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  cell: { flex: 1, height: 12, borderRadius: 3, backgroundColor: colors.chromeBorder },
  used: { backgroundColor: colors.accent },
});
