import { slipColors } from '@/constants/colors';
import type { ExportLayout, PageSize } from '@/schemas/settingsSchema';
import type { PrintableSlip } from '@/schemas/slipSchema';

import {
  createStroke,
  type Rect,
  roundCoordinate,
  type ShapeElement,
  type Size,
  toLinePath,
} from './elements';
import { SLIP_RECT, STROKE_WIDTHS, UNITS_PER_MM } from './geometry';
import { STAMP_BOX_SIZE } from './stampLayout';

/** Paper divided into equal cells, each holding one slip at least `margin` from its edges. */
export interface PageFormat extends Size {
  pageSize: PageSize;
  columnCount: number;
  rowCount: number;
  margin: number;
}

interface SlipPlacement {
  slip: PrintableSlip;
  /** Maps slip units to page units. */
  transform: string;
}

export interface Page {
  placements: SlipPlacement[];
}

/** Pages of one format. SVG and PNG stack them top to bottom. */
export interface PageSet {
  format: PageFormat;
  pages: Page[];
}

const CUT_DASH_LENGTH = 30;

const A4_PORTRAIT: PageFormat = {
  pageSize: 'A4',
  width: 2100,
  height: 2970,
  columnCount: 1,
  rowCount: 1,
  margin: 50,
};

const SINGLE_SLIP_FORMATS: Record<PageSize, PageFormat> = {
  slip: { ...A4_PORTRAIT, pageSize: 'slip', width: SLIP_RECT.width, height: SLIP_RECT.height, margin: 0 },
  A5: { ...A4_PORTRAIT, pageSize: 'A5', height: 1480 },
  A4: A4_PORTRAIT,
};

const MULTI_SLIP_FORMATS: Record<Exclude<ExportLayout, 'single'>, PageFormat> = {
  a4x2: { ...A4_PORTRAIT, rowCount: 2 },
  // Portrait would shrink a stamp box to 9.5 mm, which is smaller than a 10.5 mm seal.
  a4x4: { ...A4_PORTRAIT, width: A4_PORTRAIT.height, height: A4_PORTRAIT.width, columnCount: 2, rowCount: 2 },
};

export function getPageFormat(layout: ExportLayout, pageSize: PageSize): PageFormat {
  return layout === 'single' ? SINGLE_SLIP_FORMATS[pageSize] : MULTI_SLIP_FORMATS[layout];
}

function getSlipScale({ width, height, columnCount, rowCount, margin }: PageFormat): number {
  return Math.min(
    (width / columnCount - 2 * margin) / SLIP_RECT.width,
    (height / rowCount - 2 * margin) / SLIP_RECT.height,
  );
}

/** Rounds down to 0.1 mm, so that the figure never promises more room than is printed. */
export function getStampBoxSizeMm(format: PageFormat): number {
  return Math.floor(roundCoordinate(STAMP_BOX_SIZE * getSlipScale(format))) / UNITS_PER_MM;
}

/** Returns the slip's rectangle in each cell, left to right, then down. */
export function getSlipRects(format: PageFormat): Rect[] {
  const { columnCount, rowCount } = format;
  const width = SLIP_RECT.width * getSlipScale(format);
  const height = SLIP_RECT.height * getSlipScale(format);
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: ((index % columnCount) + 0.5) * (format.width / columnCount) - width / 2,
    y: (Math.floor(index / columnCount) + 0.5) * (format.height / rowCount) - height / 2,
    width,
    height,
  }));
}

/** Returns the offsets of the boundaries between `cellCount` equal cells. */
function getCellBoundaries(length: number, cellCount: number): number[] {
  return Array.from({ length: cellCount - 1 }, (_, index) => ((index + 1) * length) / cellCount);
}

function getDashOffsets(length: number): number[] {
  return Array.from(
    { length: Math.floor(length / (2 * CUT_DASH_LENGTH)) },
    (_, index) => 2 * index * CUT_DASH_LENGTH,
  );
}

/** Each dash is a segment, because Chromium writes a `stroke-dasharray` to PDF as one polygon per dash. */
export function layoutCutLines({ width, height, columnCount, rowCount }: PageFormat): ShapeElement[] {
  const dashes = [
    ...getCellBoundaries(width, columnCount).flatMap((x) =>
      getDashOffsets(height).map((y) => toLinePath(x, y, x, y + CUT_DASH_LENGTH)),
    ),
    ...getCellBoundaries(height, rowCount).flatMap((y) =>
      getDashOffsets(width).map((x) => toLinePath(x, y, x + CUT_DASH_LENGTH, y)),
    ),
  ];
  return dashes.length === 0
    ? []
    : [createStroke('cutLines', dashes, slipColors.cutLine, STROKE_WIDTHS.rule)];
}

function toSlipTransform({ x, y, width }: Rect): string {
  const scale = Number((width / SLIP_RECT.width).toFixed(6));
  return `matrix(${scale} 0 0 ${scale} ${roundCoordinate(x)} ${roundCoordinate(y)})`;
}

export function layoutPages(slips: readonly PrintableSlip[], format: PageFormat): PageSet {
  const transforms = getSlipRects(format).map(toSlipTransform);
  const pages: Page[] = [];
  for (let startIndex = 0; startIndex < slips.length; startIndex += transforms.length) {
    const pageSlips = slips.slice(startIndex, startIndex + transforms.length);
    pages.push({ placements: pageSlips.map((slip, index) => ({ slip, transform: transforms[index] })) });
  }
  return { format, pages };
}

export function getStackedRect({ format, pages }: PageSet): Rect {
  return { x: 0, y: 0, width: format.width, height: format.height * pages.length };
}
