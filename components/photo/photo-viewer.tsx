import { clamp } from 'es-toolkit/math';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { AppText } from '@/components/ui/app-text';
import { Button, IconButton } from '@/components/ui/button';
import { DarkScreen } from '@/components/ui/dark-screen';
import { useShowDialog } from '@/components/ui/dialog';
import { ButtonRow, layout, Row } from '@/components/ui/layout';
import { StickyFooter } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useShowWriteError } from '@/components/ui/write-error';
import { joinDetails } from '@/lib/i18n/text';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { Photo } from '@/lib/model/photo';
import { useAppNavigation } from '@/lib/navigation/routes';

import { CaptionEditor } from './caption-editor';
import { PhotoPager } from './photo-pager';

interface PhotoViewerProps {
  photos: (Photo & { stumpNumber: number | string })[];
  initialPhotoId: string;
  /** States the consequence in the confirmation of a deletion. */
  deletionMessage: string;
  onChangeCaption: (photo: Pick<Photo, 'id' | 'caption'>) => void | Promise<void>;
  onDelete: (photoId: string) => void | Promise<void>;
  onGoToStump: (stumpId: string) => void;
}

/** A full-screen viewer. It closes when its last photo is deleted. */
export function PhotoViewer({
  photos,
  initialPhotoId,
  deletionMessage,
  onChangeCaption,
  onDelete,
  onGoToStump,
}: PhotoViewerProps) {
  const { t, formatDateTime } = useLocalizer();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const showWriteError = useShowWriteError();
  const pagerRef = useRef<GalleryRefType>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [chosenIndex, setChosenIndex] = useState(() =>
    photos.findIndex(({ id }) => id === initialPhotoId),
  );
  const index = clamp(chosenIndex, 0, photos.length - 1);
  const photo = photos[index];

  function showPhoto(nextIndex: number) {
    setChosenIndex(nextIndex);
    pagerRef.current?.setIndex(nextIndex);
  }

  async function confirmAndDelete(photoId: string) {
    const choice = await showDialog({
      title: t('photo.deletion.title'),
      message: deletionMessage,
      actions: [{ id: 'delete', label: t('common.delete'), isDestructive: true }],
    });
    if (choice !== 'delete') return;
    await onDelete(photoId);
    if (photos.length === 1) navigation.goBack();
  }

  if (!photo) return <DarkScreen />;
  return (
    <DarkScreen>
      <ScreenHeader title={t('common.stumpTitle', { number: photo.stumpNumber })} exit="close">
        <IconButton
          icon="trash-2"
          label={t('photo.deletion.action')}
          color="error"
          disabled={isEditing}
          onPress={() => confirmAndDelete(photo.id).catch(showWriteError)}
        />
      </ScreenHeader>
      <PhotoPager
        ref={pagerRef}
        photos={photos}
        initialIndex={index}
        isLocked={isEditing}
        onIndexChange={setChosenIndex}
      />
      <StickyFooter>
        {isEditing ? (
          <CaptionEditor
            key={photo.id}
            caption={photo.caption}
            onSave={(caption) => onChangeCaption({ id: photo.id, caption })}
            onClose={() => setIsEditing(false)}
          />
        ) : (
          <>
            <Row>
              <IconButton
                icon="chevron-left"
                label={t('photo.previous')}
                disabled={index === 0}
                onPress={() => showPhoto(index - 1)}
              />
              <AppText variant="secondary" style={[layout.fill, layout.centeredText]}>
                {joinDetails([
                  t('photo.countOfTotal', { current: index + 1, total: photos.length }),
                  formatDateTime(photo.takenAt),
                ])}
              </AppText>
              <IconButton
                icon="chevron-right"
                label={t('photo.next')}
                disabled={index === photos.length - 1}
                onPress={() => showPhoto(index + 1)}
              />
            </Row>
            {photo.caption && (
              <ScrollView style={styles.caption} tabIndex={0}>
                <AppText style={layout.centeredText}>{photo.caption}</AppText>
              </ScrollView>
            )}
            <ButtonRow>
              <Button
                variant="outlined"
                icon="edit-3"
                label={t('photo.caption')}

                style={layout.grow}
                onPress={() => setIsEditing(true)}
              />
              <Button
                variant="outlined"
                label={t('photo.goToStump')}
                style={layout.grow}
                onPress={() => onGoToStump(photo.stumpId)}
              />
            </ButtonRow>
          </>
        )}
      </StickyFooter>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({ caption: { maxHeight: 120, marginBottom: 4 } });
