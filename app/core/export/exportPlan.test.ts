import { exceedsExportLimit, planExport } from './exportPlan';
import { getPngDpi } from './png';
import { createSampleSlip, createSampleSlips } from '../../../dev/samples/slips';

function createPlan(slips, options) {
  return planExport(slips, { format: 'pdf', layout: 'single', bundling: 'oneFile', ...options }, 'A4');
}

describe('planExport', () => {
  it('names one slip by its number and date', () => {
    expect(createPlan([createSampleSlip()]).fileName).toBe('slip_0012_2027-01-08.pdf');
  });

  it('names a batch by its lowest and highest number', () => {
    expect(
      createPlan([createSampleSlip(), createSampleSlip({ number: 7 })], { bundling: 'zip' }).fileName,
    ).toBe('slips_0007-0012.zip');
  });

  it('ignores a remembered ZIP bundling for one slip', () => {
    expect(createPlan([createSampleSlip()], { bundling: 'zip' }).packaging).toBe('oneFile');
  });

  it('ignores the layout for a ZIP per slip', () => {
    expect(createPlan(createSampleSlips(4), { bundling: 'zip', layout: 'a4x4' }).documents).toHaveLength(4);
  });

  it.each([
    [4, 'oneFile'],
    [5, 'zipOfPages'],
  ])('packages a PNG of %d A4 pages as %s', (pageCount, expectedPackaging) => {
    expect(createPlan(createSampleSlips(pageCount), { format: 'png' }).packaging).toBe(expectedPackaging);
  });

  it.each([
    ['pdf', 1000, false],
    ['pdf', 1001, true],
    ['csv', 1001, false],
  ])('reports whether a %s of %d slips exceeds the limit: %s', (format, slipCount, expected) => {
    expect(exceedsExportLimit(createPlan(createSampleSlips(slipCount), { format }))).toBe(expected);
  });
});

describe('getPngDpi', () => {
  it.each([
    [2, 300],
    [3, 228],
    [4, 171],
  ])('renders %d stacked A4 pages at %d dpi', (pageCount, expectedDpi) => {
    expect(getPngDpi({ width: 2100, height: 2970 * pageCount })).toBe(expectedDpi);
  });
});
