import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';

import { createCoefficientTableRepo, type CoefficientTableRepo } from './coefficient-table-repo';
import { openDatabase } from './database';
import { createDraftRepo, type DraftRepo } from './draft-repo';
import { createInventoryRepo, type InventoryRepo } from './inventory-repo';
import { createPhotoRepo, type PhotoRepo } from './photo-repo';
import { createSettingsRepo, type SettingsRepo } from './settings-repo';
import type { SqlConnection } from './sql-connection';
import { createStumpRepo, type StumpRepo } from './stump-repo';

export interface Repositories {
  inventoryRepo: InventoryRepo;
  stumpRepo: StumpRepo;
  photoRepo: PhotoRepo;
  draftRepo: DraftRepo;
  settingsRepo: SettingsRepo;
  coefficientTableRepo: CoefficientTableRepo;
}

/** Migrates the database and installs `bundledTables` in order. */
export async function openRepositories(
  connection: SqlConnection,
  bundledTables: readonly CoefficientTable[],
): Promise<Repositories> {
  const database = await openDatabase(connection);
  const coefficientTableRepo = createCoefficientTableRepo(database);
  for (const table of bundledTables) {
    await coefficientTableRepo.installTable(table);
  }
  return {
    inventoryRepo: createInventoryRepo(database),
    stumpRepo: createStumpRepo(database),
    photoRepo: createPhotoRepo(database),
    draftRepo: createDraftRepo(database),
    settingsRepo: createSettingsRepo(database),
    coefficientTableRepo,
  };
}
