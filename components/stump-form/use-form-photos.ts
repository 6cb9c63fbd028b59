import { useWatch } from 'react-hook-form';

import { MAX_PHOTOS_PER_STUMP } from '@/constants/limits';
import type { Photo } from '@/lib/model/photo';
import {
  addPhoto,
  applyPhotoChanges,
  removePhoto,
  setPhotoCaption,
  type PhotoChanges,
} from '@/lib/model/photo-changes';

import { useStumpForm } from './stump-form-context';

/** Returns the photos that the stump will have when the form is saved, and the actions on them. */
export function useFormPhotos() {
  const { form, savedPhotos } = useStumpForm();
  const photoChanges = useWatch({ control: form.control, name: 'photoChanges' });
  const photos = applyPhotoChanges(savedPhotos, photoChanges);

  function updateChanges(update: (changes: PhotoChanges) => PhotoChanges) {
    form.setValue('photoChanges', update(form.getValues('photoChanges')), { shouldDirty: true });
  }

  return {
    photos,
    isFull: photos.length >= MAX_PHOTOS_PER_STUMP,
    /** Ignores a photo that was taken for a previous stump. */
    attachPhoto: (photo: Photo) => {
      if (photo.stumpId === form.getValues('id'))
        updateChanges((changes) => addPhoto(changes, photo));
    },
    detachPhoto: (photoId: string) => updateChanges((changes) => removePhoto(changes, photoId)),
    changeCaption: ({ id, caption }: Pick<Photo, 'id' | 'caption'>) =>
      updateChanges((changes) => setPhotoCaption(changes, id, caption)),
  };
}
