import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { CameraPermissionService } from '@/interfaces/scan.interface';

export const cameraPermissionService: CameraPermissionService = {
  checkPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
};
