import { expect } from '@playwright/test';

import { countUnmatchedPixels } from './bitmaps';
import { downloadFile, test } from './fixtures';
import { rasterizePdf, readCsv, readPng, readSvg } from './readers';
import { rasterizeSvg } from '../scripts/support/nodeExport';

const PREVIEW = /^Slip preview/;

async function exportAs(app, optionName, fileType = optionName) {
  await app.pressButton('Export');
  await app.selectOption(optionName);
  return downloadFile(app, fileType);
}

/** Counts the pixels in which `bitmap` differs from the SVG export of the open slip. */
async function compareWithSvgExport(app, context, bitmap) {
  const { bytes } = await exportAs(app, 'SVG');
  const reference = readPng(
    await rasterizeSvg(await context.newPage(), bytes.toString(), {
      width: bitmap.width,
      height: bitmap.height,
    }),
  );
  return countUnmatchedPixels(reference, bitmap) + countUnmatchedPixels(bitmap, reference);
}

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await app.pressButton('New slip');
  await app.fillField('Payee', '𠮷田 髙﨑');
  await app.pressButton('Account title, line 1');
  await app.selectOption('旅費交通費');
  await app.fillField('Amount, line 1', '12345');
  await app.fillField('Description, line 1', 'A&B 新宿<->渋谷');
});

test('a typed slip downloads as CSV', async ({ app }) => {
  const { bytes } = await exportAs(app, 'CSV');

  expect(readCsv(bytes)).toMatchObject([
    {
      No: '1',
      Payee: '𠮷田 髙﨑',
      AccountTitle: '旅費交通費',
      Description: 'A&B 新宿<->渋谷',
      Amount: '12345',
    },
  ]);
});

test('a typed slip downloads as SVG', async ({ app, page }) => {
  const { slips } = await readSvg(page, (await exportAs(app, 'SVG')).bytes);

  expect(slips).toEqual([expect.arrayContaining(['𠮷田 髙﨑', '旅費交通費', 'A&B 新宿<->渋谷', '¥12345-'])]);
});

test('a typed slip downloads as a PDF of the same page', async ({ app, context }) => {
  const bitmap = await rasterizePdf((await exportAs(app, 'PDF')).bytes, 10);

  expect(await compareWithSvgExport(app, context, bitmap)).toBe(0);
});

test('a typed slip downloads as a 300 dpi PNG of the same page', async ({ app, context }) => {
  const bitmap = readPng((await exportAs(app, 'PNG image', 'PNG')).bytes);

  expect([bitmap.width, bitmap.height, bitmap.sizeMm]).toEqual([2480, 3508, [210, 297]]);
  expect(await compareWithSvgExport(app, context, bitmap)).toBe(0);
});

test('a typed slip survives a reload', async ({ app, page }) => {
  await app.waitForText('Saved');

  await page.reload();

  await expect(app.getControl('button', /^No\. 1 𠮷田 髙﨑.*¥12,345$/)).toBeVisible();
});

test('an IME composition continues through an autosave', async ({ app, page, context }) => {
  const session = await context.newCDPSession(page);
  await app.fillField('Description, line 1', '');
  await session.send('Input.imeSetComposition', { text: 'こうつうひ', selectionStart: 5, selectionEnd: 5 });
  await app.waitForText('Saved');

  await session.send('Input.insertText', { text: '交通費' });

  await expect(app.getControl('textbox', 'Description, line 1')).toHaveValue('交通費');
});

test('the focused field and the preview fit above the keyboard of a 375 × 667 phone', async ({
  app,
  page,
}) => {
  await app.getControl('textbox', 'Memo').click();

  await page.setViewportSize({ width: 375, height: 667 - 260 });

  await expect(app.getControl('textbox', 'Memo')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('button', PREVIEW)).toBeInViewport({ ratio: 1 });
});

test('a sheet closes on a downward swipe', async ({ app, page }) => {
  await app.pressButton('Export');
  await app.getControl('heading', 'Export').hover();

  await page.mouse.down();
  await page.mouse.move(150, 700, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test.describe('Preview Zoom', () => {
  const readVisibleRect = (page) =>
    page
      .getByTestId('sharp-layer')
      .locator('svg')
      .evaluate(({ viewBox: { baseVal } }) => ({ x: baseVal.x, width: baseVal.width }));

  test.beforeEach(({ app }) => app.pressButton(PREVIEW));

  test('redraws a third of the width on a double tap', async ({ app, page }) => {
    await app.getControl('img', PREVIEW).dblclick({ delay: 40 });

    await expect.poll(async () => Math.round((await readVisibleRect(page)).width)).toBe(626);
    await expect(page.getByTestId('sharp-layer')).toHaveCSS('opacity', '1');
  });

  test('redraws the region under a pinch', async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    const dispatchTouches = (type, xs) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ x, y: 440, id })) });
    await readVisibleRect(page);

    await dispatchTouches('touchStart', [260, 300]);
    for (let spread = 30; spread <= 100; spread += 10)
      await dispatchTouches('touchMove', [280 - spread, 280 + spread]);
    await dispatchTouches('touchEnd', []);

    await expect.poll(async () => (await readVisibleRect(page)).x).toBeGreaterThan(600);
  });
});
