import type { Rect } from './elements';
import { CONTENT_RECT, LABEL_CELL_WIDTH } from './geometry';
import { MAX_LINE_COUNT } from '../slip/limits';

type Column = Pick<Rect, 'x' | 'width'>;
export type Row = Pick<Rect, 'y' | 'height'>;

function getRight({ x, width }: Column): number {
  return x + width;
}

export function getBottom({ y, height }: Row): number {
  return y + height;
}

export function getCell({ x, width }: Column, { y, height }: Row): Rect {
  return { x, y, width, height };
}

export const ACCOUNT_COLUMN: Column = { x: CONTENT_RECT.x, width: 300 };
export const DESCRIPTION_COLUMN: Column = { x: getRight(ACCOUNT_COLUMN), width: 740 };
/** The unruled end of the description cell, reserved for the yen sign of an amount that fills every box. */
export const OUTSIDE_YEN_COLUMN: Column = { x: getRight(DESCRIPTION_COLUMN), width: 40 };
export const DIGIT_COLUMN: Column = { x: getRight(OUTSIDE_YEN_COLUMN), width: 504 };
export const HYPHEN_COLUMN: Column = { x: getRight(DIGIT_COLUMN), width: 36 };
export const MEMO_LABEL_COLUMN: Column = { x: CONTENT_RECT.x, width: LABEL_CELL_WIDTH };
export const MEMO_COLUMN: Column = {
  x: getRight(MEMO_LABEL_COLUMN),
  width: CONTENT_RECT.width - LABEL_CELL_WIDTH,
};

const LINE_ROW_HEIGHT = 66;

export const HEADING_ROW: Row = { y: 290, height: 65 };
/** The lower part of the amount heading, which names the unit of each box. */
export const UNIT_ROW: Row = { y: 325, height: 30 };
export const LINE_ROWS: readonly Row[] = Array.from({ length: MAX_LINE_COUNT }, (_, index) => ({
  y: getBottom(HEADING_ROW) + index * LINE_ROW_HEIGHT,
  height: LINE_ROW_HEIGHT,
}));
export const TOTAL_ROW: Row = { y: getBottom(LINE_ROWS[MAX_LINE_COUNT - 1]), height: 75 };
export const MEMO_ROW: Row = { y: getBottom(TOTAL_ROW), height: 90 };
