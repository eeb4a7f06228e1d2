import type { Typeface } from '@/schemas/slipSchema';

import type { BillingService } from './billing.interface';
import type { FileService, ImageCaptureService, PrintService, SharingService } from './export.interface';
import type { CameraPermissionService, TextRecognitionService } from './scan.interface';
import type { KeyValueStorage } from './storage.interface';

export type HapticKind = 'selection' | 'success' | 'error';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface AppServices {
  storage: KeyValueStorage;
  files: FileService;
  printer: PrintService;
  imageCapture: ImageCaptureService;
  sharing: SharingService;
  cameraPermission: CameraPermissionService;
  textRecognition: TextRecognitionService;
  billing: BillingService;
  getCurrentTime(): Date;
  createId(): string;
  loadFontBytes(typeface: Typeface): Promise<ArrayBuffer>;
  playHaptic(kind: HapticKind): void;
  /** Routes Android's Back to `listener` alone until the returned function is called. The newest listener wins. */
  interceptBackButton(listener: () => void): () => void;
}
