import type { StumpFormOutput } from '@/lib/forms/stump-form';
import { isLocated } from '@/lib/geo/clustering';

import { useMutationWithFileCleanup } from './photo-files';
import { useRecordQuery, useSnapshotQuery } from './queries';
import { queryKeys } from './query-keys';
import { useRepositories } from './repositories-context';

export function useStumpSummaries(inventoryId: string) {
  const { stumpRepo } = useRepositories();
  return useRecordQuery(queryKeys.stumpSummaries(inventoryId), () =>
    stumpRepo.listStumpSummaries(inventoryId),
  );
}

/** Reads the located stumps of an inventory, except the one with `stumpId`. */
export function useOtherPins(inventoryId: string, stumpId: string) {
  const { stumpRepo } = useRepositories();
  return useSnapshotQuery(async () => {
    const stumps = await stumpRepo.listStumpSummaries(inventoryId);
    return stumps.filter(isLocated).filter(({ id }) => id !== stumpId);
  });
}

export function useSaveStump(inventoryId: string) {
  const { stumpRepo } = useRepositories();
  return useMutationWithFileCleanup(({ photoChanges, ...fields }: StumpFormOutput) =>
    stumpRepo.saveStump(inventoryId, fields, photoChanges),
  );
}

export function useDeleteStump() {
  return useMutationWithFileCleanup(useRepositories().stumpRepo.deleteStump);
}
