import { slipColors } from '@/constants/colors';
import type { PrintableSlip, SlipLine } from '@/schemas/slipSchema';

import { layoutAmount, layoutDigitGrid } from './digitGridLayout';
import {
  createFill,
  createStroke,
  insetRect,
  type ShapeElement,
  type SlipElement,
  toLinePath,
  toRectPath,
} from './elements';
import { CONTENT_RECT, CONTENT_RIGHT, STROKE_WIDTHS } from './geometry';
import {
  ACCOUNT_COLUMN,
  DESCRIPTION_COLUMN,
  DIGIT_COLUMN,
  getBottom,
  getCell,
  HEADING_ROW,
  LINE_ROWS,
  MEMO_COLUMN,
  MEMO_LABEL_COLUMN,
  MEMO_ROW,
  TOTAL_ROW,
  UNIT_ROW,
} from './tableGeometry';
import { layoutFittedText, layoutLabel } from './textLayout';
import type { SlipFont } from '../font/slipFont';
import { getPrintedLines, getSlipTotal } from '../slip/amounts';
import { getDigitBoxCount } from '../slip/digitBoxes';

const CELL_PADDING_X = 16;
const CELL_PADDING_Y = 4;

function toRowRulePath(y: number): string {
  return toLinePath(CONTENT_RECT.x, y, CONTENT_RIGHT, y);
}

const FORM_SHAPES: readonly ShapeElement[] = [
  createFill(
    'table.tint',
    [
      getCell(CONTENT_RECT, HEADING_ROW),
      getCell({ x: CONTENT_RECT.x, width: DIGIT_COLUMN.x - CONTENT_RECT.x }, TOTAL_ROW),
      getCell(MEMO_LABEL_COLUMN, MEMO_ROW),
    ],
    slipColors.formTint,
  ),
  createStroke(
    'table.rules',
    [
      ...LINE_ROWS.map(({ y }) => toRowRulePath(y)),
      toLinePath(DIGIT_COLUMN.x, UNIT_ROW.y, CONTENT_RIGHT, UNIT_ROW.y),
      toLinePath(DESCRIPTION_COLUMN.x, HEADING_ROW.y, DESCRIPTION_COLUMN.x, TOTAL_ROW.y),
      toLinePath(DIGIT_COLUMN.x, HEADING_ROW.y, DIGIT_COLUMN.x, MEMO_ROW.y),
      toLinePath(MEMO_COLUMN.x, MEMO_ROW.y, MEMO_COLUMN.x, getBottom(MEMO_ROW)),
    ],
    slipColors.form,
    STROKE_WIDTHS.rule,
  ),
  createStroke(
    'table.frame',
    [
      toRectPath(getCell(CONTENT_RECT, { y: HEADING_ROW.y, height: getBottom(MEMO_ROW) - HEADING_ROW.y })),
      toRowRulePath(TOTAL_ROW.y),
      toRowRulePath(MEMO_ROW.y),
    ],
    slipColors.form,
    STROKE_WIDTHS.frame,
  ),
];

const LABEL_SPECS = [
  {
    key: 'heading.account',
    text: '勘定科目',
    rect: getCell(ACCOUNT_COLUMN, HEADING_ROW),
    fontSize: 30,
    letterSpacing: 10,
  },
  {
    key: 'heading.description',
    text: '摘要',
    rect: getCell({ x: DESCRIPTION_COLUMN.x, width: DIGIT_COLUMN.x - DESCRIPTION_COLUMN.x }, HEADING_ROW),
    fontSize: 30,
    letterSpacing: 90,
  },
  {
    key: 'heading.amount',
    text: '金額',
    rect: getCell(DIGIT_COLUMN, { y: HEADING_ROW.y, height: UNIT_ROW.y - HEADING_ROW.y }),
    fontSize: 24,
    letterSpacing: 90,
  },
  {
    key: 'heading.total',
    text: '合計',
    rect: getCell({ x: CONTENT_RECT.x, width: DIGIT_COLUMN.x - CONTENT_RECT.x }, TOTAL_ROW),
    fontSize: 34,
    letterSpacing: 120,
  },
  {
    key: 'heading.memo',
    text: '備考',
    rect: getCell(MEMO_LABEL_COLUMN, MEMO_ROW),
    fontSize: 30,
    letterSpacing: 30,
  },
];

function layoutLine(line: SlipLine, rowIndex: number, boxCount: number, font: SlipFont): SlipElement[] {
  const row = LINE_ROWS[rowIndex];
  const key = `line${rowIndex}`;
  const accountRect = insetRect(getCell(ACCOUNT_COLUMN, row), CELL_PADDING_X, CELL_PADDING_Y);
  const descriptionRect = insetRect(getCell(DESCRIPTION_COLUMN, row), CELL_PADDING_X, CELL_PADDING_Y);
  const { accountTitle, description, amount } = line;
  return [
    ...layoutFittedText({ key: `${key}.account`, text: accountTitle, rect: accountRect, fontSize: 34 }, font),
    ...layoutFittedText(
      { key: `${key}.description`, text: description, rect: descriptionRect, fontSize: 34 },
      font,
    ),
    ...(amount === null
      ? []
      : [layoutAmount({ key: `${key}.amount`, amount, row, boxCount, fontSize: 44 }, font)]),
  ];
}

/** Strikes the boxes of lines without an amount, and the unused rows, so that nothing can be added by pen. */
function layoutStrikes(lines: readonly SlipLine[]): ShapeElement {
  const paths = lines.flatMap(({ amount }, index) => {
    const y = LINE_ROWS[index].y + LINE_ROWS[index].height / 2;
    return amount === null ? [toLinePath(DIGIT_COLUMN.x, y, CONTENT_RIGHT, y)] : [];
  });
  if (lines.length > 0 && lines.length < LINE_ROWS.length) {
    paths.push(toLinePath(CONTENT_RIGHT, LINE_ROWS[lines.length].y, CONTENT_RECT.x, TOTAL_ROW.y));
  }
  return createStroke('strikes', paths, slipColors.entry, STROKE_WIDTHS.strike);
}

export function layoutTable(slip: PrintableSlip, font: SlipFont): SlipElement[] {
  const lines = getPrintedLines(slip);
  const total = getSlipTotal(slip);
  const boxCount = getDigitBoxCount(total);
  const memoRect = insetRect(getCell(MEMO_COLUMN, MEMO_ROW), CELL_PADDING_X, 2 * CELL_PADDING_Y);
  return [
    ...FORM_SHAPES,
    layoutStrikes(lines),
    ...layoutDigitGrid(boxCount, font),
    ...LABEL_SPECS.map((spec) => layoutLabel(spec, font)),
    ...lines.flatMap((line, index) => layoutLine(line, index, boxCount, font)),
    layoutAmount({ key: 'total', amount: total, row: TOTAL_ROW, boxCount, fontSize: 52 }, font),
    ...layoutFittedText({ key: 'memo', text: slip.memo, rect: memoRect, fontSize: 30 }, font),
  ];
}
