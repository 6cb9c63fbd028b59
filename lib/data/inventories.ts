import { useMutation } from '@tanstack/react-query';

import type { InventoryFields, Valuation } from '@/lib/model/inventory';

import { useMutationWithFileCleanup } from './photo-files';
import { useRecordQuery, useSnapshotQuery } from './queries';
import { queryKeys } from './query-keys';
import { useRepositories } from './repositories-context';

export function useInventories() {
  return useRecordQuery(queryKeys.inventories, useRepositories().inventoryRepo.listInventories);
}

export function useInventoryDetail(inventoryId: string) {
  const { inventoryRepo } = useRepositories();
  return useRecordQuery(queryKeys.inventoryDetail(inventoryId), () =>
    inventoryRepo.getInventoryDetail(inventoryId),
  );
}

export function useInventoryDetailSnapshot(inventoryId: string) {
  const { inventoryRepo } = useRepositories();
  return useSnapshotQuery(() => inventoryRepo.getInventoryDetail(inventoryId));
}

export function usePreviewTotals(inventoryId: string) {
  const { inventoryRepo } = useRepositories();
  return (valuation: Valuation) => inventoryRepo.previewTotals(inventoryId, valuation);
}

export function useCreateInventory() {
  return useMutation({ mutationFn: useRepositories().inventoryRepo.createInventory });
}

export function useUpdateInventory(inventoryId: string) {
  const { inventoryRepo } = useRepositories();
  return useMutation({
    mutationFn: (fields: InventoryFields) => inventoryRepo.updateInventory(inventoryId, fields),
  });
}

export function useDeleteInventory() {
  return useMutationWithFileCleanup(useRepositories().inventoryRepo.deleteInventory);
}
