import { PhotoGrid } from '@/components/photo/photo-grid';
import { EmptyState, IconIllustration } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { useInventoryPhotos } from '@/lib/data/photos';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import { useAppNavigation } from '@/lib/navigation/routes';

export function GalleryScreen({ inventoryId }: { inventoryId: string }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  return (
    <QueryContent query={useInventoryPhotos(inventoryId)}>
      {(photos) =>
        photos.length > 0 ? (
          <PhotoGrid
            photos={photos}
            onPressPhoto={(photoId) =>
              navigation.navigate('GalleryPhoto', { inventoryId, photoId })
            }
          />
        ) : (
          <EmptyState
            illustration={<IconIllustration icon="camera" />}
            title={t('photo.emptyTitle')}
            message={t('photo.emptyMessage')}
          />
        )
      }
    </QueryContent>
  );
}
