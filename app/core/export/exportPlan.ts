import type { ExportFormat, ExportOptions, PageSize } from '@/schemas/settingsSchema';
import type { PrintableSlip } from '@/schemas/slipSchema';

import { getPngDpi, MIN_PNG_DPI } from './png';
import { getPageFormat, getStackedRect, layoutPages, type PageSet } from '../layout/pageLayout';

/** Applies to PDF, PNG and SVG. */
export const MAX_EXPORT_SLIP_COUNT = 1000;

const MIME_TYPES: Record<ExportFormat | 'zip', string> = {
  pdf: 'application/pdf',
  png: 'image/png',
  svg: 'image/svg+xml',
  csv: 'text/csv',
  zip: 'application/zip',
};

/** One PDF, PNG, SVG or CSV file. */
interface ExportDocument {
  fileName: string;
  slips: PrintableSlip[];
}

export interface ExportPlan {
  format: ExportFormat;
  /** `zipOfPages` replaces a single PNG that would be too tall to capture. */
  packaging: 'oneFile' | 'zipOfSlips' | 'zipOfPages';
  fileName: string;
  mimeType: string;
  /** In number order. */
  slips: PrintableSlip[];
  pageSet: PageSet;
  documents: ExportDocument[];
}

export function exceedsExportLimit({ slips, format }: ExportPlan): boolean {
  return format !== 'csv' && slips.length > MAX_EXPORT_SLIP_COUNT;
}

function createFileName(slips: readonly PrintableSlip[], extension: string): string {
  const padNumber = ({ number }: PrintableSlip): string => String(number).padStart(4, '0');
  const [firstSlip] = slips;
  return slips.length === 1
    ? `slip_${padNumber(firstSlip)}_${firstSlip.date}.${extension}`
    : `slips_${padNumber(firstSlip)}-${padNumber(slips[slips.length - 1])}.${extension}`;
}

export function planExport(
  unsortedSlips: readonly PrintableSlip[],
  options: ExportOptions,
  pageSize: PageSize,
): ExportPlan {
  if (unsortedSlips.length === 0) throw new RangeError('slips must hold at least 1 slip, received 0');

  const { format } = options;
  const slips = [...unsortedSlips].sort((left, right) => left.number - right.number);
  const isZipOfSlips = options.bundling === 'zip' && slips.length > 1;
  const pageSet = layoutPages(slips, getPageFormat(isZipOfSlips ? 'single' : options.layout, pageSize));

  let packaging: ExportPlan['packaging'] = 'oneFile';
  if (isZipOfSlips) packaging = 'zipOfSlips';
  else if (format === 'png' && getPngDpi(getStackedRect(pageSet)) < MIN_PNG_DPI) packaging = 'zipOfPages';

  const slipGroups =
    packaging === 'oneFile' ? [slips] : pageSet.pages.map((page) => page.placements.map(({ slip }) => slip));
  const extension = packaging === 'oneFile' ? format : 'zip';
  return {
    format,
    packaging,
    fileName: createFileName(slips, extension),
    mimeType: MIME_TYPES[extension],
    slips,
    pageSet,
    documents: slipGroups.map((group) => ({ fileName: createFileName(group, format), slips: group })),
  };
}
