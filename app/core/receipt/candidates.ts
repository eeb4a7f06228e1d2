import { rankPayees } from './payees';
import { joinLinesIntoRows, type RecognizedLine } from './rows';
import { rankAmounts } from './totals';

const MAX_PAYEE_COUNT = 4;
const MAX_AMOUNT_COUNT = 6;

/** Each list is ordered best first. */
export interface ReceiptCandidates {
  payeeCandidates: string[];
  amountCandidates: number[];
}

export function extractReceiptCandidates(lines: readonly RecognizedLine[]): ReceiptCandidates {
  const rows = joinLinesIntoRows(lines);
  return {
    payeeCandidates: rankPayees(lines, rows).slice(0, MAX_PAYEE_COUNT),
    amountCandidates: rankAmounts(rows).slice(0, MAX_AMOUNT_COUNT),
  };
}
