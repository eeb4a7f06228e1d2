import { formatYen, getPrintedLines, getSlipTotal, sumSlipTotals } from './amounts';
import { createLines } from '../../../dev/samples/slips';

describe('amounts', () => {
  it('counts an empty amount as 0 in the total', () => {
    expect(getSlipTotal({ lines: createLines(['', '', 300], ['雑費', '', null]) })).toBe(300);
  });

  it('sums slips exactly past Number.MAX_SAFE_INTEGER', () => {
    const slips = Array(10_001).fill({ lines: createLines(['', '', 999_999_999_999]) });

    expect(formatYen(sumSlipTotals(slips))).toBe('¥10,000,999,999,989,999');
  });

  it('prints only the lines that have an amount or text', () => {
    const lines = createLines(['', ' ', null], ['', '', 0], ['雑費', '', null]);

    expect(getPrintedLines({ lines }).map(({ position }) => position)).toEqual([2, 3]);
  });
});
