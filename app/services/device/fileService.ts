import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { type FileService, FileWriteError } from '@/interfaces/export.interface';

const EXPORTS_DIRECTORY = 'exports';
export const PRINT_DIRECTORY = 'Print';
/** The cache directories of this service, expo-print, expo-camera and expo-image-manipulator. */
const TEMPORARY_DIRECTORIES = [EXPORTS_DIRECTORY, PRINT_DIRECTORY, 'Camera', 'ImageManipulator'];

export function removeCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

function runWrite(fileName: string, write: () => void): void {
  try {
    write();
  } catch (error) {
    throw new FileWriteError(fileName, error);
  }
}

/** `File.write` ignores a short write on Android, whereas a handle writes every byte or throws. */
function appendBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

/** Reads a native module's temporary output file and deletes it. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export const fileService: FileService = {
  createFile(fileName) {
    // A directory per export keeps a repeated export from truncating a file that a share target is reading.
    const file = new File(Paths.cache, EXPORTS_DIRECTORY, randomUUID(), fileName);
    runWrite(fileName, () => file.create({ intermediates: true }));
    return {
      uri: file.uri,
      appendBytes: (bytes) => runWrite(fileName, () => appendBytes(file, bytes)),
      remove: () => file.parentDirectory.delete(),
    };
  },
  removeTemporaryFiles: () => TEMPORARY_DIRECTORIES.forEach(removeCacheDirectory),
};
