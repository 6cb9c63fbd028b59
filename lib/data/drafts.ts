import type { StumpDraft } from '@/lib/forms/stump-form';

import { useMutationWithFileCleanup } from './photo-files';
import { useRecordQuery } from './queries';
import { queryKeys } from './query-keys';
import { useRepositories } from './repositories-context';

/** All inventories share one query, so the home screen reads the drafts once. */
export function useDraft(inventoryId: string): StumpDraft | undefined {
  const { data: drafts } = useRecordQuery(queryKeys.drafts, useRepositories().draftRepo.listDrafts);
  return drafts?.find((draft) => draft.inventoryId === inventoryId);
}

/** Returns a function that reads the draft from the database, never from the cache. */
export function useFindDraft() {
  return useRepositories().draftRepo.findDraft;
}

export function useReplaceDraft(inventoryId: string) {
  const { draftRepo } = useRepositories();
  return useMutationWithFileCleanup((draft: StumpDraft | null) =>
    draftRepo.replaceDraft(inventoryId, draft),
  );
}
