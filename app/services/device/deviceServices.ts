import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { BackHandler } from 'react-native';

import type { AppServices, HapticKind } from '@/interfaces/services.interface';
import type { Typeface } from '@/schemas/slipSchema';

import { getSlipFontAsset } from '../slipFontAssets';
import { billingService } from './billingService';
import { cameraPermissionService } from './cameraPermissionService';
import { fileService } from './fileService';
import { imageCaptureService } from './imageCaptureService';
import { printService } from './printService';
import { storageService } from './storageService';
import { textRecognitionService } from './textRecognitionService';

async function loadFontBytes(typeface: Typeface): Promise<ArrayBuffer> {
  const { localUri } = await getSlipFontAsset(typeface).downloadAsync();
  if (localUri === null) throw new Error(`localUri of the ${typeface} font asset is null`);
  return new File(localUri).arrayBuffer();
}

function playHaptic(kind: HapticKind): void {
  if (kind === 'selection') void selectionAsync();
  else
    void notificationAsync(
      kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
}

function interceptBackButton(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

export const deviceServices: AppServices = {
  storage: storageService,
  files: fileService,
  printer: printService,
  imageCapture: imageCaptureService,
  sharing: { shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }) },
  cameraPermission: cameraPermissionService,
  textRecognition: textRecognitionService,
  billing: billingService,
  getCurrentTime: () => new Date(),
  createId: randomUUID,
  loadFontBytes,
  playHaptic,
  interceptBackButton,
};
