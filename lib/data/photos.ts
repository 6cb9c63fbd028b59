import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import pTimeout from 'p-timeout';

import { createPhotoPaths, type InventoryPhoto, type Photo } from '@/lib/model/photo';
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

export function useUpdateCaption(inventoryId: string) {
  const { photoRepo } = useRepositories();
  const updateCachedPhotos = useUpdateCachedPhotos(inventoryId);
  return useMutation({
    async mutationFn({ id, caption }: Pick<Photo, 'id' | 'caption'>) {
      await photoRepo.updateCaption(id, caption);
      updateCachedPhotos((photos) =>
        photos.map((photo) => (photo.id === id ? { ...photo, caption } : photo)),
      );
    },
  });
}

export function useDeletePhoto(inventoryId: string) {
  const { photoRepo } = useRepositories();
  const updateCachedPhotos = useUpdateCachedPhotos(inventoryId);
  return useMutationWithFileCleanup(async (photoId: string) => {
    const removedPhotos = await photoRepo.deletePhoto(photoId);
    updateCachedPhotos((photos) => photos.filter(({ id }) => id !== photoId));
    return removedPhotos;
  });
}

/** Shows a committed change at once, before all of the inventory's photos are read again. */
function useUpdateCachedPhotos(inventoryId: string) {
  const queryClient = useQueryClient();
  return (applyChange: (photos: InventoryPhoto[]) => InventoryPhoto[]) => {
    queryClient.setQueryData<InventoryPhoto[]>(
      queryKeys.photos(inventoryId),
      (photos) => photos && applyChange(photos),
    );
  };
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
