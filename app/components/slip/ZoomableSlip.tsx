import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { G, Rect } from 'react-native-svg';

import { slipColors } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import type { Size } from '@/core/layout/elements';
import { SLIP_RECT } from '@/core/layout/geometry';
import { fitSize, getVisibleRect } from '@/core/layout/zoom';
import { useZoomGesture } from '@/hooks/useZoomGesture';
import type { PrintableSlip } from '@/schemas/slipSchema';

import { Drawing } from './Drawing';
import { SlipPaths } from './SlipPaths';

const ROTATED_RECT = { ...SLIP_RECT, width: SLIP_RECT.height, height: SLIP_RECT.width };
const ZOOM_TOLERANCE = 0.001;

interface ZoomableSlipProps {
  slip: PrintableSlip;
  viewport: Size;
  isRotated: boolean;
}

/**
 * A native SVG view is a bitmap of its own size, which a transform blurs. The transformed layer follows the gesture,
 * and once it rests a viewport-sized layer redraws the visible region at full resolution.
 */
export function ZoomableSlip({ slip, viewport, isRotated }: ZoomableSlipProps): ReactElement {
  const contentRect = isRotated ? ROTATED_RECT : SLIP_RECT;
  const fittedSize = fitSize(contentRect, { ...viewport, width: viewport.width - spacing.gutter });
  const bounds = { viewport, fittedSize };
  const { gesture, liveZoom, committedZoom } = useZoomGesture(bounds);

  const transformedLayerStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = liveZoom.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });
  const sharpLayerStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = liveZoom.get();
    const difference = Math.hypot(
      scale - committedZoom.scale,
      offsetX - committedZoom.offsetX,
      offsetY - committedZoom.offsetY,
    );
    return { opacity: difference < ZOOM_TOLERANCE ? 1 : 0 };
  });

  const content = (
    <G transform={isRotated ? `translate(${SLIP_RECT.height} 0) rotate(90)` : undefined}>
      <Rect width={SLIP_RECT.width} height={SLIP_RECT.height} fill={slipColors.paper} />
      <SlipPaths slip={slip} />
    </G>
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[fittedSize, styles.layer, transformedLayerStyle]}>
          <Drawing viewBox={contentRect}>{content}</Drawing>
        </Animated.View>
        <Animated.View testID="sharp-layer" style={[StyleSheet.absoluteFill, styles.layer, sharpLayerStyle]}>
          <Drawing viewBox={getVisibleRect(committedZoom, contentRect, bounds)}>{content}</Drawing>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  layer: { pointerEvents: 'none' },
});
