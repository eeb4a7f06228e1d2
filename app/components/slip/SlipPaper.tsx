import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { slipColors } from '@/constants/colors';
import { SLIP_RECT } from '@/core/layout/geometry';
import type { PrintableSlip } from '@/schemas/slipSchema';

import { Drawing } from './Drawing';
import { SlipPaths } from './SlipPaths';

interface SlipPaperProps {
  slip: PrintableSlip;
  style?: StyleProp<ViewStyle>;
}

export function SlipPaper({ slip, style }: SlipPaperProps): ReactElement {
  return (
    <View aria-hidden style={[styles.paper, style]}>
      <Drawing viewBox={SLIP_RECT}>
        <SlipPaths slip={slip} />
      </Drawing>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    aspectRatio: SLIP_RECT.width / SLIP_RECT.height,
    borderRadius: 4,
    backgroundColor: slipColors.paper,
    pointerEvents: 'none',
  },
});
