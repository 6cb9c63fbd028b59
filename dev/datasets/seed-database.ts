import { bundledTable } from '@/lib/coefficients/bundled-table';
import { openRepositories } from '@/lib/db/repositories';
import type { SqlConnection } from '@/lib/db/sql-connection';
import { createPhotoPaths, type Photo, type PhotoPaths } from '@/lib/model/photo';
import { NO_PHOTO_CHANGES } from '@/lib/model/photo-changes';
import type { PhotoStorage } from '@/lib/services/photo-services';
import { randomUUID } from 'expo-crypto';

import { createRandomGenerator } from '@/dev/random';
import type { Scenario } from '@/dev/scenario';
import { standInTable } from '@/dev/stand-ins/coefficient-source';
import { drawStumpImage } from '@/dev/stand-ins/stump-image';

import { createBenchmarkDataset, createLimitsDataset, createSampleDataset } from './datasets';
import type { DatasetStump } from './random-stumps';

const DATASET_FACTORIES = {
  sample: createSampleDataset,
  limits: createLimitsDataset,
  benchmark: createBenchmarkDataset,
};
const DEFAULT_INVENTORY_FIELDS = {
  locationLabel: null,
  parcelCode: null,
  date: '2026-12-21',
  notes: null,
  pricePerM3: '164',
  currency: 'RON',
  functionalType: 'T6',
  volumeDecimalPlaces: 3,
  coefficientTableVersion: bundledTable.version,
};
const FIRST_PHOTO_TIME = new Date(`${DEFAULT_INVENTORY_FIELDS.date}T09:30`).getTime();
const MISSING_PHOTO_SIZE = { width: 1500, height: 2000 };

type ImageWriter = (seed: number, paths: PhotoPaths) => Promise<Pick<Photo, 'width' | 'height'>>;

/** Writes the scenario's dataset through the app's repositories, unless there are inventories. */
export async function seedDatabase(
  connection: SqlConnection,
  photoStorage: PhotoStorage,
  { data, seed }: Scenario,
): Promise<void> {
  if (data === 'empty') return;
  const { inventoryRepo, stumpRepo } = await openRepositories(connection, [
    standInTable,
    bundledTable,
  ]);
  if ((await inventoryRepo.listInventories()).length > 0) return;

  // The benchmark's photos have no files, because drawing thousands of images would take too long.
  const writeImage: ImageWriter = (imageSeed, paths) =>
    data === 'benchmark'
      ? Promise.resolve(MISSING_PHOTO_SIZE)
      : photoStorage.savePhoto(drawStumpImage(imageSeed), paths);

  // Durable commits would take minutes for thousands of stumps.
  await connection.executeScript('PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF');
  for (const { stumps, ...fields } of DATASET_FACTORIES[data](createRandomGenerator(seed))) {
    const inventoryId = randomUUID();
    await inventoryRepo.createInventory({
      ...DEFAULT_INVENTORY_FIELDS,
      ...fields,
      id: inventoryId,
    });
    for (const { photoCaptions, ...stumpFields } of stumps) {
      const stump = { ...stumpFields, id: randomUUID() };
      const addedPhotos = await createPhotos(writeImage, { ...stump, photoCaptions });
      await stumpRepo.saveStump(inventoryId, stump, { ...NO_PHOTO_CHANGES, addedPhotos });
    }
  }
  await connection.executeScript('PRAGMA journal_mode = DELETE; PRAGMA synchronous = FULL');
}

function createPhotos(
  writeImage: ImageWriter,
  stump: DatasetStump & { id: string },
): Promise<Photo[]> {
  return Promise.all(
    stump.photoCaptions.map(async (caption, index) => {
      const id = randomUUID();
      const paths = createPhotoPaths(id);
      const minute = 11 * (stump.number % 100) + index;
      return {
        id,
        stumpId: stump.id,
        ...paths,
        ...(await writeImage(minute, paths)),
        caption,
        takenAt: FIRST_PHOTO_TIME + minute * 60_000,
        latitude: stump.location?.latitude ?? null,
        longitude: stump.location?.longitude ?? null,
      };
    }),
  );
}
