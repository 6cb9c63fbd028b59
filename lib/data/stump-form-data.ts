import { randomUUID } from 'expo-crypto';

import type { DiameterLimits } from '@/lib/calculation/diameter-validation';
import { createNextStumpValues, toStumpValues, type StumpFormValues } from '@/lib/forms/stump-form';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import type { InventoryWithTable } from '@/lib/model/inventory';
import type { Photo } from '@/lib/model/photo';
import type { Stump } from '@/lib/model/stump';

import { useSnapshotQuery } from './queries';
import { useRepositories } from './repositories-context';

/** Everything that the stump form reads, so that a keystroke needs no database access. */
export interface StumpFormData {
  inventory: InventoryWithTable;
  limits: DiameterLimits;
  /** Null for a new stump. */
  savedStump: Stump | null;
  savedPhotos: Photo[];
  initialValues: StumpFormValues;
  /** Whether `initialValues` come from a draft, and are therefore unsaved. */
  isResumed: boolean;
}

export function useStumpFormData(inventoryId: string, requestedStumpId: string | null) {
  const localizer = useLocalizer();
  const { draftRepo, inventoryRepo, photoRepo, settingsRepo, stumpRepo } = useRepositories();

  async function loadUnchangedValues(inventory: InventoryWithTable, savedStump: Stump | null) {
    if (savedStump) return toStumpValues(savedStump, localizer);
    const lastStump = await stumpRepo.findLastStump(inventoryId);
    return createNextStumpValues(randomUUID(), lastStump, inventory.coefficientTable);
  }

  return useSnapshotQuery(async (): Promise<StumpFormData> => {
    const inventory = await inventoryRepo.getInventory(inventoryId);
    const draft = await draftRepo.findDraft(inventoryId);
    const stumpId = draft ? draft.savedStumpId : requestedStumpId;
    const savedStump = stumpId ? await stumpRepo.getStump(stumpId) : null;
    return {
      inventory,
      limits: await settingsRepo.getSettings(),
      savedStump,
      savedPhotos: stumpId ? await photoRepo.listStumpPhotos(stumpId) : [],
      initialValues: draft?.values ?? (await loadUnchangedValues(inventory, savedStump)),
      isResumed: draft !== null,
    };
  });
}
