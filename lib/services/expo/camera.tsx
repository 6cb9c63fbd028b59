import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraService } from '@/lib/services/photo-services';

import { PHOTO_CAPTURE_BYTES, runWithDiskSpaceCheck } from './files';

export const expoCameraService: CameraService = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview: ExpoCameraPreview,
};

function ExpoCameraPreview({ ref, isFlashOn, onReady, onError }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  async function takePicture(): Promise<string> {
    const picture = await cameraRef.current?.takePictureAsync();
    // iOS resolves without a uri when it cannot write the file.
    if (!picture?.uri) throw new Error('takePictureAsync resolved without a uri');
    return picture.uri;
  }

  useImperativeHandle(ref, () => ({
    takePicture: () => runWithDiskSpaceCheck(takePicture, PHOTO_CAPTURE_BYTES),
  }));

  return (
    <CameraView
      ref={cameraRef}
      flash={isFlashOn ? 'on' : 'off'}
      responsiveOrientationWhenOrientationLocked
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
