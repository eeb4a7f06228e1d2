import { MAX_LINE_AMOUNT } from './limits';
import { toHalfWidthAscii } from '../text/characterWidth';

type AmountErrorReason = 'negative' | 'fractional' | 'tooLarge' | 'notNumeric';

export type AmountInput =
  | { status: 'valid'; amount: number }
  | { status: 'empty' }
  | { status: 'invalid'; reason: AmountErrorReason };

/** Japanese keyboards and Shift JIS text give a backslash for the yen sign. */
const CURRENCY_PREFIX = /^[¥￥\\]/;
/** 円, 円也 or a closing dash, which a kana keyboard types as ー. */
const CLOSING_SUFFIX = /(\d)円?(?:也|\.?[-‐–—―−ーｰ])?$/;
const NEGATIVE_PREFIX = /^(?:[-‐–—―−ーｰ▲△]|\(.*\)$)/;
/** Accepted at any index, because deleting a digit of `1,200` leaves `1,20`. */
const GROUP_SEPARATORS = /[,、､\s]/g;

export function parseAmountInput(text: string): AmountInput {
  const digits = toHalfWidthAscii(text)
    .replace(GROUP_SEPARATORS, '')
    .replace(CURRENCY_PREFIX, '')
    .replace(CLOSING_SUFFIX, '$1');

  if (digits === '') return { status: 'empty' };
  if (NEGATIVE_PREFIX.test(digits)) return { status: 'invalid', reason: 'negative' };
  if (/^\d*[.。]\d*$/.test(digits)) return { status: 'invalid', reason: 'fractional' };
  if (!/^\d+$/.test(digits)) return { status: 'invalid', reason: 'notNumeric' };

  const amount = Number(digits);
  return amount > MAX_LINE_AMOUNT ? { status: 'invalid', reason: 'tooLarge' } : { status: 'valid', amount };
}
