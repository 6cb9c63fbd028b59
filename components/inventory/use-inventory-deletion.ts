import { useShowDialog } from '@/components/ui/dialog';
import { useShowWriteError } from '@/components/ui/write-error';
import { useDeleteInventory } from '@/lib/data/inventories';
import { useCountInventoryPhotos } from '@/lib/data/photos';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventorySummary } from '@/lib/model/inventory';

/** Returns a function that asks for confirmation, then deletes the inventory. */
export function useInventoryDeletion(
  { inventory, totals }: InventorySummary,
  onDeleted?: () => void,
) {
  const { t } = useLocalizer();
  const showDialog = useShowDialog();
  const showWriteError = useShowWriteError();
  const countInventoryPhotos = useCountInventoryPhotos();
  const { mutateAsync: deleteInventory } = useDeleteInventory();

  async function confirmAndDelete() {
    const photoCount = await countInventoryPhotos(inventory.id);
    const choice = await showDialog({
      title: t('inventory.deletion.title', { name: inventory.name }),
      message: t('inventory.deletion.message', {
        stumps: t('common.stumpCount', { count: totals.stumpCount }),
        photos: t('common.photoCount', { count: photoCount }),
      }),
      actions: [{ id: 'delete', label: t('common.delete'), isDestructive: true }],
    });
    if (choice !== 'delete') return;
    await deleteInventory(inventory.id);
    onDeleted?.();
  }

  return () => confirmAndDelete().catch(showWriteError);
}
