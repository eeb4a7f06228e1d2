import { expect, test } from '@playwright/test';

import { getTextPathData, getTextTransform } from '@/core/layout/elements';
import { layoutSlip } from '@/core/layout/slipLayout';

import { countUnmatchedPixels, measureStampBoxes } from './bitmaps';
import { rasterizePdf, readPdf, readPng } from './readers';
import { loadSlipFonts } from '../dev/nodeFonts';
import { createLines, createMaximalSlip, createSampleSlip } from '../dev/samples/slips';
import { exportWithChromium, rasterizeSvg } from '../scripts/support/nodeExport';

const fonts = loadSlipFonts();
const PIXELS_PER_MM = 10;

const unusualSlip = createSampleSlip({
  payee: '𠮷田 髙﨑 葛\u{E0100}飾 \uFA19社 ㈱ｶﾞｽ',
  memo: 'か\u309A  office "fi" 「（山田）」。、 ～〜 🍣 </text><script>',
  lines: createLines(['旅費交通費', 'A&B 新宿<->渋谷', 1_234_567_890]),
});

/** The paths that the preview component draws. */
function createPreviewSvg(slip) {
  const paths = layoutSlip(slip, fonts[slip.typeface]).map((element) =>
    element.kind === 'text'
      ? `<path d="${getTextPathData(element)}" transform="${getTextTransform(element)}" fill="${element.fill}"/>`
      : `<path d="${element.pathData}" fill="${element.fill}" stroke="${element.stroke ?? 'none'}" stroke-width="${element.strokeWidth ?? 0}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1800 900">${paths.join('')}</svg>`;
}

for (const typeface of ['mincho', 'gothic']) {
  for (const [name, baseSlip] of Object.entries({ unusual: unusualSlip, maximal: createMaximalSlip() })) {
    for (const format of ['pdf', 'svg']) {
      test(`the ${format} of the ${name} slip matches the preview's outlines in ${typeface}`, async ({
        page,
      }) => {
        const slip = { ...baseSlip, typeface };
        const renderSvg = async (svg) => readPng(await rasterizeSvg(page, svg, { width: 1800, height: 900 }));
        const preview = await renderSvg(createPreviewSvg(slip));

        const { bytes } = await exportWithChromium(page, [slip], { format, pageSize: 'slip' });
        const output = await (format === 'pdf'
          ? rasterizePdf(bytes, PIXELS_PER_MM)
          : renderSvg(bytes.toString()));

        expect([countUnmatchedPixels(preview, output), countUnmatchedPixels(output, preview)]).toEqual([
          0, 0,
        ]);
      });
    }
  }

  for (const [stampCount, options, expectedSizeMm] of [
    [1, { pageSize: 'slip' }, 18],
    [2, { pageSize: 'A5' }, 20],
    [3, { pageSize: 'A4' }, 20],
    [3, { layout: 'a4x4' }, 13.8],
  ]) {
    test(`${stampCount} ${typeface} stamp boxes print blank at ${expectedSizeMm} mm with ${JSON.stringify(options)}`, async ({
      page,
    }) => {
      const { bytes } = await exportWithChromium(
        page,
        [createMaximalSlip({ typeface, stampCount })],
        options,
      );

      const boxes = measureStampBoxes(await rasterizePdf(bytes, PIXELS_PER_MM), PIXELS_PER_MM, stampCount);

      const isWithinTolerance = (sizeMm) => Math.abs(sizeMm - expectedSizeMm) <= 0.2;
      expect(
        boxes.map(({ widthMm, heightMm, hasInk }) => [
          isWithinTolerance(widthMm),
          isWithinTolerance(heightMm),
          hasInk,
        ]),
        JSON.stringify(boxes),
      ).toEqual(Array(stampCount).fill([true, true, false]));
    });
  }
}

test('acceptance check 2: large amount prints all 10 digits in the PDF', async ({ page }) => {
  const [{ text }] = await readPdf((await exportWithChromium(page, [unusualSlip], {})).bytes);

  expect(text.replaceAll(' ', '')).toContain('¥1234567890-');
});

for (const query of ['金沢 𠮷田商店', 'A&B 新宿<->渋谷']) {
  test(`searching the PDF finds the payee ${query}`, async ({ page }) => {
    const [{ text }] = await readPdf(
      (await exportWithChromium(page, [createSampleSlip({ payee: query })], {})).bytes,
    );

    expect(text).toContain(query);
  });
}
