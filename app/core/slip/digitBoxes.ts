export const MIN_DIGIT_BOX_COUNT = 9;
export const YEN_SIGN = '¥';

export function getDigitBoxCount(amount: number): number {
  return Math.max(MIN_DIGIT_BOX_COUNT, String(amount).length);
}

/** Tells whether the left edge of box `boxIndex` separates two groups of three digits. */
export function isGroupBoundary(boxIndex: number, boxCount: number): boolean {
  return boxIndex > 0 && (boxCount - boxIndex) % 3 === 0;
}
