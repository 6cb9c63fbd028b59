import { View } from 'react-native';

import { CrossSection } from '@/components/calculation/cross-section';
import { VolumeAndValue } from '@/components/inventory/volume-and-value';
import { PhotoImage } from '@/components/photo/photo-image';
import { AppText } from '@/components/ui/app-text';
import { ListItem } from '@/components/ui/grouped-list';
import { layout } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { createStyleHook } from '@/components/ui/use-theme';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventoryWithTable } from '@/lib/model/inventory';
import type { StumpSummary } from '@/lib/model/stump';

const THUMBNAIL_SIZE = 42;
const DIGIT_WIDTH = 9;

interface StumpRowProps {
  stump: StumpSummary;
  inventory: InventoryWithTable;
  /** The digit count of the highest number in the list, which aligns the rows. */
  numberDigitCount: number;
  onPress: (stumpId: string) => void;
}

export function StumpRow({ stump, inventory, numberDigitCount, onPress }: StumpRowProps) {
  const { t, formatDiameter, formatDiameterPair, getSpeciesLabel } = useLocalizer();
  const styles = useStyles();

  return (
    <Touchable style={[layout.row, styles.row]} onPress={() => onPress(stump.id)}>
      <AppText variant="row" color="primary" style={{ minWidth: numberDigitCount * DIGIT_WIDTH }}>
        {stump.number}
      </AppText>
      <View style={[layout.centered, styles.thumbnail]}>
        {stump.thumbnailPath ? (
          <PhotoImage path={stump.thumbnailPath} style={styles.thumbnail} />
        ) : (
          <CrossSection
            size={34}
            aspectRatio={Number(stump.d1Cm) / Number(stump.d2Cm)}
            overBark={stump.overBark}
          />
        )}
      </View>
      <View style={layout.fill}>
        <ListItem
          title={getSpeciesLabel(inventory.coefficientTable, stump.speciesGroup)}
          titleLineCount={1}
          description={t('stump.diameterSummary', {
            diameters: formatDiameterPair(stump.d1Cm, stump.d2Cm),
            average: formatDiameter(stump.avgDiameterCm),
          })}
        >
          <VolumeAndValue figures={stump} valuation={inventory} />
        </ListItem>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    gap: 10,
    marginHorizontal: spacing.page,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));
