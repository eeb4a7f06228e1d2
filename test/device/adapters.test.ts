import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { printAsync, printToFileAsync } from 'expo-print';

import { FileWriteError } from '@/interfaces/export.interface';
import { fileService } from '@/services/device/fileService';
import { printService } from '@/services/device/printService';
import { textRecognitionService } from '@/services/device/textRecognitionService';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
  Orientation: { landscape: 'landscape' },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const A4_LANDSCAPE = { width: 842, height: 595 };

function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.of(1, 2));
  return file;
}

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

describe('fileService', () => {
  it('appends chunks in order', async () => {
    const file = fileService.createFile('slip.csv');

    file.appendBytes(Uint8Array.of(1, 2));
    file.appendBytes(Uint8Array.of(3));

    expect([...(await new File(file.uri).bytes())]).toEqual([1, 2, 3]);
  });

  it('removes earlier exports', () => {
    const { uri } = fileService.createFile('slip.csv');

    fileService.removeTemporaryFiles();

    expect(new File(uri).exists).toBe(false);
  });

  it('reports a failed write as a FileWriteError', () => {
    const file = fileService.createFile('slip.csv');
    jest.spyOn(File.prototype, 'open').mockImplementationOnce(() => {
      throw createCodedError('ENOSPC');
    });

    expect(() => file.appendBytes(Uint8Array.of(1))).toThrow(FileWriteError);
  });
});

describe('printService', () => {
  it('prints at the paper size, without margins or text zoom', async () => {
    printToFileAsync.mockResolvedValue(createCacheFile('output.pdf'));

    await printService.renderPdf('<html>', A4_LANDSCAPE);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<html>',
      ...A4_LANDSCAPE,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
    });
  });

  it.each(['ERR_PDF_SAVING', 'ERR_PDF_WRITE'])('reports %s as a FileWriteError', async (code) => {
    printToFileAsync.mockRejectedValue(createCodedError(code));

    await expect(printService.renderPdf('<html>', A4_LANDSCAPE)).rejects.toThrow(FileWriteError);
  });

  it('treats a cancelled print dialog as no error', async () => {
    printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

    await expect(printService.printPdf('file:///slip.pdf', A4_LANDSCAPE)).resolves.toBeUndefined();
  });
});

describe('textRecognitionService', () => {
  const viewfinder = { viewSize: { width: 300, height: 400 }, guideSize: { width: 200, height: 300 } };
  const recognize = jest.spyOn(TextRecognition, 'recognize');
  let photo;
  let crop;

  beforeEach(() => {
    photo = createCacheFile('photo.jpg');
    crop = createCacheFile('crop.jpg');
    const image = { width: 3000, height: 4000, saveAsync: async () => crop, release() {} };
    const context = {
      crop: () => context,
      resize: () => context,
      renderAsync: async () => image,
      release() {},
    };
    ImageManipulator.manipulate.mockReturnValue(context);
  });

  it('reads the cropped photo with the Japanese script', async () => {
    recognize.mockResolvedValue({ blocks: [] });

    await textRecognitionService.recognizeLines(photo.uri, viewfinder);

    expect(recognize).toHaveBeenCalledWith(crop.uri, 'Japanese');
  });

  it.each([
    ['succeeds', async () => ({ blocks: [] })],
    ['fails', () => Promise.reject(new Error('injected fault'))],
  ])('deletes both images when recognition %s', async (_outcome, implementation) => {
    recognize.mockImplementation(implementation);

    await Promise.allSettled([textRecognitionService.recognizeLines(photo.uri, viewfinder)]);

    expect([photo.exists, crop.exists]).toEqual([false, false]);
  });
});
