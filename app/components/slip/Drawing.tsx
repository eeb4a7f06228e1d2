import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';

import type { Rect } from '@/core/layout/elements';

interface DrawingProps {
  viewBox: Rect;
  children: ReactNode;
}

/** Fills its parent with the `viewBox` region of layout units. */
export function Drawing({ viewBox: { x, y, width, height }, children }: DrawingProps): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
      {children}
    </Svg>
  );
}
