import { StyleSheet } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { CORNER_RADIUS } from '@/constants/theme';
import { joinDetails } from '@/lib/i18n/text';
import type { Photo } from '@/lib/model/photo';

import { PhotoImage } from './photo-image';

interface PhotoThumbnailProps extends Pick<TouchableProps, 'style' | 'onPress'> {
  photo: Photo;
  label: string;
}

/** A square button that opens a photo. `style` sets its width. */
export function PhotoThumbnail({ photo, label, ...touchableProps }: PhotoThumbnailProps) {
  return (
    <Touchable aria-label={joinDetails([label, photo.caption])} {...touchableProps}>
      <PhotoImage path={photo.thumbnailPath} style={styles.image} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ image: { aspectRatio: 1, borderRadius: CORNER_RADIUS } });
