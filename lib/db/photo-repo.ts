import { eq, getTableColumns, inArray } from 'drizzle-orm';

import type { InventoryPhoto, Photo, PhotoPaths } from '@/lib/model/photo';
import type { PhotoChanges } from '@/lib/model/photo-changes';

import type { Database, Orm } from './database';
import { removeDraftCaption } from './draft-repo';
import { photoPathSelection, selectReferencedPhotos } from './photo-references';
import { photos, stumps } from './schema';

export interface PhotoRepo {
  /** Ordered by stump number, then by the time taken. */
  listInventoryPhotos: (inventoryId: string) => Promise<InventoryPhoto[]>;
  countInventoryPhotos: (inventoryId: string) => Promise<number>;
  /** Ordered by the time taken. */
  listStumpPhotos: (stumpId: string) => Promise<Photo[]>;
  /** The photos of every stump and every draft. */
  listReferencedPhotos: () => Promise<PhotoPaths[]>;
  updateCaption: (photoId: string, caption: string | null) => Promise<void>;
  /** Resolves with the photo whose files can now be deleted. */
  deletePhoto: (photoId: string) => Promise<PhotoPaths[]>;
}

export function createPhotoRepo({ runQuery, runTransaction }: Database): PhotoRepo {
  return {
    listInventoryPhotos: (inventoryId) =>
      runQuery((orm) =>
        orm
          .select({ ...getTableColumns(photos), stumpNumber: stumps.number })
          .from(photos)
          .innerJoin(stumps, eq(stumps.id, photos.stumpId))
          .where(eq(stumps.inventoryId, inventoryId))
          .orderBy(stumps.number, photos.takenAt),
      ),

    countInventoryPhotos: (inventoryId) =>
      runQuery((orm) => {
        const stumpIds = orm
          .select({ id: stumps.id })
          .from(stumps)
          .where(eq(stumps.inventoryId, inventoryId));
        return orm.$count(photos, inArray(photos.stumpId, stumpIds));
      }),

    listStumpPhotos: (stumpId) =>
      runQuery((orm) =>
        orm.select().from(photos).where(eq(photos.stumpId, stumpId)).orderBy(photos.takenAt),
      ),

    listReferencedPhotos: () => runQuery((orm) => selectReferencedPhotos(orm)),

    updateCaption: (photoId, caption) =>
      runTransaction(async (orm) => {
        await writeCaption(orm, photoId, caption);
        await removeDraftCaption(orm, photoId);
      }),

    deletePhoto: (photoId) => runTransaction((orm) => deletePhotoRows(orm, [photoId])),
  };
}

/** Resolves with the removed photos. */
export async function writePhotoChanges(orm: Orm, changes: PhotoChanges): Promise<PhotoPaths[]> {
  const { addedPhotos, captionsByPhotoId, removedPhotoIds } = changes;
  if (addedPhotos.length > 0) await orm.insert(photos).values(addedPhotos);
  for (const [photoId, caption] of Object.entries(captionsByPhotoId)) {
    await writeCaption(orm, photoId, caption);
  }
  return removedPhotoIds.length > 0 ? deletePhotoRows(orm, removedPhotoIds) : [];
}

async function writeCaption(orm: Orm, photoId: string, caption: string | null): Promise<void> {
  await orm.update(photos).set({ caption }).where(eq(photos.id, photoId));
}

function deletePhotoRows(orm: Orm, photoIds: string[]): Promise<PhotoPaths[]> {
  return orm.delete(photos).where(inArray(photos.id, photoIds)).returning(photoPathSelection);
}
