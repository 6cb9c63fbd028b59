import { InventoryFormFields } from '@/components/inventory/inventory-form-fields';
import { useConfirmRecalculation } from '@/components/inventory/use-confirm-recalculation';
import { useInventoryDeletion } from '@/components/inventory/use-inventory-deletion';
import { Button } from '@/components/ui/button';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-content';
import { useGuardedForm } from '@/components/ui/use-guarded-form';
import { useInventoryDetailSnapshot, useUpdateInventory } from '@/lib/data/inventories';
import { createInventorySchema, toInventoryValues } from '@/lib/forms/inventory-form';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventoryDetail, InventoryFields } from '@/lib/model/inventory';
import { useAppNavigation, type ScreenProps } from '@/lib/navigation/routes';

export function EditInventoryScreen({ route }: ScreenProps<'EditInventory'>) {
  return (
    <QueryScreen query={useInventoryDetailSnapshot(route.params.inventoryId)}>
      {(detail) => <EditInventoryForm detail={detail} />}
    </QueryScreen>
  );
}

function EditInventoryForm({ detail }: { detail: InventoryDetail }) {
  const { inventory } = detail;
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const { mutateAsync: updateInventory } = useUpdateInventory(inventory.id);
  const { control, handleSubmit, releaseGuard } = useGuardedForm(
    createInventorySchema(localizer),
    toInventoryValues(inventory, localizer),
  );
  const confirmRecalculation = useConfirmRecalculation(detail);
  const confirmAndDelete = useInventoryDeletion(detail, () => {
    releaseGuard();
    navigation.popToTop();
  });

  async function saveInventory(fields: InventoryFields) {
    if (!(await confirmRecalculation(fields))) return;
    await updateInventory(fields);
    releaseGuard();
    navigation.popTo('InventoryDetail', { inventoryId: inventory.id });
  }

  return (
    <FormScreen title={t('inventory.form.editTitle')} onSave={handleSubmit(saveInventory)}>
      <InventoryFormFields control={control} table={inventory.coefficientTable} />
      <Button
        variant="text"
        icon="trash-2"
        isDestructive
        label={t('inventory.deletion.action')}
        onPress={confirmAndDelete}
      />
    </FormScreen>
  );
}
