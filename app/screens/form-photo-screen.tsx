import { useWatch } from 'react-hook-form';

import { PhotoViewer } from '@/components/photo/photo-viewer';
import { useStumpForm } from '@/components/stump-form/stump-form-context';
import { useFormPhotos } from '@/components/stump-form/use-form-photos';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { ScreenProps } from '@/lib/navigation/routes';

/** Shows the photos of the open stump form. A change is stored when the stump is saved. */
export function FormPhotoScreen({ route, navigation }: ScreenProps<'FormPhoto'>) {
  const { t } = useLocalizer();
  const stumpNumber = useWatch({ control: useStumpForm().form.control, name: 'number' });
  const { photos, changeCaption, detachPhoto } = useFormPhotos();
  return (
    <PhotoViewer
      photos={photos.map((photo) => ({ ...photo, stumpNumber }))}
      initialPhotoId={route.params.photoId}
      deletionMessage={t('photo.deletion.inForm')}
      onChangeCaption={changeCaption}
      onDelete={detachPhoto}
      onGoToStump={() => navigation.popTo('StumpForm')}
    />
  );
}
