import type { PrintableSlip } from '@/schemas/slipSchema';

import { getPrintedLines, getSlipTotal } from '../slip/amounts';

const BYTE_ORDER_MARK = '\uFEFF';
const ROW_TERMINATOR = '\r\n';
const COLUMN_NAMES = [
  'No',
  'Date',
  'Payee',
  'AccountTitle',
  'Description',
  'Amount',
  'SlipTotal',
  'Memo',
] as const;
/** A spreadsheet evaluates a field with one of these first characters as a formula. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;
const EMPTY_LINE = { accountTitle: '', description: '', amount: null };

type CsvRow = Record<(typeof COLUMN_NAMES)[number], string | number>;

/** Returns one row per printed line, or one row without line fields when the slip has none. */
export function toCsvRows(slip: PrintableSlip): CsvRow[] {
  const printedLines = getPrintedLines(slip);
  return (printedLines.length > 0 ? printedLines : [EMPTY_LINE]).map((line) => ({
    No: slip.number,
    Date: slip.date,
    Payee: slip.payee,
    AccountTitle: line.accountTitle,
    Description: line.description,
    Amount: line.amount ?? '',
    SlipTotal: getSlipTotal(slip),
    Memo: slip.memo,
  }));
}

function encodeField(value: string | number): string {
  if (typeof value === 'number') return String(value);
  const text = FORMULA_PREFIX.test(value) ? `'${value}` : value;
  return /[",\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

export function serializeSlipsCsv(slips: readonly PrintableSlip[]): string {
  const rows = slips
    .flatMap(toCsvRows)
    .map((row) => COLUMN_NAMES.map((name) => encodeField(row[name])).join(','));
  return BYTE_ORDER_MARK + [COLUMN_NAMES.join(','), ...rows].join(ROW_TERMINATOR) + ROW_TERMINATOR;
}
