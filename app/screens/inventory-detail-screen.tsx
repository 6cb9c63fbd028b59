import { InventoryTabs } from '@/app/navigation/inventory-tabs';
import { InventoryHeader } from '@/components/inventory/inventory-header';
import { Button } from '@/components/ui/button';
import { QueryScreen } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useInventoryDetail } from '@/lib/data/inventories';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { ScreenProps } from '@/lib/navigation/routes';

export function InventoryDetailScreen({ route, navigation }: ScreenProps<'InventoryDetail'>) {
  const { inventoryId } = route.params;
  const { t } = useLocalizer();

  return (
    <QueryScreen query={useInventoryDetail(inventoryId)}>
      {(detail) => (
        <Screen>
          <ScreenHeader>
            <Button
              variant="text"
              label={t('common.edit')}
              onPress={() => navigation.navigate('EditInventory', { inventoryId })}
            />
          </ScreenHeader>
          <InventoryHeader detail={detail} />
          <InventoryTabs inventory={detail.inventory} />
        </Screen>
      )}
    </QueryScreen>
  );
}
