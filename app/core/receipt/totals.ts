import { findPrintedAmounts, type PrintedAmount, type RowKind } from './amountRows';

/** How strongly a row of each kind suggests that its amount is the one paid. */
const ROW_SCORES: Record<RowKind, number> = {
  total: 10,
  payment: 4,
  cash: 2,
  subtotal: 2,
  taxBase: 2,
  item: 1,
  tendered: 0,
  change: 0,
  tax: 0,
  other: 0,
  identifier: 0,
};
const PLAIN_NUMBER_FACTOR = 0.6;
const CHANGE_MATCH_SCORE = 6;
const SUM_MATCH_SCORE = 4;
const TAX_MATCH_SCORE = 2;
const LARGEST_AMOUNT_SCORE = 2;
const TAX_RATES = [0.08, 0.1];

function selectValues(amounts: readonly PrintedAmount[], ...rowKinds: RowKind[]): number[] {
  return [...new Set(amounts.filter(({ rowKind }) => rowKinds.includes(rowKind)).map(({ value }) => value))];
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Counts each kind of row once, so that three items at one price do not outscore the total. */
function scoreRows(value: number, amounts: readonly PrintedAmount[]): number {
  const scores = new Map<RowKind, number>();
  for (const { rowKind, isMoneyFormatted } of amounts.filter((amount) => amount.value === value)) {
    const score = ROW_SCORES[rowKind] * (isMoneyFormatted ? 1 : PLAIN_NUMBER_FACTOR);
    scores.set(rowKind, Math.max(score, scores.get(rowKind) ?? 0));
  }
  return sumValues([...scores.values()]);
}

/** The receipt's own arithmetic identifies the total when its label was misread. */
function scoreArithmetic(value: number, amounts: readonly PrintedAmount[]): number {
  const taxes = selectValues(amounts, 'tax').filter((tax) => tax > 0);
  const taxBases = selectValues(amounts, 'taxBase');
  const changes = selectValues(amounts, 'change');

  const matchesChange = selectValues(amounts, 'tendered', 'cash').some((tendered) =>
    changes.includes(tendered - value),
  );
  const matchesSum =
    (taxBases.length > 1 && sumValues(taxBases) === value) ||
    selectValues(amounts, 'subtotal').some(
      (subtotal) => value > subtotal && [...taxes, sumValues(taxes)].includes(value - subtotal),
    );
  const matchesTax = TAX_RATES.some((rate) =>
    taxes.some((tax) => Math.abs((value * rate) / (1 + rate) - tax) < 1),
  );

  return (
    (matchesChange ? CHANGE_MATCH_SCORE : 0) +
    (matchesSum ? SUM_MATCH_SCORE : 0) +
    (matchesTax ? TAX_MATCH_SCORE : 0)
  );
}

/** Returns the distinct amounts of a receipt, the most likely total first. */
export function rankAmounts(rows: readonly string[]): number[] {
  const amounts = rows.flatMap(findPrintedAmounts);
  const payableAmounts = amounts.filter(
    ({ rowKind, isMoneyFormatted }) => isMoneyFormatted && ROW_SCORES[rowKind] > 0 && rowKind !== 'cash',
  );
  const largestValue = Math.max(...payableAmounts.map(({ value }) => value));

  return [...new Set(amounts.map(({ value }) => value))]
    .filter((value) => value > 0)
    .map((value) => ({
      value,
      score:
        scoreRows(value, amounts) +
        scoreArithmetic(value, amounts) +
        (value === largestValue ? LARGEST_AMOUNT_SCORE : 0),
    }))
    .sort((left, right) => right.score - left.score || right.value - left.value)
    .map(({ value }) => value);
}
