import { slipColors } from '@/constants/colors';

import {
  createFill,
  createStroke,
  insetRect,
  isVisibleElement,
  type Rect,
  type SlipElement,
  toLinePath,
  toRectPath,
} from './elements';
import { CONTENT_RECT, CONTENT_RIGHT, STROKE_WIDTHS } from './geometry';
import { layoutFittedText } from './textLayout';
import type { SlipFont } from '../font/slipFont';
import { getVisibleStampTitles, type StampConfig } from '../slip/stamps';

export const STAMP_BOX_SIZE = 180;
const STAMP_TITLE_HEIGHT = 45;
const TITLE_FONT_SIZE = 28;

/** Returns the title strips and squares of `stampCount` boxes. */
export function getStampArea(stampCount: number): Rect {
  const width = stampCount * STAMP_BOX_SIZE;
  return { x: CONTENT_RIGHT - width, y: CONTENT_RECT.y, width, height: STAMP_TITLE_HEIGHT + STAMP_BOX_SIZE };
}

/** Returns the title strip and square of one box. */
export function getStampColumn(stampCount: number, boxIndex: number): Rect {
  const area = getStampArea(stampCount);
  return { ...area, x: area.x + boxIndex * STAMP_BOX_SIZE, width: STAMP_BOX_SIZE };
}

export function layoutStampBoxes(config: StampConfig, font: SlipFont): SlipElement[] {
  const titles = getVisibleStampTitles(config);
  if (titles.length === 0) return [];

  const area = getStampArea(titles.length);
  const columns = titles.map((_, index) => getStampColumn(titles.length, index));
  const stripBottom = area.y + STAMP_TITLE_HEIGHT;
  const rules = [
    toLinePath(area.x, stripBottom, CONTENT_RIGHT, stripBottom),
    ...columns.slice(1).map(({ x, y, height }) => toLinePath(x, y, x, y + height)),
  ];
  const titleElements = titles.flatMap((text, index) => {
    const rect = insetRect({ ...columns[index], height: STAMP_TITLE_HEIGHT }, 10, 4);
    const key = `stamp${index}.title`;
    return layoutFittedText(
      { key, text, rect, fontSize: TITLE_FONT_SIZE, align: 'center', fill: slipColors.form },
      font,
    );
  });

  return [
    createFill('stamp.tint', [{ ...area, height: STAMP_TITLE_HEIGHT }], slipColors.formTint),
    createStroke('stamp.rules', rules, slipColors.form, STROKE_WIDTHS.rule),
    createStroke('stamp.frame', [toRectPath(area)], slipColors.form, STROKE_WIDTHS.frame),
    ...titleElements,
  ].filter(isVisibleElement);
}
