import { z } from 'zod';

import { DEFAULT_STAMP_TITLES } from '@/core/slip/stamps';

import { stampCountSchema, stampTitlesSchema, typefaceSchema } from './slipSchema';

const pageSizeSchema = z.enum(['slip', 'A5', 'A4']);
export const librarySortSchema = z.enum(['name', 'edited', 'number']);
export const exportFormatSchema = z.enum(['pdf', 'png', 'svg', 'csv']);
const exportLayoutSchema = z.enum(['single', 'a4x2', 'a4x4']);
export const exportBundlingSchema = z.enum(['oneFile', 'zip']);

const exportOptionsSchema = z.object({
  format: exportFormatSchema,
  layout: exportLayoutSchema,
  bundling: exportBundlingSchema,
});

export const settingsSchema = z.object({
  pageSize: pageSizeSchema,
  defaultTypeface: typefaceSchema,
  defaultStampCount: stampCountSchema,
  defaultStampTitles: stampTitlesSchema,
  librarySort: librarySortSchema,
  exportOptions: exportOptionsSchema,
});

export type PageSize = z.infer<typeof pageSizeSchema>;
export type LibrarySort = z.infer<typeof librarySortSchema>;
export type ExportFormat = z.infer<typeof exportFormatSchema>;
export type ExportLayout = z.infer<typeof exportLayoutSchema>;
export type ExportOptions = z.infer<typeof exportOptionsSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  pageSize: 'A4',
  defaultTypeface: 'mincho',
  defaultStampCount: 3,
  defaultStampTitles: DEFAULT_STAMP_TITLES,
  librarySort: 'edited',
  exportOptions: { format: 'pdf', layout: 'single', bundling: 'oneFile' },
};
