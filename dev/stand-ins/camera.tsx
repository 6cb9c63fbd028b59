import type { CameraPreviewProps, CameraService } from '@/lib/services/photo-services';
import { StorageFullError } from '@/lib/services/storage-full-error';
import { memoize } from 'es-toolkit/function';
import { useImperativeHandle, useState } from 'react';

import { drawStumpImage } from './stump-image';

const IMAGE_COUNT = 3;
const getImageUri = memoize(drawStumpImage);

export function createStandInCamera(state: {
  isGranted: boolean;
  isStorageFull: boolean;
}): CameraService {
  function StandInPreview({ ref, onReady }: CameraPreviewProps) {
    const [pictureCount, setPictureCount] = useState(0);
    const imageUri = getImageUri(1 + (pictureCount % IMAGE_COUNT));
    useImperativeHandle(ref, () => ({
      takePicture() {
        if (state.isStorageFull) return Promise.reject(new StorageFullError(0));
        setPictureCount(pictureCount + 1);
        return Promise.resolve(imageUri);
      },
    }));
    return <img src={imageUri} alt="" style={{ width: '100%' }} onLoad={onReady} />;
  }
  return { requestPermission: () => Promise.resolve(state.isGranted), Preview: StandInPreview };
}
