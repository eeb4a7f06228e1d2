import { z } from 'zod';

const listItemSchema = z.object({ id: z.string(), label: z.string() });

/** Each array is in the user's order. */
export const listsSchema = z.object({ payee: z.array(listItemSchema), account: z.array(listItemSchema) });

export type ListItem = z.infer<typeof listItemSchema>;
export type Lists = z.infer<typeof listsSchema>;
export type ListKind = keyof Lists;

export const DEFAULT_LISTS: Lists = { payee: [], account: [] };
