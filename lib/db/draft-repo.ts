import { eq, sql } from 'drizzle-orm';

import type { StumpDraft } from '@/lib/forms/stump-form';
import type { PhotoPaths } from '@/lib/model/photo';

import type { Database, Orm } from './database';
import { photos, stumpDrafts } from './schema';

/** An inventory has at most one draft. Saving a stump there removes it. */
export interface DraftRepo {
  listDrafts: () => Promise<(StumpDraft & { inventoryId: string })[]>;
  findDraft: (inventoryId: string) => Promise<StumpDraft | null>;
  /**
   * Stores `draft`, or removes the stored one for null. Resolves with the photos that only the
   * previous draft had, whose files can now be deleted.
   */
  replaceDraft: (inventoryId: string, draft: StumpDraft | null) => Promise<PhotoPaths[]>;
}

export function createDraftRepo({ runQuery, runTransaction }: Database): DraftRepo {
  return {
    listDrafts: () => runQuery((orm) => orm.select().from(stumpDrafts)),

    findDraft: (inventoryId) =>
      runQuery(async (orm) => {
        const [draft] = await orm
          .select()
          .from(stumpDrafts)
          .where(eq(stumpDrafts.inventoryId, inventoryId));
        return draft ?? null;
      }),

    replaceDraft: (inventoryId, draft) =>
      runTransaction(async (orm) => {
        const [previousDraft] = await deleteDraftRow(orm, inventoryId).returning();
        if (draft) await orm.insert(stumpDrafts).values({ inventoryId, ...draft });
        return previousDraft ? selectDroppedPhotos(orm, previousDraft, draft) : [];
      }),
  };
}

export function deleteDraftRow(orm: Orm, inventoryId: string) {
  return orm.delete(stumpDrafts).where(eq(stumpDrafts.inventoryId, inventoryId));
}

/** Keeps an older caption in a draft from replacing the one that is being stored for `photoId`. */
export async function removeDraftCaption(orm: Orm, photoId: string): Promise<void> {
  const jsonPath = `$.photoChanges.captionsByPhotoId."${photoId}"`;
  await orm
    .update(stumpDrafts)
    .set({ values: sql`json_remove(${stumpDrafts.values}, ${jsonPath})` });
}

/** A photo that has been saved since `previousDraft` was written does not count as dropped. */
async function selectDroppedPhotos(orm: Orm, previousDraft: StumpDraft, draft: StumpDraft | null) {
  const savedPhotos = await orm
    .select({ id: photos.id })
    .from(photos)
    .where(eq(photos.stumpId, previousDraft.values.id));
  const keptPhotos = [...savedPhotos, ...(draft?.values.photoChanges.addedPhotos ?? [])];
  return previousDraft.values.photoChanges.addedPhotos.filter(
    (photo) => !keptPhotos.some(({ id }) => id === photo.id),
  );
}
