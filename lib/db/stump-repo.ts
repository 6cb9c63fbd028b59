import { and, desc, eq, sql } from 'drizzle-orm';

import { MAX_STUMPS_PER_INVENTORY } from '@/constants/limits';
import { calculateStump } from '@/lib/calculation/calculate-stump';
import type { PhotoPaths } from '@/lib/model/photo';
import { NO_PHOTO_CHANGES, type PhotoChanges } from '@/lib/model/photo-changes';
import type { Stump, StumpFields, StumpSummary } from '@/lib/model/stump';

import { requireRow, type Database, type Orm } from './database';
import { deleteDraftRow } from './draft-repo';
import { DuplicateStumpNumberError, StumpLimitError } from './errors';
import { selectInventory } from './inventory-repo';
import { selectReferencedPhotos } from './photo-references';
import { writePhotoChanges } from './photo-repo';
import { photos, stumpDrafts, stumps } from './schema';
import { toFigureColumns, toLocation, toLocationColumns, toStump } from './stump-row';

export interface StumpRepo {
  /** Ordered by number. */
  listStumps: (inventoryId: string) => Promise<Stump[]>;
  /** Ordered by number. */
  listStumpSummaries: (inventoryId: string) => Promise<StumpSummary[]>;
  getStump: (stumpId: string) => Promise<Stump>;
  /** Returns the stump with the highest number, or null in an empty inventory. */
  findLastStump: (inventoryId: string) => Promise<Stump | null>;
  /**
   * Inserts or updates the stump with `fields.id`, calculated with the inventory's parameters.
   * The same transaction applies `photoChanges` and removes the inventory's draft. Resolves with
   * the removed photos. Rejects with DuplicateStumpNumberError or StumpLimitError.
   */
  saveStump: (
    inventoryId: string,
    fields: StumpFields,
    photoChanges?: PhotoChanges,
  ) => Promise<PhotoPaths[]>;
  /** Resolves with the photos whose files can now be deleted. */
  deleteStump: (stumpId: string) => Promise<PhotoPaths[]>;
}

export function createStumpRepo({ runQuery, runTransaction }: Database): StumpRepo {
  return {
    listStumps: (inventoryId) =>
      runQuery(async (orm) => {
        const rows = await selectInventoryStumps(orm, inventoryId).orderBy(stumps.number);
        return rows.map(toStump);
      }),

    listStumpSummaries: (inventoryId) => runQuery((orm) => selectStumpSummaries(orm, inventoryId)),

    getStump: (stumpId) =>
      runQuery(async (orm) => {
        const rows = await orm.select().from(stumps).where(eq(stumps.id, stumpId));
        return toStump(requireRow(rows, `stump "${stumpId}"`));
      }),

    findLastStump: (inventoryId) =>
      runQuery(async (orm) => {
        const [row] = await selectInventoryStumps(orm, inventoryId)
          .orderBy(desc(stumps.number))
          .limit(1);
        return row ? toStump(row) : null;
      }),

    saveStump: (inventoryId, fields, photoChanges = NO_PHOTO_CHANGES) =>
      runTransaction(async (orm) => {
        await upsertStump(orm, inventoryId, fields);
        await deleteDraftRow(orm, inventoryId);
        return writePhotoChanges(orm, photoChanges);
      }),

    deleteStump: (stumpId) =>
      runTransaction(async (orm) => {
        const removedPhotos = await selectReferencedPhotos(orm, {
          stumpFilter: eq(stumps.id, stumpId),
          draftFilter: eq(stumpDrafts.savedStumpId, stumpId),
        });
        await orm.delete(stumps).where(eq(stumps.id, stumpId));
        return removedPhotos;
      }),
  };
}

function selectInventoryStumps(orm: Orm, inventoryId: string) {
  return orm.select().from(stumps).where(eq(stumps.inventoryId, inventoryId));
}

async function selectStumpSummaries(orm: Orm, inventoryId: string): Promise<StumpSummary[]> {
  const firstThumbnail = orm
    .select({ path: photos.thumbnailPath })
    .from(photos)
    .where(eq(photos.stumpId, stumps.id))
    .orderBy(photos.takenAt)
    .limit(1);
  const { latitude, longitude, accuracyM, locationSource } = stumps;
  const rows = await orm
    .select({
      id: stumps.id,
      number: stumps.number,
      speciesGroup: stumps.speciesGroup,
      d1Cm: stumps.d1Cm,
      d2Cm: stumps.d2Cm,
      overBark: stumps.overBark,
      avgDiameterCm: stumps.avgDiameterCm,
      volumeM3: stumps.volumeM3,
      valueAmount: stumps.valueAmount,
      location: { latitude, longitude, accuracyM, locationSource },
      thumbnailPath: sql<string | null>`${firstThumbnail}`,
    })
    .from(stumps)
    .where(eq(stumps.inventoryId, inventoryId))
    .orderBy(stumps.number);
  return rows.map((row) => ({ ...row, location: toLocation(row.location) }));
}

async function upsertStump(orm: Orm, inventoryId: string, fields: StumpFields): Promise<void> {
  const { id, location, ...recordedColumns } = fields;
  const isInInventory = eq(stumps.inventoryId, inventoryId);

  const [stumpWithNumber] = await orm
    .select({ id: stumps.id })
    .from(stumps)
    .where(and(isInInventory, eq(stumps.number, fields.number)));
  if (stumpWithNumber && stumpWithNumber.id !== id) {
    throw new DuplicateStumpNumberError(fields.number, inventoryId);
  }

  const columns = {
    ...recordedColumns,
    ...toLocationColumns(location),
    ...toFigureColumns(calculateStump(fields, await selectInventory(orm, inventoryId))),
  };
  await orm
    .insert(stumps)
    .values({ id, inventoryId, ...columns })
    .onConflictDoUpdate({ target: stumps.id, set: columns });

  // Counting after the write lets an update pass at the limit. The error rolls an insert back.
  if ((await orm.$count(stumps, isInInventory)) > MAX_STUMPS_PER_INVENTORY) {
    throw new StumpLimitError(inventoryId);
  }
}
