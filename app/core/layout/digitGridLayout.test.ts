import * as fc from 'fast-check';

import { layoutSlip } from './slipLayout';
import { loadSlipFonts } from '../../../dev/nodeFonts';
import { createLines, createSampleSlip } from '../../../dev/samples/slips';
import { readDigitBoundaries, readDigitBoxes, readRules } from '../../../test/slipReading';

const anyAmount = fc
  .integer({ min: 1, max: 13 })
  .chain((digitCount) => fc.integer({ min: 0, max: 10 ** digitCount - 1 }));

describe.each(Object.entries(loadSlipFonts()))('digit boxes in %s', (_typeface, font) => {
  function layoutAmounts(...amounts) {
    return layoutSlip(
      createSampleSlip({ lines: createLines(...amounts.map((amount) => ['', '', amount])) }),
      font,
    );
  }

  it.each([
    [0, ' | | | | | | | |¥|0|-'],
    [12_345, ' | | | |¥|1|2|3|4|5|-'],
    [12_345_678, ' |¥|1|2|3|4|5|6|7|8|-'],
    [123_456_789, '¥|1|2|3|4|5|6|7|8|9|-'],
    [1_234_567_890, '¥|1|2|3|4|5|6|7|8|9|0|-'],
  ])('prints %d as %s', (amount, expectedBoxes) => {
    expect(readDigitBoxes(layoutAmounts(amount), 'line0.amount')).toBe(expectedBoxes);
  });

  it('widens the grid of every row to the digits of the total', () => {
    expect(readDigitBoxes(layoutAmounts(999_999_999, 5), 'line0.amount')).toBe(' |¥|9|9|9|9|9|9|9|9|9|-');
  });

  it('reads back any amount of up to 13 digits, between ¥ and the hyphen', () => {
    fc.assert(
      fc.property(anyAmount, (amount) => {
        expect(readDigitBoxes(layoutAmounts(amount), 'total').split('|').join('')).toBe(
          `¥${amount}-`.padStart(11),
        );
      }),
      { seed: 2, numRuns: 200 },
    );
  });

  it('draws a thick rule at every third boundary from the right, for any amount', () => {
    fc.assert(
      fc.property(anyAmount, (amount) => {
        const elements = layoutAmounts(amount);
        const boundariesFromRight = readDigitBoundaries(elements).reverse();

        const thickIndexes = readRules(elements, 'digits.thickRules').map(([x]) =>
          boundariesFromRight.indexOf(x),
        );

        expect(thickIndexes).toEqual(
          [12, 9, 6, 3].filter((index) => index < Math.max(9, String(amount).length)),
        );
      }),
      { seed: 3 },
    );
  });
});
