import { memo, type ReactElement, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { PagesDrawing } from '@/components/slip/PagesDrawing';
import { slipColors } from '@/constants/colors';
import { getPngPixelSize } from '@/core/export/png';
import { getStackedRect } from '@/core/layout/pageLayout';
import type { RasterRequest } from '@/hooks/useRasterizer';

/** Draws pages left of the screen at the PNG's pixel size, for a view capture. */
export const OffscreenPages = memo(function OffscreenPages({
  request,
}: {
  request: RasterRequest;
}): ReactElement {
  const viewRef = useRef<View>(null);
  const { width, height } = getPngPixelSize(getStackedRect(request.pageSet));
  return (
    <View
      ref={viewRef}
      testID="offscreen-pages"
      aria-hidden
      collapsable={false}
      onLayout={() => viewRef.current && request.onLayout(viewRef.current)}
      style={[styles.pages, { width: width / PixelRatio.get(), height: height / PixelRatio.get() }]}
    >
      <PagesDrawing pageSet={request.pageSet} />
    </View>
  );
});

const styles = StyleSheet.create({
  pages: { position: 'absolute', top: 0, right: '100%', backgroundColor: slipColors.paper },
});
