import { randomUUID } from 'node:crypto';

import { standInTable } from '@/dev/stand-ins/coefficient-source';
import { calculateStump } from '@/lib/calculation/calculate-stump';
import { createPhotoPaths } from '@/lib/model/photo';
import { NO_PHOTO_CHANGES } from '@/lib/model/photo-changes';

import { createFakeDevice } from './fakes/device';
import { buildInventory, buildStump } from './records';

/** Stores "Parcel 12A" at 300 RON. Each entry of `stumps` overrides a 40 by 44 conifer. */
export async function seedInventory(device, { stumps = [], ...overrides } = {}) {
  const inventory = buildInventory(device.table, overrides);
  await device.inventoryRepo.createInventory(inventory);
  const savedStumps = stumps.map((stump, index) => buildStump({ number: index + 1, ...stump }));
  for (const stump of savedStumps) await device.stumpRepo.saveStump(inventory.id, stump);
  return { inventory, stumps: savedStumps };
}

/** Stores `photoCount` photos of `stump`, with their files. */
async function seedPhotos({ device, inventory }, stump, photoCount) {
  const addedPhotos = [];
  for (let takenAt = 0; takenAt < photoCount; takenAt += 1) {
    const id = randomUUID();
    const paths = createPhotoPaths(id);
    const size = await device.photoStorage.savePhoto('file:///cache/picture.jpg', paths);
    addedPhotos.push({ id, stumpId: stump.id, takenAt, ...paths, ...size });
  }
  await device.stumpRepo.saveStump(inventory.id, stump, { ...NO_PHOTO_CHANGES, addedPhotos });
}

export async function createDeviceWithInventory({
  table = undefined,
  photosPerStump = 0,
  ...inventoryOptions
} = {}) {
  const device = await createFakeDevice(table);
  const seeded = { device, ...(await seedInventory(device, inventoryOptions)) };
  if (photosPerStump > 0) {
    for (const stump of seeded.stumps) await seedPhotos(seeded, stump, photosPerStump);
  }
  return seeded;
}

/** Copies stump 1 under the numbers 2 to `stumpCount`, faster than saving each. */
export function duplicateFirstStump(device, stumpCount) {
  const copiedColumns = device.database
    .selectRows("select name from pragma_table_info('stumps') where name not in ('id', 'number')")
    .join();
  device.database.selectRows(
    `with recursive copies(n) as (select 2 union all select n + 1 from copies where n < ?)
     insert into stumps (id, number, ${copiedColumns})
     select id || '-' || n, n, ${copiedColumns} from stumps, copies where number = 1`,
    [stumpCount],
  );
}

/** Calculates a 40 by 44 conifer at 300 with the stand-in table. `inputs` overrides any of it. */
export function calculateTestStump(inputs = {}) {
  return calculateStump(buildStump(inputs), {
    coefficientTable: standInTable,
    pricePerM3: '300',
    functionalType: 'PRODUCTION',
    volumeDecimalPlaces: 3,
    ...inputs,
  });
}
