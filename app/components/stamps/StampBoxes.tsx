import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeIn,
  LayoutAnimationConfig,
  LinearTransition,
  ZoomIn,
  ZoomOut,
} from 'react-native-reanimated';

import { Drawing } from '@/components/slip/Drawing';
import { renderElements } from '@/components/slip/renderElements';
import { AppText } from '@/components/ui/AppText';
import { colors, slipColors } from '@/constants/colors';
import { ANIMATION_DURATION_MS, radii, spacing } from '@/constants/theme';
import { insetRect } from '@/core/layout/elements';
import { STROKE_WIDTHS } from '@/core/layout/geometry';
import { getStampArea, getStampColumn, layoutStampBoxes, STAMP_BOX_SIZE } from '@/core/layout/stampLayout';
import { getStampRoles, type StampConfig, type StampRole, truncateStampTitles } from '@/core/slip/stamps';
import { useSlipFonts } from '@/providers/DataContext';
import { useMessages } from '@/providers/EnvironmentContext';
import type { Typeface } from '@/schemas/slipSchema';

/** The outer half of the frame's stroke, in layout units. */
const FRAME_OVERHANG = STROKE_WIDTHS.frame / 2;

interface StampBoxesProps {
  config: StampConfig;
  typeface: Typeface;
  /** The side of one square in points. */
  boxSize: number;
  /** The box whose overlay covers the edges that it shares with its neighbours. */
  raisedRole?: StampRole;
  renderBoxOverlay?(role: StampRole): ReactNode;
}

/** The slip's stamp area, enlarged. Each box is its own view of that area, so that it can animate alone. */
export function StampBoxes({
  config: { stampCount, stampTitles },
  typeface,
  boxSize,
  raisedRole,
  renderBoxOverlay,
}: StampBoxesProps): ReactElement {
  const { stamps } = useMessages();
  const fonts = useSlipFonts();
  const elements = layoutStampBoxes(
    { stampCount, stampTitles: truncateStampTitles(stampTitles) },
    fonts[typeface],
  );
  const pointsPerUnit = boxSize / STAMP_BOX_SIZE;
  const height = getStampArea(1).height * pointsPerUnit;

  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <View collapsable={false} style={[styles.row, { minHeight: height }]}>
        {getStampRoles(stampCount).map((role, index) => (
          <Animated.View
            key={role}
            entering={ZoomIn.duration(ANIMATION_DURATION_MS)}
            exiting={ZoomOut.duration(ANIMATION_DURATION_MS)}
            layout={LinearTransition.duration(ANIMATION_DURATION_MS)}
            style={{ width: boxSize, height, zIndex: role === raisedRole ? 1 : 0 }}
          >
            <View aria-hidden style={[styles.drawing, { margin: -FRAME_OVERHANG * pointsPerUnit }]}>
              <Drawing
                viewBox={insetRect(getStampColumn(stampCount, index), -FRAME_OVERHANG, -FRAME_OVERHANG)}
              >
                {renderElements(elements)}
              </Drawing>
            </View>
            {renderBoxOverlay?.(role)}
          </Animated.View>
        ))}
        {stampCount === 0 && (
          <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.placeholder}>
            <AppText variant="strong" isCentered>
              {stamps.none}
            </AppText>
            <AppText variant="caption" color="secondaryText" isCentered>
              {stamps.noneHint}
            </AppText>
          </Animated.View>
        )}
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  drawing: { flex: 1, backgroundColor: slipColors.paper },
  placeholder: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    padding: spacing.gap,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.tile,
  },
});
