import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';

import type { ImageCaptureService } from '@/interfaces/export.interface';

export const imageCaptureService: ImageCaptureService = {
  async capturePng(view) {
    // The default iOS strategy returns a blank image for a large view. Base64 leaves no temporary file.
    return toByteArray(await captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true }));
  },
};
