import { getPageFormat, getSlipRects, getStampBoxSizeMm, layoutCutLines } from './pageLayout';

describe('page layout', () => {
  it.each([
    ['single', 'slip', 18],
    ['single', 'A5', 20],
    ['single', 'A4', 20],
    ['a4x2', 'slip', 20],
    ['a4x4', 'slip', 13.8],
  ])('prints a stamp box of layout %s and page size %s at %d mm', (layout, pageSize, expectedSizeMm) => {
    expect(getStampBoxSizeMm(getPageFormat(layout, pageSize))).toBe(expectedSizeMm);
  });

  it.each([
    ['single', [[50, 985]]],
    [
      'a4x2',
      [
        [50, 243],
        [50, 1728],
      ],
    ],
    [
      'a4x4',
      [
        [50, 179],
        [1535, 179],
        [50, 1229],
        [1535, 1229],
      ],
    ],
  ])('centres the slips of layout %s at %j', (layout, expectedOrigins) => {
    expect(
      getSlipRects(getPageFormat(layout, 'A4')).map(({ x, y }) => [Math.round(x), Math.round(y)]),
    ).toEqual(expectedOrigins);
  });

  it('draws no cut line on a page with one slip', () => {
    expect(layoutCutLines(getPageFormat('single', 'A4'))).toEqual([]);
  });

  it('draws a dashed cut line between the two cells of A4 ×2', () => {
    expect(layoutCutLines(getPageFormat('a4x2', 'A4'))[0].pathData).toMatch(
      /^M0 1485L30 1485M60 1485L90 1485/,
    );
  });
});
