import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import type { Camera, ViewfinderProps } from '@/shared/services/types';

import { createPermissionService } from '../permissions';

function Viewfinder({ ref, facing, flash, style, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePhoto was called without a mounted camera');
      return { uri: picture.uri };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      flash={flash}
      style={style}
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}

export const camera: Camera = {
  ...createPermissionService(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  Viewfinder,
};
