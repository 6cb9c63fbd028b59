import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/photo/photo-thumbnail';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { layout } from '@/components/ui/layout';
import { Message } from '@/components/ui/message';
import { PermissionMessage } from '@/components/ui/permission-message';
import { MAX_PHOTOS_PER_STUMP } from '@/constants/limits';
import { useExclusiveAction } from '@/lib/hooks/use-exclusive-action';
import { joinDetails } from '@/lib/i18n/text';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import { useAppNavigation } from '@/lib/navigation/routes';
import { useServices } from '@/lib/services/services-context';

import { useFormPhotos } from './use-form-photos';

export function PhotoField() {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const { camera } = useServices();
  const { photos, isFull } = useFormPhotos();
  const [isDenied, setIsDenied] = useState(false);

  const openCamera = useExclusiveAction(async () => {
    Keyboard.dismiss();
    const isGranted = await camera.requestPermission();
    setIsDenied(!isGranted);
    if (isGranted) navigation.navigate('Camera');
  });

  function openPhoto(photoId: string) {
    Keyboard.dismiss();
    navigation.navigate('FormPhoto', { photoId });
  }

  return (
    <Field
      label={joinDetails([
        t('photo.title'),
        t('photo.countOfTotal', { current: photos.length, total: MAX_PHOTOS_PER_STUMP }),
      ])}
      error={openCamera.error ? t('photo.camera.failed') : undefined}
    >
      <View style={layout.wrappingRow}>
        <Button
          variant="outlined"
          icon="camera"
          label={t('photo.take')}
          disabled={isFull}
          style={layout.shrink}
          onPress={() => openCamera.run()}
        />
        {photos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            label={t('photo.formPhoto', { photoNumber: index + 1 })}
            style={styles.thumbnail}
            onPress={() => openPhoto(photo.id)}
          />
        ))}
      </View>
      {isFull && <Message severity="info" text={t('photo.limit', { max: MAX_PHOTOS_PER_STUMP })} />}
      {isDenied && <PermissionMessage text={t('photo.camera.denied')} />}
    </Field>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 56 } });
