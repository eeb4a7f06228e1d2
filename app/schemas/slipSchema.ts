import { z } from 'zod';

import { MAX_LINE_AMOUNT, MAX_LINE_COUNT, MAX_STAMP_COUNT } from '@/core/slip/limits';

export const timestampSchema = z.iso.datetime();
export const slipNumberSchema = z.int().positive();
export const typefaceSchema = z.enum(['mincho', 'gothic']);
export const stampCountSchema = z.int().min(0).max(MAX_STAMP_COUNT);
export const stampTitlesSchema = z.object({
  approver: z.string(),
  accountant: z.string(),
  writer: z.string(),
});

const slipLineSchema = z.object({
  position: z.int().min(1).max(MAX_LINE_COUNT),
  accountTitle: z.string(),
  description: z.string(),
  /** Yen, or null while the field is empty. */
  amount: z.int().min(0).max(MAX_LINE_AMOUNT).nullable(),
});

const slipSchema = z.object({
  id: z.string(),
  number: slipNumberSchema,
  date: z.iso.date(),
  payee: z.string(),
  memo: z.string(),
  lines: z.array(slipLineSchema).max(MAX_LINE_COUNT),
  stampCount: stampCountSchema,
  stampTitles: stampTitlesSchema,
  typeface: typefaceSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const shardSchema = z.object({ slips: z.array(slipSchema) });

export type Typeface = z.infer<typeof typefaceSchema>;
export type StampTitles = z.infer<typeof stampTitlesSchema>;
export type SlipLine = z.infer<typeof slipLineSchema>;
export type Slip = z.infer<typeof slipSchema>;
/** The fields that the user edits. */
export type SlipContent = Omit<Slip, 'id' | 'number' | 'createdAt' | 'updatedAt'>;
/** The fields that appear on paper. */
export type PrintableSlip = SlipContent & Pick<Slip, 'number'>;
