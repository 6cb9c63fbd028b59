import { KeyFigures } from '@/components/ui/key-figures';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventorySummary } from '@/lib/model/inventory';

interface InventoryTotalsProps extends InventorySummary {
  variant: 'figure' | 'heading';
}

export function InventoryTotals({ inventory, totals, variant }: InventoryTotalsProps) {
  const { t, formatAmount, formatDecimal, formatVolume } = useLocalizer();
  return (
    <KeyFigures
      variant={variant}
      figures={[
        { label: t('common.stumps'), value: formatDecimal(totals.stumpCount) },
        {
          label: t('common.volume'),
          value: formatVolume(totals.volumeM3, inventory.volumeDecimalPlaces),
          unit: 'm³',
        },
        {
          label: t('common.value'),
          value: formatAmount(totals.valueAmount),
          unit: inventory.currency,
          color: 'primary',
        },
      ]}
    />
  );
}
