import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { exportFormatSchema } from '@/schemas/settingsSchema';
import type { Slip } from '@/schemas/slipSchema';

import { getLaunchOptions } from './support/chromium';
import { exportWithChromium, type NodeExportOptions } from './support/nodeExport';
import { createLines, createMaximalSlip, createSampleSlip, createSampleSlips } from '../dev/samples/slips';

const OUTPUT_DIRECTORY = 'build/samples';

interface Sample {
  fileName: string;
  slips: Slip[];
  options: NodeExportOptions;
  htmlFileName?: string;
}

const SAMPLES: Sample[] = [
  ...exportFormatSchema.options.flatMap((format): Sample[] => [
    { fileName: `typical.${format}`, slips: [createSampleSlip()], options: { format, pageSize: 'slip' } },
    {
      fileName: `maximal.${format}`,
      slips: [createMaximalSlip({ typeface: 'gothic' })],
      options: { format, pageSize: 'slip' },
    },
  ]),
  ...[0, 1, 2, 3].map((stampCount): Sample => ({
    fileName: `stamps-${stampCount}.svg`,
    slips: [createSampleSlip({ stampCount })],
    options: { format: 'svg', pageSize: 'slip' },
  })),
  {
    fileName: 'large-amount.pdf',
    slips: [
      createSampleSlip({
        payee: '髙橋建設株式会社',
        lines: createLines(['建設仮勘定', '本社ビル新築工事 中間金', 1_234_567_890]),
      }),
    ],
    options: {},
  },
  {
    fileName: 'six-slips-a4x4.pdf',
    htmlFileName: 'six-slips-a4x4.html',
    slips: createSampleSlips(6, 2),
    options: { layout: 'a4x4' },
  },
  { fileName: 'hundred-slips-a4x4.pdf', slips: createSampleSlips(100, 3), options: { layout: 'a4x4' } },
  {
    fileName: 'three-slips-svg.zip',
    slips: createSampleSlips(3, 2),
    options: { format: 'svg', bundling: 'zip' },
  },
];

async function main(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { fileName, slips, options, htmlFileName } of SAMPLES) {
    const { bytes, printHtml } = await exportWithChromium(page, slips, options);
    writeFileSync(join(OUTPUT_DIRECTORY, fileName), bytes);
    if (htmlFileName) writeFileSync(join(OUTPUT_DIRECTORY, htmlFileName), printHtml);
    console.log(`${join(OUTPUT_DIRECTORY, fileName)}: ${bytes.length} bytes`);
  }
  await browser.close();
}

void main();
