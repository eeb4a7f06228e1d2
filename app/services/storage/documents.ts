import { z } from 'zod';

import type { KeyValueStorage } from '@/interfaces/storage.interface';

const SCHEMA_VERSION = 1;

const versionSchema = z.object({ schemaVersion: z.int().positive() });

export class NewerVersionError extends Error {
  constructor(key: string, schemaVersion: number) {
    super(`schemaVersion of document "${key}" must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`);
  }
}

/** Reads a document whose key `getAllKeys` listed. */
export async function readDocument<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const text = await storage.getItem(key);
  // async-storage on iOS returns null for a listed key after a failed file read.
  if (text === null) throw new Error(`document "${key}" is listed but has no value`);
  const json: unknown = JSON.parse(text);
  const { schemaVersion } = versionSchema.parse(json);
  if (schemaVersion > SCHEMA_VERSION) throw new NewerVersionError(key, schemaVersion);
  return schema.parse(json);
}

export function writeDocument(storage: KeyValueStorage, key: string, value: object): Promise<void> {
  return storage.setItem(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value }));
}
