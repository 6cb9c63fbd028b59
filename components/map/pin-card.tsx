import { VolumeAndValue } from '@/components/inventory/volume-and-value';
import { GroupedList, ListLink } from '@/components/ui/grouped-list';
import { joinDetails } from '@/lib/i18n/text';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventoryWithTable } from '@/lib/model/inventory';
import type { StumpSummary } from '@/lib/model/stump';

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
        title={joinDetails([t('common.stumpTitle', { number: stump.number }), speciesLabel])}
        titleLineCount={1}
        description={joinDetails([
          `${formatDiameterPair(stump.d1Cm, stump.d2Cm)} cm`,
          stump.location && describeAccuracy(stump.location),
        ])}
        onPress={onPress}
      >
        <VolumeAndValue figures={stump} valuation={inventory} />
      </ListLink>
    </GroupedList>
  );
}
