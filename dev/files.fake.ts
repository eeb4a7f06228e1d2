import { concatenateBytes } from '@/core/export/bytes';
import { type FileService, FileWriteError } from '@/interfaces/export.interface';

import type { Switches } from './switches';

/** A file's URI is its name. */
export interface MemoryFileService extends FileService {
  listFileNames(): string[];
  readFile(uri: string): Uint8Array<ArrayBuffer>;
}

export function createMemoryFiles(switches: Switches = {}): MemoryFileService {
  const files = new Map<string, Uint8Array[]>();
  return {
    createFile(fileName) {
      const chunks: Uint8Array[] = [];
      files.set(fileName, chunks);
      return {
        uri: fileName,
        appendBytes(bytes) {
          if (switches.fileWriteFails) throw new FileWriteError(fileName, 'switch fileWriteFails is on');
          chunks.push(bytes);
        },
        remove: () => void files.delete(fileName),
      };
    },
    removeTemporaryFiles: () => files.clear(),
    listFileNames: () => [...files.keys()],
    readFile(uri) {
      const chunks = files.get(uri);
      if (!chunks) throw new RangeError(`uri must name a file, received ${uri}`);
      return concatenateBytes(chunks);
    },
  };
}
