import { count, desc, eq, getTableColumns } from 'drizzle-orm';

import { sumDecimals } from '@/lib/calculation/decimal';
import { hasDiameterClasses } from '@/lib/coefficients/coefficient-table';
import {
  hasValuationChanged,
  type InventoryDetail,
  type InventoryFields,
  type InventorySummary,
  type InventoryWithTable,
  type NewInventory,
  type Totals,
  type Valuation,
} from '@/lib/model/inventory';
import type { PhotoPaths } from '@/lib/model/photo';

import { requireRow, type Database, type Orm } from './database';
import { selectReferencedPhotos } from './photo-references';
import { calculateInventoryStumps, recalculateInventoryStumps } from './recalculation';
import { sumColumn } from './scaled-decimal';
import { coefficientTables, inventories, stumpDrafts, stumps } from './schema';

export interface InventoryRepo {
  /** Newest date first. */
  listInventories: () => Promise<InventorySummary[]>;
  getInventory: (inventoryId: string) => Promise<InventoryWithTable>;
  getInventoryDetail: (inventoryId: string) => Promise<InventoryDetail>;
  createInventory: (inventory: NewInventory) => Promise<void>;
  /** Returns the totals that the inventory would have with `valuation`, and writes nothing. */
  previewTotals: (inventoryId: string, valuation: Valuation) => Promise<Totals>;
  /** Recalculates every stump in the same transaction if the valuation changed. */
  updateInventory: (inventoryId: string, fields: InventoryFields) => Promise<void>;
  /** Resolves with the photos whose files can now be deleted. */
  deleteInventory: (inventoryId: string) => Promise<PhotoPaths[]>;
}

const totalsSelection = {
  stumpCount: count(stumps.inventoryId),
  volumeM3: sumColumn(stumps.volumeM3),
  valueAmount: sumColumn(stumps.valueAmount),
};

const legalDamageSelection = {
  treeDamageAmount: sumColumn(stumps.treeDamageAmount),
  lostFunctionsAmount: sumColumn(stumps.lostFunctionsAmount),
  totalAmount: sumColumn(stumps.legalDamageAmount),
};

export function createInventoryRepo({ runQuery, runTransaction }: Database): InventoryRepo {
  return {
    listInventories: () =>
      runQuery((orm) =>
        orm
          .select({ inventory: inventories, totals: totalsSelection })
          .from(inventories)
          .leftJoin(stumps, eq(stumps.inventoryId, inventories.id))
          .groupBy(inventories.id)
          .orderBy(desc(inventories.date), desc(inventories.createdAt)),
      ),

    getInventory: (inventoryId) => runQuery((orm) => selectInventory(orm, inventoryId)),

    getInventoryDetail: (inventoryId) => runQuery((orm) => selectInventoryDetail(orm, inventoryId)),

    createInventory: (inventory) =>
      runTransaction(async (orm) => {
        await orm.insert(inventories).values(inventory);
      }),

    previewTotals: (inventoryId, valuation) =>
      runQuery(async (orm) => {
        const parameters = { ...(await selectInventory(orm, inventoryId)), ...valuation };
        const rows = await calculateInventoryStumps(orm, inventoryId, parameters);
        return {
          stumpCount: rows.length,
          volumeM3: sumDecimals(rows.map((row) => row.volumeM3)),
          valueAmount: sumDecimals(rows.map((row) => row.valueAmount)),
        };
      }),

    updateInventory: (inventoryId, fields) =>
      runTransaction(async (orm) => {
        const inventory = await selectInventory(orm, inventoryId);
        await orm.update(inventories).set(fields).where(eq(inventories.id, inventoryId));
        if (hasValuationChanged(inventory, fields)) {
          await recalculateInventoryStumps(orm, inventoryId, { ...inventory, ...fields });
        }
      }),

    deleteInventory: (inventoryId) =>
      runTransaction(async (orm) => {
        const removedPhotos = await selectReferencedPhotos(orm, {
          stumpFilter: eq(stumps.inventoryId, inventoryId),
          draftFilter: eq(stumpDrafts.inventoryId, inventoryId),
        });
        await orm.delete(inventories).where(eq(inventories.id, inventoryId));
        return removedPhotos;
      }),
  };
}

export async function selectInventory(orm: Orm, inventoryId: string): Promise<InventoryWithTable> {
  const rows = await orm
    .select({ ...getTableColumns(inventories), coefficientTable: coefficientTables.content })
    .from(inventories)
    .innerJoin(
      coefficientTables,
      eq(coefficientTables.version, inventories.coefficientTableVersion),
    )
    .where(eq(inventories.id, inventoryId));
  return requireRow(rows, `inventory "${inventoryId}"`);
}

async function selectInventoryDetail(orm: Orm, inventoryId: string): Promise<InventoryDetail> {
  const inventory = await selectInventory(orm, inventoryId);
  const isInInventory = eq(stumps.inventoryId, inventoryId);
  const overallRows = await orm
    .select({ totals: totalsSelection, legalDamage: legalDamageSelection })
    .from(stumps)
    .where(isInInventory);
  const speciesRows = await orm
    .select({ speciesGroup: stumps.speciesGroup, ...totalsSelection })
    .from(stumps)
    .where(isInInventory)
    .groupBy(stumps.speciesGroup);

  const { totals, legalDamage } = requireRow(overallRows, `totals of inventory "${inventoryId}"`);
  return {
    inventory,
    totals,
    speciesTotals: inventory.coefficientTable.speciesGroups.flatMap(({ code }) =>
      speciesRows.filter((row) => row.speciesGroup === code),
    ),
    legalDamage: hasDiameterClasses(inventory.coefficientTable) ? legalDamage : null,
  };
}
