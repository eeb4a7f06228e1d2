import type { Page } from '@playwright/test';

import { planExport } from '@/core/export/exportPlan';
import { getPngPixelSize } from '@/core/export/png';
import { serializeSvg } from '@/core/export/svg';
import type { Size } from '@/core/layout/elements';
import { getStackedRect } from '@/core/layout/pageLayout';
import { DEFAULT_SETTINGS, type ExportOptions, type PageSize } from '@/schemas/settingsSchema';
import type { PrintableSlip } from '@/schemas/slipSchema';
import { type ExportServices, writeExportFile } from '@/services/export/exportService';

import { createMemoryFiles } from '../../dev/files.fake';
import { loadSlipFonts } from '../../dev/nodeFonts';

const fonts = loadSlipFonts();

export type NodeExportOptions = Partial<ExportOptions> & { pageSize?: PageSize };

interface ExportedFile {
  fileName: string;
  bytes: Buffer;
  /** The last HTML that was printed to PDF. */
  printHtml: string;
}

async function printHtmlToPdf(page: Page, html: string): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}

export async function rasterizeSvg(page: Page, svg: string, pixelSize: Size): Promise<Buffer> {
  await page.setViewportSize(pixelSize);
  await page.setContent(
    `<body style="margin:0"><img style="display:block;width:100vw;height:100vh" src="data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}">`,
  );
  return page.screenshot({ scale: 'css' });
}

/** Runs the app's export code, with Chromium in place of expo-print and react-native-view-shot. */
export async function exportWithChromium(
  page: Page,
  slips: readonly PrintableSlip[],
  { pageSize = 'A4', ...options }: NodeExportOptions,
): Promise<ExportedFile> {
  const plan = planExport(slips, { ...DEFAULT_SETTINGS.exportOptions, ...options }, pageSize);
  const files = createMemoryFiles();
  let printHtml = '';
  const services: ExportServices = {
    fonts,
    files,
    getCurrentTime: () => new Date(),
    printer: {
      renderPdf(html) {
        printHtml = html;
        return printHtmlToPdf(page, html);
      },
    },
    rasterizePages(pageSet) {
      const svg = Array.from(serializeSvg(pageSet, fonts), ({ text }) => text).join('');
      return rasterizeSvg(page, svg, getPngPixelSize(getStackedRect(pageSet)));
    },
  };
  const uri = await writeExportFile(plan, services, {
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
  return { fileName: plan.fileName, bytes: Buffer.from(files.readFile(uri)), printHtml };
}
