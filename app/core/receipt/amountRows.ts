import { toHalfWidthAscii } from '../text/characterWidth';

/** The first pattern that matches a row's text, without spaces, names the row: お預り合計 is not a total. */
const ROW_PATTERNS = [
  ['identifier', /番号|電話|通番|〒|TEL|FAX|[#№]|\bNo\b|\bNo\d|\bID\b/i],
  ['other', /ポイント|POINT|残高|残額|値引|割引|DISCOUNT|SAVING|ROUNDING|QTY|ITEMS?\b|点数|数量/i],
  ['change', /釣|つり|CHANGE/i],
  ['tendered', /預|TENDER/i],
  ['taxBase', /対象|税抜|外税計|EXCL/i],
  ['subtotal', /小計|SUB-?TOTAL/i],
  ['tax', /^[^合]*税(?!込)|^\W*(?:TOTAL)?(?:TAX|GST|VAT)/i],
  ['total', /合計|現計|総計|総額|(?:領収|請求|会計|買上げ?|支払い?|利用)金?額|買上げ?計|TOTAL|AMOUNTDUE/i],
  ['cash', /現金|CASH/i],
  ['payment', /計|金額|料金|運賃|支払|クレジ|カード|マネー|PAY|VISA|MASTER|CARD|AMOUNT/i],
] as const;

export type RowKind = (typeof ROW_PATTERNS)[number][0] | 'item';

export interface PrintedAmount {
  value: number;
  rowKind: RowKind;
  /** True with a currency mark, digit grouping or cents. */
  isMoneyFormatted: boolean;
}

/** Dates, times, phone numbers, postal codes, rates, counts and negative amounts. */
const NON_AMOUNTS =
  /\d+(?:[-/:]\d+)+|\d+\(\d+\)\d+|\d{4}\.\d{1,2}\.\d{1,2}|[\d.]+ ?[%年月日時分秒点個名枚]|[-▲△]¥?\d[\d,.]*/g;
/** OCR reads ¥ as a backslash, Y or 半, and a comma as a period or with a space after it. */
const AMOUNT_PATTERN =
  /([¥￥\\Y半] ?)?(\d{1,3}(?: ?[,.、。] ?\d{3})+(?!\d)|\d+)( ?[.,] ?\d\d(?!\d))?( ?円)?/g;
/** A longer run of digits without a money format is a code. */
const MAX_PLAIN_DIGIT_COUNT = 6;
const MAX_DIGIT_COUNT = 9;

function classifyRow(row: string): RowKind {
  const text = row.replace(/\s/g, '');
  return ROW_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'item';
}

export function findPrintedAmounts(rowText: string): PrintedAmount[] {
  const row = toHalfWidthAscii(rowText);
  const rowKind = classifyRow(row);
  return [...row.replace(NON_AMOUNTS, ' ').matchAll(AMOUNT_PATTERN)].flatMap(
    ([, prefix, integerText, centsText, suffix]) => {
      const digits = integerText.replace(/\D/g, '');
      const isMoneyFormatted = Boolean(prefix || suffix || centsText) || digits !== integerText;
      const isCode =
        digits.length > (isMoneyFormatted ? MAX_DIGIT_COUNT : MAX_PLAIN_DIGIT_COUNT) || /^0\d/.test(digits);
      const hasCents = centsText !== undefined && !centsText.endsWith('00');
      if (isCode || hasCents || (rowKind === 'identifier' && !isMoneyFormatted)) return [];
      return [{ value: Number(digits), rowKind, isMoneyFormatted }];
    },
  );
}
