import { Orientation, printAsync, printToFileAsync } from 'expo-print';

import { FileWriteError, type PrintService } from '@/interfaces/export.interface';

import { consumeTemporaryFile, PRINT_DIRECTORY, removeCacheDirectory } from './fileService';

/** expo-print's codes for a PDF that could not be written, on iOS and on Android. */
const WRITE_ERROR_CODES = ['ERR_PDF_SAVING', 'ERR_PDF_WRITE'];
/** iOS rejects with this code when the user closes the dialog without printing. */
const CANCELLATION_CODES = ['ERR_PRINT_INCOMPLETE'];
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

export const printService: PrintService = {
  async renderPdf(html, { width, height }) {
    try {
      // Without textZoom, Android applies the system text size to the slip.
      const { uri } = await printToFileAsync({ html, width, height, margins: NO_MARGINS, textZoom: 100 });
      return await consumeTemporaryFile(uri);
    } catch (error) {
      // expo-print leaves its partial file behind.
      removeCacheDirectory(PRINT_DIRECTORY);
      throw hasErrorCode(error, WRITE_ERROR_CODES) ? new FileWriteError('the temporary PDF', error) : error;
    }
  },
  async printPdf(uri, { width, height }) {
    try {
      await printAsync({ uri, orientation: width > height ? Orientation.landscape : Orientation.portrait });
    } catch (error) {
      if (!hasErrorCode(error, CANCELLATION_CODES)) throw error;
    }
  },
};
