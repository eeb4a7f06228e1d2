import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { Drawing } from '@/components/slip/Drawing';
import { colors, slipColors } from '@/constants/colors';
import { insetRect } from '@/core/layout/elements';
import { getSlipRects, type PageFormat } from '@/core/layout/pageLayout';

/** In page units. */
const OUTLINE_WIDTH = 90;
const SLIP_INSET = 150;
const VIEW_BOX_SIZE = 3100;

export function LayoutIcon({ format }: { format: PageFormat }): ReactElement {
  const { width, height } = format;
  const viewBox = {
    x: (width - VIEW_BOX_SIZE) / 2,
    y: (height - VIEW_BOX_SIZE) / 2,
    width: VIEW_BOX_SIZE,
    height: VIEW_BOX_SIZE,
  };
  return (
    <View aria-hidden style={styles.icon}>
      <Drawing viewBox={viewBox}>
        <Rect
          width={width}
          height={height}
          rx={2 * OUTLINE_WIDTH}
          fill={slipColors.paper}
          stroke={colors.text}
          strokeWidth={OUTLINE_WIDTH}
        />
        {getSlipRects(format).map((rect, index) => (
          <Rect
            key={index}
            {...insetRect(rect, SLIP_INSET, (SLIP_INSET * rect.width) / VIEW_BOX_SIZE)}
            fill={slipColors.form}
          />
        ))}
      </Drawing>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 42, height: 42, pointerEvents: 'none' },
});
