import { FlashList } from '@shopify/flash-list';
import { chunk, groupBy } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { layout, Row } from '@/components/ui/layout';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventoryPhoto } from '@/lib/model/photo';

import { PhotoThumbnail } from './photo-thumbnail';

const COLUMN_COUNT = 3;

/** Up to COLUMN_COUNT photos of one stump. */
interface GridRow {
  stumpNumber: number;
  stumpPhotoCount: number;
  /** The index of the row's first photo among those of the stump. */
  firstPhotoIndex: number;
  photos: InventoryPhoto[];
}

interface PhotoGridProps {
  /** Ordered by stump number. */
  photos: InventoryPhoto[];
  onPressPhoto: (photoId: string) => void;
}

/** A virtualised grid with a header for each stump. */
export function PhotoGrid({ photos, onPressPhoto }: PhotoGridProps) {
  return (
    <FlashList
      data={buildRows(photos)}
      keyExtractor={(row) => `${row.stumpNumber}-${row.firstPhotoIndex}`}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <PhotoGridRow row={item} onPressPhoto={onPressPhoto} />}
    />
  );
}

function buildRows(photos: InventoryPhoto[]): GridRow[] {
  // Integer keys are enumerated in ascending order.
  return Object.entries(groupBy(photos, (photo) => photo.stumpNumber)).flatMap(
    ([stumpNumber, stumpPhotos]) =>
      chunk(stumpPhotos, COLUMN_COUNT).map((rowPhotos, rowIndex) => ({
        stumpNumber: Number(stumpNumber),
        stumpPhotoCount: stumpPhotos.length,
        firstPhotoIndex: rowIndex * COLUMN_COUNT,
        photos: rowPhotos,
      })),
  );
}

function PhotoGridRow({
  row,
  onPressPhoto,
}: { row: GridRow } & Pick<PhotoGridProps, 'onPressPhoto'>) {
  const { t } = useLocalizer();
  const { stumpNumber, stumpPhotoCount, firstPhotoIndex, photos } = row;
  return (
    <View style={layout.pageMargin}>
      {firstPhotoIndex === 0 && (
        <Row style={[layout.spaceBetween, styles.header]}>
          <AppText variant="row" role="heading">
            {t('common.stumpTitle', { number: stumpNumber })}
          </AppText>
          <AppText variant="secondary">
            {t('common.photoCount', { count: stumpPhotoCount })}
          </AppText>
        </Row>
      )}
      <View style={styles.cells}>
        {photos.map((photo, index) => (
          <PhotoThumbnail
            key={index}
            photo={photo}
            label={t('photo.stumpPhoto', {
              number: stumpNumber,
              photoNumber: firstPhotoIndex + index + 1,
            })}
            style={styles.cell}
            onPress={() => onPressPhoto(photo.id)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  cells: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xs },
});
