import type { CameraPermissionService, TextRecognitionService } from '@/interfaces/scan.interface';

import { SAMPLE_RECEIPTS, toRecognizedLines } from './samples/receipts';
import { delayIfSlow, type Switches, throwIfSwitchedOn } from './switches';

export function createFakeCameraPermission(switches: Switches): CameraPermissionService {
  return {
    checkPermission: async () => !switches.cameraDenied,
    async requestPermission() {
      await delayIfSlow(switches.cameraPromptSlow);
      return !switches.cameraDenied;
    },
    // Acts as a user who grants the permission in the system settings.
    async openSettings() {
      switches.cameraDenied = false;
    },
  };
}

export function createFakeTextRecognition(switches: Switches): TextRecognitionService {
  return {
    async recognizeLines(photoUri) {
      await delayIfSlow(switches.recognitionSlow);
      throwIfSwitchedOn(switches, 'recognitionFails');
      const receipt = SAMPLE_RECEIPTS.find(({ uri }) => uri === photoUri);
      return receipt && !switches.recognitionEmpty ? toRecognizedLines(receipt) : [];
    },
  };
}
