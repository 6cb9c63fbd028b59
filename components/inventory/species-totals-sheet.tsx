import { LegalDamageCard } from '@/components/calculation/legal-damage-card';
import { GroupedList, ListItem } from '@/components/ui/grouped-list';
import { Sheet } from '@/components/ui/sheet';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventoryDetail } from '@/lib/model/inventory';

import { VolumeAndValue } from './volume-and-value';

interface SpeciesTotalsSheetProps {
  detail: InventoryDetail;
  onClose: () => void;
}

export function SpeciesTotalsSheet({ detail, onClose }: SpeciesTotalsSheetProps) {
  const { inventory, totals, speciesTotals, legalDamage } = detail;
  const { t, getSpeciesLabel } = useLocalizer();
  const rows = [
    ...speciesTotals.map((row) => ({
      ...row,
      title: getSpeciesLabel(inventory.coefficientTable, row.speciesGroup),
    })),
    { ...totals, title: t('common.total') },
  ];

  return (
    <Sheet title={t('inventory.speciesTotals')} onClose={onClose}>
      <GroupedList>
        {rows.map((row, index) => (
          <ListItem
            key={index}
            title={row.title}
            description={t('common.stumpCount', { count: row.stumpCount })}
          >
            <VolumeAndValue figures={row} valuation={inventory} />
          </ListItem>
        ))}
      </GroupedList>
      {legalDamage && <LegalDamageCard legalDamage={legalDamage} currency={inventory.currency} />}
    </Sheet>
  );
}
