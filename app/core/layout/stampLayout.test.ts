import { layoutSlip } from './slipLayout';
import { layoutStampBoxes } from './stampLayout';
import { loadSlipFonts } from '../../../dev/nodeFonts';
import { createSampleSlip } from '../../../dev/samples/slips';
import { findTextLines, getElementText, measureOutlines } from '../../../test/slipReading';

describe.each(Object.entries(loadSlipFonts()))('stamp boxes in %s', (_typeface, font) => {
  const getPathData = (stampCount, key) =>
    layoutSlip(createSampleSlip({ stampCount }), font).find((element) => element.key === key).pathData;

  it('draws nothing for a count of 0', () => {
    expect(layoutStampBoxes(createSampleSlip({ stampCount: 0 }), font)).toEqual([]);
  });

  it('gives the payee the full width for a count of 0', () => {
    expect(getPathData(0, 'payeeCell.frame')).toBe('M130 175h1620v100h-1620z');
  });

  it.each([
    [1, ['承認印']],
    [2, ['承認印', '係印']],
    [3, ['承認印', '会計印', '係印']],
  ])('titles %d boxes %j from the left', (stampCount, expectedTitles) => {
    const titles = layoutStampBoxes(createSampleSlip({ stampCount }), font).filter(
      ({ kind }) => kind === 'text',
    );

    expect(titles.sort((left, right) => left.glyphs[0].x - right.glyphs[0].x).map(getElementText)).toEqual(
      expectedTitles,
    );
  });

  it.each([
    [1, 'M1570 50h180v225h-180z'],
    [2, 'M1390 50h360v225h-360z'],
    [3, 'M1210 50h540v225h-540z'],
  ])('frames %d boxes against the right edge', (stampCount, expectedPathData) => {
    expect(getPathData(stampCount, 'stamp.frame')).toBe(expectedPathData);
  });

  it.each([
    [1, 1570],
    [2, 1390],
    [3, 1210],
  ])('keeps a 60-character payee left of %d boxes', (stampCount, boxesLeft) => {
    const elements = layoutSlip(createSampleSlip({ stampCount, payee: '鬱'.repeat(60) }), font);

    expect(
      Math.max(...findTextLines(elements, 'payee').map((line) => measureOutlines(line).right)),
    ).toBeLessThan(boxesLeft - 20);
  });

  it('rejects a fourth box', () => {
    expect(() => layoutStampBoxes(createSampleSlip({ stampCount: 4 }), font)).toThrow(
      'stampCount must be 0 to 3, received 4',
    );
  });
});
