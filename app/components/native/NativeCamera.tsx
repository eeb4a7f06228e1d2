import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraProps } from '@/interfaces/nativeViews.interface';

export function NativeCamera({ ref, isTorchOn, onReady, onError }: CameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto(): Promise<string> {
      if (!cameraRef.current) throw new Error('takePhoto was called while CameraView is unmounted');
      return (await cameraRef.current.takePictureAsync()).uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
