import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import pTimeout from 'p-timeout';

import { createPhotoPaths, type Photo } from '@/lib/model/photo';
import type { CameraHandle } from '@/lib/services/photo-services';
import { useServices } from '@/lib/services/services-context';

import { useMutationWithFileCleanup } from './photo-files';
import { useRecordQuery } from './queries';
import { queryKeys } from './query-keys';
import { useRepositories } from './repositories-context';

const CAPTURE_TIMEOUT_MS = 30_000;

export function useInventoryPhotos(inventoryId: string) {
  const { photoRepo } = useRepositories();
  return useRecordQuery(queryKeys.photos(inventoryId), () =>
    photoRepo.listInventoryPhotos(inventoryId),
  );
}

export function useCountInventoryPhotos() {
  return useRepositories().photoRepo.countInventoryPhotos;
}

export function useUpdateCaption() {
  const { photoRepo } = useRepositories();
  return useMutation({
    mutationFn: ({ id, caption }: Pick<Photo, 'id' | 'caption'>) =>
      photoRepo.updateCaption(id, caption),
  });
}

export function useDeletePhoto() {
  return useMutationWithFileCleanup(useRepositories().photoRepo.deletePhoto);
}

/** Returns a function that takes a picture and stores its files. Saving the stump adds the row. */
export function useCapturePhoto() {
  const { location, photoStorage } = useServices();

  return async function capturePhoto(camera: CameraHandle, stumpId: string): Promise<Photo> {
    const id = randomUUID();
    const paths = createPhotoPaths(id);
    const takenAt = Date.now();
    const sizePromise = camera.takePicture().then((uri) => photoStorage.savePhoto(uri, paths));
    const [size, fix] = await pTimeout(Promise.all([sizePromise, location.findRecentFix()]), {
      milliseconds: CAPTURE_TIMEOUT_MS,
    });
    return {
      id,
      stumpId,
      ...paths,
      ...size,
      caption: null,
      takenAt,
      latitude: fix?.latitude ?? null,
      longitude: fix?.longitude ?? null,
    };
  };
}
