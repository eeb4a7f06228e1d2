import { expect } from '@playwright/test';

import { test } from './fixtures';

const SLIP = /^No\. 16 /;
const CONTROL_SELECTOR =
  '[role=button], [role=radio], [role=checkbox], [role=switch], [role=slider], input, textarea';

for (const [screenName, buttonNames] of Object.entries({
  Library: [/^2026年12月,/],
  Editor: [SLIP],
  'the stamp sheet': [SLIP, 'Titles and printed size'],
  'the Export sheet': ['Select', 'Select all', 'Export'],
  Scan: [SLIP, 'Scan a receipt', 'Take photo'],
  Lists: ['Lists'],
  Trash: ['Trash'],
  Settings: ['Settings'],
  Pro: ['Settings', 'See Pro'],
})) {
  test(`every control of ${screenName} has a name and a 44 pt target`, async ({ app, page }) => {
    await app.launchApp({ sample: 'month' });
    await app.pressButton(...buttonNames);

    const controls = await page
      .locator(CONTROL_SELECTOR)
      .filter({ visible: true })
      .evaluateAll((elements) =>
        elements.map((element) => ({
          name: element.ariaLabel ?? element.textContent,
          size: Math.min(element.offsetWidth, element.offsetHeight),
        })),
      );

    expect(controls.length).toBeGreaterThan(1);
    expect(controls.filter(({ name, size }) => !/[\p{L}\d]/u.test(name) || size < 44)).toEqual([]);
  });
}

test('the slip ignores the text scale', async ({ app }) => {
  async function readPreviewMarkup(fontScale) {
    await app.launchApp({ sample: 'month', fontScale });
    await app.pressButton(SLIP);
    return app
      .getControl('button', /^Slip preview/)
      .locator('svg')
      .innerHTML();
  }

  expect(await readPreviewMarkup(2)).toBe(await readPreviewMarkup(1));
});
