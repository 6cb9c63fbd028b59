import type { Photo } from './photo';

/**
 * What a stump form has done to the stump's photos. It holds changes and not a list, because the
 * gallery can edit or delete the saved photos while the form is stored as a draft.
 */
export interface PhotoChanges {
  addedPhotos: Photo[];
  removedPhotoIds: string[];
  captionsByPhotoId: Record<string, string | null>;
}

export const NO_PHOTO_CHANGES: PhotoChanges = {
  addedPhotos: [],
  removedPhotoIds: [],
  captionsByPhotoId: {},
};

export function addPhoto(changes: PhotoChanges, photo: Photo): PhotoChanges {
  return { ...changes, addedPhotos: [...changes.addedPhotos, photo] };
}

export function removePhoto(changes: PhotoChanges, photoId: string): PhotoChanges {
  const addedPhotos = changes.addedPhotos.filter(({ id }) => id !== photoId);
  if (addedPhotos.length < changes.addedPhotos.length) return { ...changes, addedPhotos };
  return { ...changes, removedPhotoIds: [...changes.removedPhotoIds, photoId] };
}

export function setPhotoCaption(
  changes: PhotoChanges,
  photoId: string,
  caption: string | null,
): PhotoChanges {
  return { ...changes, captionsByPhotoId: { ...changes.captionsByPhotoId, [photoId]: caption } };
}

export function applyPhotoChanges(savedPhotos: Photo[], changes: PhotoChanges): Photo[] {
  return [...savedPhotos, ...changes.addedPhotos]
    .filter(({ id }) => !changes.removedPhotoIds.includes(id))
    .map((photo) => {
      const caption = changes.captionsByPhotoId[photo.id];
      return caption === undefined ? photo : { ...photo, caption };
    });
}
