import { z } from 'zod';

import { slipNumberSchema, timestampSchema } from './slipSchema';

const folderSchema = z.object({
  id: z.string(),
  name: z.string(),
  parentId: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Epoch milliseconds. Set only on the root folder of a trash batch. */
  deletedAt: z.int().nullable(),
});

export const librarySchema = z.object({
  nextSlipNumber: slipNumberSchema,
  rootSlipNumbers: z.array(slipNumberSchema),
  folders: z.array(folderSchema.extend({ slipNumbers: z.array(slipNumberSchema) })),
  /** `[slipNumber, deletedAt]` pairs. Tuples keep 20,000 trashed slips under 1 MB. */
  trashedSlips: z.array(z.tuple([slipNumberSchema, z.int()])),
});

export type Folder = z.infer<typeof folderSchema>;
export type LibraryDocument = z.infer<typeof librarySchema>;
