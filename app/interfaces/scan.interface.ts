import type { Viewfinder } from '@/core/receipt/crop';
import type { RecognizedLine } from '@/core/receipt/rows';

export interface CameraPermissionService {
  checkPermission(): Promise<boolean>;
  /** Shows the system prompt where the system still allows one. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface TextRecognitionService {
  /** Reads the part of the photo inside the guide frame, then deletes the photo. */
  recognizeLines(photoUri: string, viewfinder: Viewfinder): Promise<RecognizedLine[]>;
}
