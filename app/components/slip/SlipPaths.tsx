import { memo, type ReactElement } from 'react';

import { layoutSlip } from '@/core/layout/slipLayout';
import { useSlipFonts } from '@/providers/DataContext';
import type { PrintableSlip } from '@/schemas/slipSchema';

import { renderElements } from './renderElements';

/** The content of a slip, in slip units, for use inside a `Drawing`. */
export const SlipPaths = memo(function SlipPaths({ slip }: { slip: PrintableSlip }): ReactElement[] {
  const fonts = useSlipFonts();
  return renderElements(layoutSlip(slip, fonts[slip.typeface]));
});
