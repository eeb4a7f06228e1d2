import { slipColors } from '@/constants/colors';
import type { PrintableSlip } from '@/schemas/slipSchema';

import {
  createFill,
  createStroke,
  insetRect,
  type Rect,
  type SlipElement,
  toLinePath,
  toRectPath,
} from './elements';
import { CONTENT_RECT, CONTENT_RIGHT, LABEL_CELL_WIDTH, STROKE_WIDTHS } from './geometry';
import { getStampArea } from './stampLayout';
import { layoutFittedText, layoutLabel } from './textLayout';
import type { SlipFont } from '../font/slipFont';
import { formatSlipDate } from '../slip/calendarDate';

const STAMP_AREA_GAP = 20;
const TITLE_RECT: Rect = { x: CONTENT_RECT.x, y: CONTENT_RECT.y, width: 400, height: 76 };
const TITLE_THICK_RULE_Y = 139;
const TITLE_THIN_RULE_Y = 149;
const NUMBER_WIDTH = 340;
const NUMBER_RULE_Y = 96;
const DATE_HEIGHT = 64;
const PAYEE_TOP = 175;
const PAYEE_HEIGHT = 100;
const HONORIFIC_WIDTH = 70;
const HONORIFIC_SUFFIX = /(様|殿|御中)\s*$/;

function layoutTitle(font: SlipFont): SlipElement[] {
  const toRulePath = (y: number): string => toLinePath(TITLE_RECT.x, y, TITLE_RECT.x + TITLE_RECT.width, y);
  return [
    createStroke('title.thickRule', [toRulePath(TITLE_THICK_RULE_Y)], slipColors.form, STROKE_WIDTHS.frame),
    createStroke('title.thinRule', [toRulePath(TITLE_THIN_RULE_Y)], slipColors.form, STROKE_WIDTHS.rule),
    layoutLabel({ key: 'title', text: '出金伝票', rect: TITLE_RECT, fontSize: 72, letterSpacing: 34 }, font),
  ];
}

function layoutNumberAndDate({ number, date }: PrintableSlip, right: number, font: SlipFont): SlipElement[] {
  const x = right - NUMBER_WIDTH;
  const numberRect = insetRect({ x, y: CONTENT_RECT.y, width: NUMBER_WIDTH, height: 42 }, 4, 0);
  const dateRect = { ...numberRect, y: NUMBER_RULE_Y, height: DATE_HEIGHT };
  const entryStyle = { align: 'right', fill: slipColors.entry } as const;
  return [
    createStroke(
      'number.rule',
      [toLinePath(x, NUMBER_RULE_Y, right, NUMBER_RULE_Y)],
      slipColors.form,
      STROKE_WIDTHS.rule,
    ),
    layoutLabel({ key: 'number.label', text: 'No.', rect: numberRect, fontSize: 30, align: 'left' }, font),
    layoutLabel({ key: 'number', text: String(number), rect: numberRect, fontSize: 38, ...entryStyle }, font),
    layoutLabel(
      { key: 'date', text: formatSlipDate(date), rect: dateRect, fontSize: 36, ...entryStyle },
      font,
    ),
  ];
}

function layoutPayee(payee: string, right: number, font: SlipFont): SlipElement[] {
  const frame = { x: CONTENT_RECT.x, y: PAYEE_TOP, width: right - CONTENT_RECT.x, height: PAYEE_HEIGHT };
  const labelCell = { ...frame, width: LABEL_CELL_WIDTH };
  const nameX = frame.x + LABEL_CELL_WIDTH;
  const nameCell = { ...frame, x: nameX, width: right - nameX - HONORIFIC_WIDTH / 2 };
  const honorificCell = { ...frame, x: right - HONORIFIC_WIDTH, width: HONORIFIC_WIDTH };
  const honorific = HONORIFIC_SUFFIX.test(payee) ? '' : '様';
  return [
    createFill('payeeCell.tint', [labelCell], slipColors.formTint),
    createStroke(
      'payeeCell.rule',
      [toLinePath(nameX, frame.y, nameX, frame.y + frame.height)],
      slipColors.form,
      STROKE_WIDTHS.rule,
    ),
    createStroke('payeeCell.frame', [toRectPath(frame)], slipColors.form, STROKE_WIDTHS.frame),
    layoutLabel(
      { key: 'payeeCell.label', text: '支払先', rect: labelCell, fontSize: 30, letterSpacing: 4 },
      font,
    ),
    ...layoutFittedText({ key: 'payee', text: payee, rect: insetRect(nameCell, 22, 8), fontSize: 46 }, font),
    layoutLabel({ key: 'honorific', text: honorific, rect: honorificCell, fontSize: 32 }, font),
  ];
}

/** Lays out the title, number, date and payee in the width that the stamp boxes leave. */
export function layoutHeader(slip: PrintableSlip, font: SlipFont): SlipElement[] {
  const right = slip.stampCount === 0 ? CONTENT_RIGHT : getStampArea(slip.stampCount).x - STAMP_AREA_GAP;
  return [
    ...layoutTitle(font),
    ...layoutNumberAndDate(slip, right, font),
    ...layoutPayee(slip.payee, right, font),
  ];
}
