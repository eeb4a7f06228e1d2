import { serializeSlipsCsv } from '@/core/export/csv';
import type { ExportPlan } from '@/core/export/exportPlan';
import { getPngDpi, setPngDpi } from '@/core/export/png';
import {
  getPaperSizeInPoints,
  getPrintedCodePoints,
  serializeFontFace,
  serializePrintHtml,
} from '@/core/export/printHtml';
import { serializeSvg } from '@/core/export/svg';
import type { SlipFonts } from '@/core/font/slipFont';
import { getStackedRect, layoutPages, type PageSet } from '@/core/layout/pageLayout';
import type { PrintService } from '@/interfaces/export.interface';
import type { ExportFormat } from '@/schemas/settingsSchema';
import { type PrintableSlip, typefaceSchema } from '@/schemas/slipSchema';

import type { AdvanceProgress } from './progress';

export interface RenderServices {
  fonts: SlipFonts;
  printer: Pick<PrintService, 'renderPdf'>;
  rasterizePages(pageSet: PageSet): Promise<Uint8Array>;
}

interface RenderContext extends RenderServices {
  plan: ExportPlan;
  advanceProgress: AdvanceProgress;
}

/** Renders one document of the plan and passes its bytes to `writeBytes` in order. */
export type DocumentRenderer = (
  slips: PrintableSlip[],
  writeBytes: (bytes: Uint8Array) => void,
) => Promise<void>;

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

function createCsvRenderer({ advanceProgress }: RenderContext): DocumentRenderer {
  return async (slips, writeBytes) => {
    writeBytes(encodeText(serializeSlipsCsv(slips)));
    await advanceProgress(slips.length);
  };
}

function createSvgRenderer({ plan, fonts, advanceProgress }: RenderContext): DocumentRenderer {
  return async (slips, writeBytes) => {
    for (const { text, slipCount } of serializeSvg(layoutPages(slips, plan.pageSet.format), fonts)) {
      writeBytes(encodeText(text));
      await advanceProgress(slipCount);
    }
  };
}

function createPngRenderer({ plan, rasterizePages, advanceProgress }: RenderContext): DocumentRenderer {
  return async (slips, writeBytes) => {
    // After a cancellation the capture view can be unmounted, and `rasterizePages` would never settle.
    await advanceProgress(0);
    const pageSet = layoutPages(slips, plan.pageSet.format);
    writeBytes(setPngDpi(await rasterizePages(pageSet), getPngDpi(getStackedRect(pageSet))));
    await advanceProgress(slips.length);
  };
}

async function createFontFaces({ plan, fonts, advanceProgress }: RenderContext): Promise<string> {
  const fontFaces: string[] = [];
  for (const typeface of typefaceSchema.options) {
    const codePoints = new Set<number>();
    for (const slip of plan.slips.filter((candidate) => candidate.typeface === typeface)) {
      getPrintedCodePoints(slip, fonts[typeface]).forEach((codePoint) => codePoints.add(codePoint));
      await advanceProgress(0);
    }
    if (codePoints.size > 0) fontFaces.push(serializeFontFace(typeface, fonts[typeface], codePoints));
  }
  return fontFaces.join('');
}

function createPdfRenderer(context: RenderContext): DocumentRenderer {
  const { plan, fonts, printer, advanceProgress } = context;
  const { format } = plan.pageSet;
  // Subsetting reads the whole font, so all documents of an archive share one subset.
  let fontFaces: string | undefined;
  return async (slips, writeBytes) => {
    fontFaces ??= await createFontFaces(context);
    const parts: string[] = [];
    for (const { text, slipCount } of serializePrintHtml(layoutPages(slips, format), fonts, fontFaces)) {
      parts.push(text);
      await advanceProgress(slipCount);
    }
    writeBytes(await printer.renderPdf(parts.join(''), getPaperSizeInPoints(format)));
  };
}

const RENDERER_FACTORIES: Record<ExportFormat, (context: RenderContext) => DocumentRenderer> = {
  csv: createCsvRenderer,
  svg: createSvgRenderer,
  png: createPngRenderer,
  pdf: createPdfRenderer,
};

export function createDocumentRenderer(context: RenderContext): DocumentRenderer {
  return RENDERER_FACTORIES[context.plan.format](context);
}
