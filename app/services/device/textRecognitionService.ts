import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { getCropRect, getRecognitionSize, type Viewfinder } from '@/core/receipt/crop';
import type { TextRecognitionService } from '@/interfaces/scan.interface';

const JPEG_QUALITY = 0.92;

/** Decoding applies the EXIF rotation. ML Kit on iOS returns rotated frames for a photo that is not upright. */
async function saveUprightCrop(photoUri: string, viewfinder: Viewfinder): Promise<string> {
  const context = ImageManipulator.manipulate(photoUri);
  let photo: ImageRef | undefined;
  let crop: ImageRef | undefined;
  try {
    photo = await context.renderAsync();
    const { x, y, ...size } = getCropRect(photo, viewfinder);
    crop = await context
      .crop({ originX: x, originY: y, ...size })
      .resize(getRecognitionSize(size))
      .renderAsync();
    return (await crop.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    crop?.release();
    photo?.release();
    context.release();
  }
}

export const textRecognitionService: TextRecognitionService = {
  async recognizeLines(photoUri, viewfinder) {
    const temporaryUris = [photoUri];
    try {
      const cropUri = await saveUprightCrop(photoUri, viewfinder);
      temporaryUris.push(cropUri);
      const { blocks } = await TextRecognition.recognize(cropUri, TextRecognitionScript.JAPANESE);
      return blocks.flatMap((block) => block.lines.map(({ text, frame }) => ({ text, frame })));
    } finally {
      for (const uri of temporaryUris) new File(uri).delete();
    }
  },
};
