import { AppText } from '@/components/ui/app-text';
import { joinDetails, truncateText } from '@/lib/i18n/text';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { Inventory } from '@/lib/model/inventory';

/** A longer location is shortened here so that the date stays visible. The form shows all of it. */
const MAX_LOCATION_LENGTH = 36;

interface InventorySubtitleProps {
  inventory: Inventory;
  showsPrice?: boolean;
}

export function InventorySubtitle({ inventory, showsPrice = false }: InventorySubtitleProps) {
  const { formatDate, formatPrice } = useLocalizer();
  return (
    <AppText variant="secondary">
      {joinDetails([
        truncateText(inventory.locationLabel ?? '', MAX_LOCATION_LENGTH),
        formatDate(inventory.date),
        showsPrice && formatPrice(inventory.pricePerM3, inventory.currency),
      ])}
    </AppText>
  );
}
