export const MAX_LINE_COUNT = 5;
export const MAX_LINE_AMOUNT = 999_999_999_999;
export const MAX_STAMP_COUNT = 3;

/** Maximum lengths in code points. */
export const TEXT_LIMITS = {
  payee: 60,
  accountTitle: 30,
  description: 60,
  memo: 200,
  stampTitle: 6,
  folderName: 40,
} as const;
