import { expect, test } from '@playwright/test';

import { findSlipBounds, isInk } from './bitmaps';
import { rasterizePdf, readCsv, readPdf, readPng, readSvg, readZip } from './readers';
import { createSampleSlips } from '../dev/samples/slips';
import { exportWithChromium, rasterizeSvg } from '../scripts/support/nodeExport';

const PIXELS_PER_MM = 5;

/** In reverse order, with mixed typefaces and stamps. Slip n has n squares as its memo, which a bitmap shows. */
const slips = createSampleSlips(5)
  .map((slip, index) => ({
    ...slip,
    typeface: index % 2 ? 'gothic' : 'mincho',
    stampCount: index % 4,
    memo: '■'.repeat(slip.number),
  }))
  .reverse();

/** Returns the number and aspect ratio of each slip. Its content is 162 of 180 mm wide and 80 of 90 mm tall. */
function readSlips(bitmap, pixelsPerMm) {
  return findSlipBounds(bitmap, pixelsPerMm).map(({ left, top, right, bottom }) => {
    const scale = (right - left) / 162.4;
    const hasSquare = (index) =>
      isInk(bitmap, Math.round(left + (18.3 + 3 * index) * scale), Math.round(bottom - 4.7 * scale));
    return {
      number: [0, 1, 2, 3, 4, 5].filter(hasSquare).length,
      aspectRatio: ((right - left) * (180 / 162.4)) / ((bottom - top) * (90 / 80.4)),
    };
  });
}

const SHEET_READERS = {
  async pdf(_page, bytes) {
    const pages = await readPdf(bytes);
    return Promise.all(
      pages.map(async ({ sizeMm }, index) => ({
        sizeMm,
        slips: readSlips(await rasterizePdf(bytes, PIXELS_PER_MM, index), PIXELS_PER_MM),
      })),
    );
  },
  async svg(page, bytes) {
    const { sizeMm } = await readSvg(page, bytes);
    const png = await rasterizeSvg(page, bytes.toString(), {
      width: sizeMm[0] * PIXELS_PER_MM,
      height: sizeMm[1] * PIXELS_PER_MM,
    });
    return [{ sizeMm, slips: readSlips(readPng(png), PIXELS_PER_MM) }];
  },
  async png(_page, bytes) {
    const bitmap = readPng(bytes);
    return [{ sizeMm: bitmap.sizeMm, slips: readSlips(bitmap, bitmap.pixelsPerMm) }];
  },
};

function createExpectedSheet(sizeMm, numbers) {
  return { sizeMm, slips: numbers.map((number) => ({ number, aspectRatio: expect.closeTo(2, 1) })) };
}

function listFiles(exportedFile) {
  return exportedFile.fileName.endsWith('.zip') ? readZip(exportedFile.bytes) : [exportedFile];
}

async function exportAndReadSheets(page, options) {
  const sheetsByFile = [];
  for (const { bytes } of listFiles(await exportWithChromium(page, slips, options))) {
    sheetsByFile.push(await SHEET_READERS[options.format](page, bytes));
  }
  return sheetsByFile;
}

const ONE_PER_PAGE = [[1], [2], [3], [4], [5]];
const PAPERS = [
  { layout: 'single', pageSize: 'slip', sizeMm: [180, 90], pages: ONE_PER_PAGE },
  { layout: 'single', pageSize: 'A5', sizeMm: [210, 148], pages: ONE_PER_PAGE },
  { layout: 'single', pageSize: 'A4', sizeMm: [210, 297], pages: ONE_PER_PAGE, isTooTallForPng: true },
  { layout: 'a4x2', pageSize: 'slip', sizeMm: [210, 297], pages: [[1, 2], [3, 4], [5]] },
  { layout: 'a4x4', pageSize: 'A5', sizeMm: [297, 210], pages: [[1, 2, 3, 4], [5]] },
];

for (const { layout, pageSize, sizeMm, pages, isTooTallForPng } of PAPERS) {
  const sheets = pages.map((numbers) => createExpectedSheet(sizeMm, numbers));
  const filePerSheet = sheets.map((sheet) => [sheet]);
  const stackedFile = [[createExpectedSheet([sizeMm[0], sizeMm[1] * pages.length], pages.flat())]];
  const expectedOneFile = {
    pdf: [sheets],
    svg: stackedFile,
    png: isTooTallForPng ? filePerSheet : stackedFile,
  };

  for (const format of ['pdf', 'svg', 'png']) {
    test(`${format} with layout ${layout} and page size ${pageSize} as one file`, async ({ page }) => {
      expect(await exportAndReadSheets(page, { format, layout, pageSize })).toEqual(expectedOneFile[format]);
    });

    if (layout !== 'single') continue;
    test(`${format} with page size ${pageSize} as a ZIP per slip`, async ({ page }) => {
      expect(await exportAndReadSheets(page, { format, layout: 'a4x4', pageSize, bundling: 'zip' })).toEqual(
        filePerSheet,
      );
    });
  }
}

for (const [bundling, expectedNumbers] of Object.entries({ oneFile: [[1, 2, 3, 4, 5]], zip: ONE_PER_PAGE })) {
  test(`csv with bundling ${bundling}`, async ({ page }) => {
    const files = listFiles(await exportWithChromium(page, slips, { format: 'csv', bundling }));

    expect(files.map(({ bytes }) => readCsv(bytes).map((row) => Number(row.No)))).toEqual(expectedNumbers);
  });
}
