import { expect } from '@playwright/test';

import { downloadFile, test } from './fixtures';
import { readPdf, readZip } from './readers';

async function openExportOfNewestSlips(app, slipCount) {
  await app.launchApp({ sample: 'month' });
  await app.pressButton('Select');
  for (let number = 16; number > 16 - slipCount; number--)
    await app.getControl('checkbox', new RegExp(`^No\\. ${number} `)).click();
  await app.pressButton('Export');
}

test('acceptance check 8: batch PDF of 6 slips at A4 ×4 has 2 A4 pages', async ({ app }) => {
  await openExportOfNewestSlips(app, 6);
  await app.selectOption('A4 ×4');

  const pages = await readPdf((await downloadFile(app, 'PDF')).bytes);

  expect(pages).toMatchObject([{ sizeMm: [297, 210] }, { sizeMm: [297, 210] }]);
});

test('acceptance check 9: batch ZIP of 3 slips holds 3 SVG files', async ({ app }) => {
  await openExportOfNewestSlips(app, 3);
  await app.selectOption('SVG', 'ZIP per slip');

  const files = readZip((await downloadFile(app, 'ZIP')).bytes);

  expect(files.map(({ fileName }) => fileName)).toEqual([
    'slip_0014_2027-01-07.svg',
    'slip_0015_2027-01-07.svg',
    'slip_0016_2027-01-08.svg',
  ]);
});

test('a folder is created, deleted and restored with its slip', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('New folder');
  await app.fillField('Folder name', '1月');
  await app.pressButton('Create', /^1月,/, 'New slip');
  await app.fillField('Amount, line 1', '880');
  await app.pressButton('Back', 'All');
  await app.selectMenuItem('1月', 'Delete');
  await app.waitForText('No slips yet');
  await page.reload();

  await app.pressButton('Trash', 'Restore 1月', 'Back');

  await expect(app.getControl('button', '1月, 1 slip · ¥880')).toBeVisible();
});

test('the folder name field takes the focus', async ({ app }) => {
  await app.launchApp();

  await app.pressButton('New folder');

  await expect(app.getControl('textbox', 'Folder name')).toBeFocused();
});

test('a list item is dragged to a new position', async ({ app, page }) => {
  await app.launchApp({ sample: 'month' });
  await app.pressButton('Lists');
  const { x, y } = await page.getByTestId('drag-handle-0').boundingBox();

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await expect(page.getByTestId('drag-handle-0').locator('..')).not.toHaveCSS('box-shadow', 'none');
  await page.mouse.move(x + 20, y + 150, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByTestId('drag-handle-2').locator('..')).toContainText('山田文具店');
});

test('a scanned receipt fills the slip', async ({ app }) => {
  await app.launchApp();

  await app.pressButton('New slip', 'Scan a receipt', 'Next sample receipt', 'Take photo', 'Fill in slip');

  await expect(app.getControl('button', 'Slip preview. 大和交通株式会社, total ¥3,280')).toBeVisible();
});

test('a purchase at the free limit opens slip 21', async ({ app }) => {
  await app.launchApp({ sample: 'freeLimit' });

  await app.pressButton('New slip', 'Buy yearly plan');

  await expect(app.getControl('heading', 'No. 21')).toBeVisible();
});
