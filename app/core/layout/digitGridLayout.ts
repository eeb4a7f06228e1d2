import { slipColors } from '@/constants/colors';

import { createStroke, type SlipElement, type TextElement, toLinePath } from './elements';
import { STROKE_WIDTHS } from './geometry';
import {
  DIGIT_COLUMN,
  getBottom,
  getCell,
  HYPHEN_COLUMN,
  OUTSIDE_YEN_COLUMN,
  type Row,
  TOTAL_ROW,
  UNIT_ROW,
} from './tableGeometry';
import { layoutBoxedText } from './textLayout';
import type { SlipFont } from '../font/slipFont';
import { isGroupBoundary, MIN_DIGIT_BOX_COUNT, YEN_SIGN } from '../slip/digitBoxes';

/** The unit of each box, from 10^12 down to 10^0. */
const UNIT_LABELS = '兆千百十億千百十万千百十円';
const UNIT_FONT_SIZE = 20;
/** How much the digits shrink for each box past the ninth. */
const FONT_SIZE_REDUCTION_PER_BOX = 2;

function getBoxX(boxIndex: number, boxCount: number): number {
  return DIGIT_COLUMN.x + (boxIndex * DIGIT_COLUMN.width) / boxCount;
}

function getBoxCenterXs(boxCount: number): number[] {
  return Array.from({ length: boxCount }, (_, index) => getBoxX(index + 0.5, boxCount));
}

export function layoutDigitGrid(boxCount: number, font: SlipFont): SlipElement[] {
  const thinRules: string[] = [];
  const thickRules: string[] = [];
  for (let index = 1; index <= boxCount; index++) {
    const x = getBoxX(index, boxCount);
    const rules = index < boxCount && isGroupBoundary(index, boxCount) ? thickRules : thinRules;
    rules.push(toLinePath(x, UNIT_ROW.y, x, getBottom(TOTAL_ROW)));
  }
  const unitSpec = {
    key: 'digits.units',
    text: UNIT_LABELS.slice(-boxCount),
    rect: getCell(DIGIT_COLUMN, UNIT_ROW),
    fontSize: UNIT_FONT_SIZE,
    fill: slipColors.form,
  };
  return [
    createStroke('digits.thinRules', thinRules, slipColors.form, STROKE_WIDTHS.digit),
    createStroke('digits.thickRules', thickRules, slipColors.form, STROKE_WIDTHS.digitGroup),
    layoutBoxedText(unitSpec, getBoxCenterXs(boxCount), font),
  ];
}

interface AmountSpec {
  key: string;
  amount: number;
  row: Row;
  boxCount: number;
  fontSize: number;
}

/** Right-aligns `¥`, the digits and `-` on the slots: the outside yen column, each box, the hyphen column. */
export function layoutAmount(
  { key, amount, row, boxCount, fontSize }: AmountSpec,
  font: SlipFont,
): TextElement {
  const text = `${YEN_SIGN}${amount}-`;
  const slotCenterXs = [
    OUTSIDE_YEN_COLUMN.x + OUTSIDE_YEN_COLUMN.width / 2,
    ...getBoxCenterXs(boxCount),
    HYPHEN_COLUMN.x + HYPHEN_COLUMN.width / 2,
  ];
  const fittedFontSize = fontSize - (boxCount - MIN_DIGIT_BOX_COUNT) * FONT_SIZE_REDUCTION_PER_BOX;
  const spec = { key, text, rect: getCell(DIGIT_COLUMN, row), fontSize: fittedFontSize };
  return layoutBoxedText(spec, slotCenterXs.slice(-text.length), font);
}
