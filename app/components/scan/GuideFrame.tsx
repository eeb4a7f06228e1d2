import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';

/** The distance from each edge of the camera view, in points. */
export const GUIDE_INSET = 20;
const CORNER_THICKNESS = 3;

export function GuideFrame(): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={[styles.corner, styles.top, styles.left]} />
      <View style={[styles.corner, styles.top, styles.right]} />
      <View style={[styles.corner, styles.bottom, styles.left]} />
      <View style={[styles.corner, styles.bottom, styles.right]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: GUIDE_INSET, pointerEvents: 'none' },
  corner: { position: 'absolute', width: 32, height: 32, borderColor: colors.accent },
  top: { top: 0, borderTopWidth: CORNER_THICKNESS },
  bottom: { bottom: 0, borderBottomWidth: CORNER_THICKNESS },
  left: { left: 0, borderLeftWidth: CORNER_THICKNESS },
  right: { right: 0, borderRightWidth: CORNER_THICKNESS },
});
