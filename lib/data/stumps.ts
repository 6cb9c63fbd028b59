import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { DiameterLimits } from '@/lib/calculation/diameter-validation';
import { createNextStumpValues, toStumpValues, type StumpFormValues } from '@/lib/forms/stump-form';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventoryWithTable } from '@/lib/model/inventory';
import type { Stump, StumpFields } from '@/lib/model/stump';

import { useRecordQuery, useSnapshotQuery } from './queries';
import { queryKeys } from './query-keys';
import { useRepositories } from './repositories-context';

export function useStumpSummaries(inventoryId: string) {
  const { stumpRepo } = useRepositories();
  return useRecordQuery(queryKeys.stumpSummaries(inventoryId), () =>
    stumpRepo.listStumpSummaries(inventoryId),
  );
}

/** Everything that the stump form reads, so that a keystroke needs no database access. */
export interface StumpFormData {
  inventory: InventoryWithTable;
  limits: DiameterLimits;
  /** Null for a new stump. */
  savedStump: Stump | null;
  initialValues: StumpFormValues;
}

export function useStumpFormData(inventoryId: string, stumpId: string | null) {
  const localizer = useLocalizer();
  const { inventoryRepo, settingsRepo, stumpRepo } = useRepositories();

  return useSnapshotQuery(async (): Promise<StumpFormData> => {
    const inventory = await inventoryRepo.getInventory(inventoryId);
    const savedStump = stumpId ? await stumpRepo.getStump(stumpId) : null;
    const initialValues = savedStump
      ? toStumpValues(savedStump, localizer)
      : createNextStumpValues(
          randomUUID(),
          await stumpRepo.findLastStump(inventoryId),
          inventory.coefficientTable,
        );
    return { inventory, limits: await settingsRepo.getSettings(), savedStump, initialValues };
  });
}

export function useSaveStump(inventoryId: string) {
  const { stumpRepo } = useRepositories();
  return useMutation({
    mutationFn: (fields: StumpFields) => stumpRepo.saveStump(inventoryId, fields),
  });
}

export function useDeleteStump() {
  return useMutation({ mutationFn: useRepositories().stumpRepo.deleteStump });
}
