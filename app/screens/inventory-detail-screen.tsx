import { useState } from 'react';

import { InventoryTabs } from '@/app/navigation/inventory-tabs';
import { ExportSheet } from '@/components/export/export-sheet';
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
  const [isExportOpen, setIsExportOpen] = useState(false);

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
            <Button
              variant="text"
              icon="share"
              label={t('exporting.title')}
              onPress={() => setIsExportOpen(true)}
            />
          </ScreenHeader>
          <InventoryTabs detail={detail} />
          {isExportOpen && <ExportSheet summary={detail} onClose={() => setIsExportOpen(false)} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
