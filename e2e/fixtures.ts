import { readFile } from 'node:fs/promises';

import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from '../scripts/support/AppDriver';
import { startPreviewServer } from '../scripts/support/previewServer';

export const test = baseTest.extend({
  /** The browser preview. A console warning or an uncaught error fails the test. */
  async app({ page }, provideFixture) {
    const server = await startPreviewServer();
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on(
      'console',
      (message) => ['warning', 'error'].includes(message.type()) && problems.push(message.text()),
    );

    await provideFixture(new AppDriver(page, server.url));

    await page.close();
    server.close();
    expect(problems).toEqual([]);
  },
});

export async function downloadFile(app, fileType) {
  const download = await app.downloadExport(fileType);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
