import type { PrintableSlip } from '@/schemas/slipSchema';

import { isVisibleElement, type SlipElement } from './elements';
import { layoutHeader } from './headerLayout';
import { layoutStampBoxes } from './stampLayout';
import { layoutTable } from './tableLayout';
import type { SlipFont } from '../font/slipFont';

/** Returns the slip's rules and positioned glyphs in paint order. The preview and every export draw this list. */
export function layoutSlip(slip: PrintableSlip, font: SlipFont): SlipElement[] {
  return [...layoutHeader(slip, font), ...layoutStampBoxes(slip, font), ...layoutTable(slip, font)].filter(
    isVisibleElement,
  );
}
