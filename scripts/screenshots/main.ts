import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { type Browser, chromium } from '@playwright/test';

import { EDITOR_SCENES } from './editorScenes';
import { LIBRARY_SCENES } from './libraryScenes';
import { PRO_SCENES } from './proScenes';
import { SCAN_SCENES } from './scanScenes';
import type { Scene } from './scene';
import { AppDriver } from '../support/AppDriver';
import { getLaunchOptions } from '../support/chromium';
import { startPreviewServer } from '../support/previewServer';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_SETTLE_MS = 450;

const STANDARD = { viewport: { width: 390, height: 844 }, fontScale: 1, sample: 'month' } as const;
const SMALL = { viewport: { width: 320, height: 568 }, fontScale: 1, sample: 'longest' } as const;
const VARIANTS = (['ja', 'en'] as const).flatMap((language) => [
  { name: language, language, ...STANDARD },
  { name: `${language}-small`, language, ...SMALL },
  { name: `${language}-small-200`, language, ...SMALL, fontScale: 2 },
]);

async function captureScene(
  browser: Browser,
  url: string,
  variant: (typeof VARIANTS)[number],
  scene: Scene,
): Promise<void> {
  const page = await browser.newPage({ viewport: variant.viewport, deviceScaleFactor: 2 });
  page.on('pageerror', console.error);
  const app = new AppDriver(page, url, variant.language);
  await app.launchApp({ sample: variant.sample, fontScale: variant.fontScale, ...scene });
  for (const [name, runStep] of Object.entries(scene.steps)) {
    await runStep(app, app.messages);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, variant.name, `${name}.png`) });
  }
  await page.close();
}

/** `--scene` and `--variant` take regular expressions. `--url` names a running dev server. */
async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      scene: { type: 'string', default: '' },
      variant: { type: 'string', default: '' },
      url: { type: 'string' },
    },
  });
  const scenes = [...LIBRARY_SCENES, ...EDITOR_SCENES, ...SCAN_SCENES, ...PRO_SCENES].filter(({ steps }) =>
    Object.keys(steps).some((name) => name.match(values.scene)),
  );
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  await Promise.all(
    VARIANTS.filter(({ name }) => name.match(values.variant)).map(async (variant) => {
      for (const scene of scenes) await captureScene(browser, values.url ?? server.url, variant, scene);
      console.log(join(OUTPUT_DIRECTORY, variant.name));
    }),
  );
  await browser.close();
  server.close();
}

void main();
