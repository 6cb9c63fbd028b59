import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { InventoryFormFields } from '@/components/inventory/inventory-form-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-content';
import { useGuardedForm } from '@/components/ui/use-guarded-form';
import { useCreateInventory } from '@/lib/data/inventories';
import { useSettingsSnapshot, type SettingsWithTable } from '@/lib/data/settings';
import { createInventorySchema, createNewInventoryValues } from '@/lib/forms/inventory-form';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventoryFields } from '@/lib/model/inventory';
import { useAppNavigation } from '@/lib/navigation/routes';

export function NewInventoryScreen() {
  return (
    <QueryScreen query={useSettingsSnapshot()}>
      {(data) => <NewInventoryForm {...data} />}
    </QueryScreen>
  );
}

function NewInventoryForm({ settings, table }: SettingsWithTable) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const [inventoryId] = useState(randomUUID);
  const { mutateAsync: createInventory } = useCreateInventory();
  const { control, handleSubmit, releaseGuard } = useGuardedForm(
    createInventorySchema(localizer),
    createNewInventoryValues(settings, table, localizer),
  );

  async function saveInventory(fields: InventoryFields) {
    await createInventory({ ...fields, id: inventoryId, coefficientTableVersion: table.version });
    releaseGuard();
    navigation.replace('InventoryDetail', { inventoryId });
  }

  return (
    <FormScreen title={localizer.t('inventory.form.newTitle')} onSave={handleSubmit(saveInventory)}>
      <InventoryFormFields control={control} table={table} />
    </FormScreen>
  );
}
