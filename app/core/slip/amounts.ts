import type { SlipContent, SlipLine } from '@/schemas/slipSchema';

type SlipLines = Pick<SlipContent, 'lines'>;

export function getSlipTotal({ lines }: SlipLines): number {
  return lines.reduce((total, line) => total + (line.amount ?? 0), 0);
}

/** Returns a bigint because the sum of a library can exceed Number.MAX_SAFE_INTEGER. */
export function sumSlipTotals(slips: readonly SlipLines[]): bigint {
  return slips.reduce((total, slip) => total + BigInt(getSlipTotal(slip)), 0n);
}

/** Returns the lines that have an amount or text. */
export function getPrintedLines({ lines }: SlipLines): SlipLine[] {
  return lines.filter(
    (line) => line.amount !== null || line.accountTitle.trim() !== '' || line.description.trim() !== '',
  );
}

/** Groups digits without Intl, whose calls cross JNI on Android. */
export function formatAmount(amount: number | bigint): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatYen(amount: number | bigint): string {
  return `¥${formatAmount(amount)}`;
}
