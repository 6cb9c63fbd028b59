import { PhotoViewer } from '@/components/photo/photo-viewer';
import { useOpenStumpForm } from '@/components/stump/use-open-stump-form';
import { QueryScreen } from '@/components/ui/query-content';
import { useDeletePhoto, useInventoryPhotos, useUpdateCaption } from '@/lib/data/photos';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { ScreenProps } from '@/lib/navigation/routes';

/** Shows an inventory's saved photos. A change is stored at once. */
export function GalleryPhotoScreen({ route }: ScreenProps<'GalleryPhoto'>) {
  const { inventoryId, photoId } = route.params;
  const { t } = useLocalizer();
  const { mutateAsync: updateCaption } = useUpdateCaption(inventoryId);
  const { mutateAsync: deletePhoto } = useDeletePhoto(inventoryId);
  const openStumpForm = useOpenStumpForm(inventoryId);
  return (
    <QueryScreen query={useInventoryPhotos(inventoryId)}>
      {(photos) => (
        <PhotoViewer
          photos={photos}
          initialPhotoId={photoId}
          deletionMessage={t('photo.deletion.immediate')}
          onChangeCaption={updateCaption}
          onDelete={deletePhoto}
          onGoToStump={openStumpForm}
        />
      )}
    </QueryScreen>
  );
}
