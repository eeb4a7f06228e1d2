import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { getStackedRect, layoutCutLines, type PageSet } from '@/core/layout/pageLayout';

import { Drawing } from './Drawing';
import { renderElements } from './renderElements';
import { SlipPaths } from './SlipPaths';

export function PagesDrawing({ pageSet }: { pageSet: PageSet }): ReactElement {
  const { format, pages } = pageSet;
  return (
    <Drawing viewBox={getStackedRect(pageSet)}>
      {pages.map(({ placements }, pageIndex) => (
        <G key={pageIndex} transform={`translate(0 ${pageIndex * format.height})`}>
          {renderElements(layoutCutLines(format))}
          {placements.map(({ slip, transform }) => (
            <G key={slip.number} transform={transform}>
              <SlipPaths slip={slip} />
            </G>
          ))}
        </G>
      ))}
    </Drawing>
  );
}
