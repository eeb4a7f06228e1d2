import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RadioOption } from '@/components/ui/RadioOption';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/theme';
import { SEAL_DIAMETER_MM } from '@/core/slip/stamps';

interface StampBoxOverlayProps {
  label: string;
  printedSizeMm: number;
  isSelected: boolean;
  onSelect(): void;
}

/** Makes a pictured box selectable, and draws a seal in its square to scale. */
export function StampBoxOverlay({
  label,
  printedSizeMm,
  isSelected,
  onSelect,
}: StampBoxOverlayProps): ReactElement {
  return (
    <RadioOption
      aria-label={label}
      feedback="dim"
      isSelected={isSelected}
      onSelect={onSelect}
      style={[StyleSheet.absoluteFill, styles.column]}
    >
      <View style={styles.square}>
        <View
          testID="seal-guide"
          style={[styles.seal, { width: `${(100 * SEAL_DIAMETER_MM) / printedSizeMm}%` }]}
        >
          <AppText variant="tab" color="danger" maxScale={1}>
            {SEAL_DIAMETER_MM} mm
          </AppText>
        </View>
      </View>
      {isSelected && <View style={styles.selection} />}
    </RadioOption>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'flex-end' },
  square: { width: '100%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  seal: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.danger,
    borderRadius: radii.pill,
  },
  selection: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    left: -1,
    right: -1,
    borderWidth: 3,
    borderColor: colors.accent,
  },
});
