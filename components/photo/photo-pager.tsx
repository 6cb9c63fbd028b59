import type { Ref } from 'react';
import { View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { layout } from '@/components/ui/layout';
import { spacing, TRANSITION_DURATION_MS } from '@/constants/theme';
import { useLayoutSize } from '@/lib/hooks/use-layout-size';
import type { Photo } from '@/lib/model/photo';

import { PhotoImage } from './photo-image';

/** The current photo and its two neighbours. */
const MOUNTED_PHOTO_COUNT = 3;

interface PhotoPagerProps {
  ref: Ref<GalleryRefType>;
  photos: Photo[];
  initialIndex: number;
  isLocked: boolean;
  onIndexChange: (index: number) => void;
}

/** Swipes between full-size photos, and zooms on a pinch or a double tap. */
export function PhotoPager({
  ref,
  photos,
  initialIndex,
  isLocked,
  onIndexChange,
}: PhotoPagerProps) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View style={[layout.fill, isLocked && layout.ignoresTouches]} onLayout={handleLayout}>
      {size && (
        <Gallery
          // Gallery does not adjust its index when an item is removed.
          key={photos.length}
          ref={ref}
          data={photos}
          initialIndex={initialIndex}
          keyExtractor={(photo) => photo.id}
          windowSize={MOUNTED_PHOTO_COUNT}
          gap={spacing.lg}
          snapTimingConfig={{ duration: TRANSITION_DURATION_MS }}
          renderItem={({ filePath, width, height }) => (
            <PhotoImage path={filePath} style={fitContainer(width / height, size)} isLarge />
          )}
          onIndexChange={onIndexChange}
        />
      )}
    </View>
  );
}
