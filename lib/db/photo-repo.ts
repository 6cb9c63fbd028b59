import { eq, getTableColumns, inArray } from 'drizzle-orm';

import type { InventoryPhoto } from '@/lib/model/photo';

import type { Database } from './database';
import { photos, stumps } from './schema';

export interface PhotoRepo {
  /** Ordered by stump number, then by the time taken. */
  listInventoryPhotos: (inventoryId: string) => Promise<InventoryPhoto[]>;
  countInventoryPhotos: (inventoryId: string) => Promise<number>;
}

export function createPhotoRepo({ runQuery }: Database): PhotoRepo {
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
  };
}
