import type { View } from 'react-native';

import type { Size } from '@/core/layout/elements';

export class FileWriteError extends Error {
  constructor(fileName: string, cause: unknown) {
    super(`writing ${fileName} failed`, { cause });
  }
}

export interface WritableFile {
  readonly uri: string;
  appendBytes(bytes: Uint8Array): void;
  remove(): void;
}

export interface FileService {
  /** Creates an empty file in the export directory. It and `appendBytes` throw `FileWriteError`. */
  createFile(fileName: string): WritableFile;
  /** Removes earlier exports, and photos that an interrupted scan left. */
  removeTemporaryFiles(): void;
}

export interface PrintService {
  renderPdf(html: string, paperSizeInPoints: Size): Promise<Uint8Array>;
  /** Opens the system print dialog. Resolves also when the user cancels. */
  printPdf(uri: string, paperSizeInPoints: Size): Promise<void>;
}

export interface ImageCaptureService {
  capturePng(view: View): Promise<Uint8Array>;
}

export interface SharingService {
  shareFile(uri: string, mimeType: string): Promise<void>;
}
