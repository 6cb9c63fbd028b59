import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraFrame } from '@/components/photo/camera-frame';
import { PhotoImage } from '@/components/photo/photo-image';
import { ShutterButton } from '@/components/photo/shutter-button';
import { useStumpForm } from '@/components/stump-form/stump-form-context';
import { useFormPhotos } from '@/components/stump-form/use-form-photos';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/button';
import { DarkScreen } from '@/components/ui/dark-screen';
import { layout, Row } from '@/components/ui/layout';
import { Message } from '@/components/ui/message';
import { ScreenFooter } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { MAX_PHOTOS_PER_STUMP } from '@/constants/limits';
import { CORNER_RADIUS } from '@/constants/theme';
import { useCapturePhoto } from '@/lib/data/photos';
import { useExclusiveAction } from '@/lib/hooks/use-exclusive-action';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import { useDeferredExit } from '@/lib/navigation/use-deferred-exit';
import type { CameraHandle } from '@/lib/services/photo-services';
import { useServices } from '@/lib/services/services-context';
import { StorageFullError } from '@/lib/services/storage-full-error';

export function CameraScreen() {
  const { t } = useLocalizer();
  const { camera } = useServices();
  const { form } = useStumpForm();
  const { photos, isFull, attachPhoto } = useFormPhotos();
  const capturePhoto = useCapturePhoto();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const lastPhoto = photos.at(-1);

  const capture = useExclusiveAction(async () => {
    if (cameraRef.current) attachPhoto(await capturePhoto(cameraRef.current, form.getValues('id')));
  });
  // Unmounting the preview would abort the capture. After a failure, its message must be seen.
  useDeferredExit({ isBusy: capture.isRunning, canExit: !capture.error });

  return (
    <DarkScreen>
      <ScreenHeader
        title={t('common.stumpTitle', { number: form.getValues('number') })}
        exit="done"
      >
        <IconButton
          role="switch"
          aria-checked={isFlashOn}
          icon={isFlashOn ? 'zap' : 'zap-off'}
          label={t('photo.camera.flash')}
          color={isFlashOn ? 'warning' : 'onSurface'}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </ScreenHeader>
      <CameraFrame>
        <camera.Preview
          ref={cameraRef}
          isFlashOn={isFlashOn}
          onReady={() => setCameraState('ready')}
          onError={() => setCameraState('failed')}
        />
      </CameraFrame>
      <ScreenFooter>
        {cameraState === 'failed' && <Message severity="error" text={t('photo.camera.failed')} />}
        {Boolean(capture.error) && (
          <Message
            severity="error"
            text={t(
              capture.error instanceof StorageFullError ? 'photo.diskFull' : 'photo.saveFailed',
            )}
          />
        )}
        {isFull && (
          <Message severity="info" text={t('photo.limit', { max: MAX_PHOTOS_PER_STUMP })} />
        )}
        <Row>
          <View style={layout.fill}>
            {lastPhoto && <PhotoImage path={lastPhoto.thumbnailPath} style={styles.thumbnail} />}
          </View>
          <ShutterButton
            disabled={cameraState !== 'ready' || isFull}
            isBusy={capture.isRunning}
            onPress={() => capture.run()}
          />
          <AppText variant="heading" aria-live="polite" style={styles.count}>
            {t('photo.countOfTotal', { current: photos.length, total: MAX_PHOTOS_PER_STUMP })}
          </AppText>
        </Row>
      </ScreenFooter>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: CORNER_RADIUS },
  count: { flex: 1, textAlign: 'right' },
});
