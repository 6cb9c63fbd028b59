import { VolumeAndValue } from '@/components/inventory/volume-and-value';
import { GroupedList, ListLink } from '@/components/ui/grouped-list';
import { joinDetails, truncateText } from '@/lib/i18n/text';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventoryWithTable } from '@/lib/model/inventory';
import type { StumpSummary } from '@/lib/model/stump';

/** Keeps the card from covering the map. The form shows the whole label. */
const MAX_SPECIES_LABEL_LENGTH = 18;

interface PinCardProps {
  stump: StumpSummary;
  inventory: InventoryWithTable;
  onPress: () => void;
}

export function PinCard({ stump, inventory, onPress }: PinCardProps) {
  const { t, describeAccuracy, formatDiameterPair, getSpeciesLabel } = useLocalizer();
  const speciesLabel = getSpeciesLabel(inventory.coefficientTable, stump.speciesGroup);
  return (
    <GroupedList>
      <ListLink
        title={t('common.stumpTitle', { number: stump.number })}
        description={joinDetails([
          truncateText(speciesLabel, MAX_SPECIES_LABEL_LENGTH),
          `${formatDiameterPair(stump.d1Cm, stump.d2Cm)} cm`.replaceAll(' ', '\u00a0'),
          stump.location && describeAccuracy(stump.location),
        ])}
        onPress={onPress}
      >
        <VolumeAndValue figures={stump} valuation={inventory} />
      </ListLink>
    </GroupedList>
  );
}
